import type { CameraSignal } from "../../../core/device";

const TONES = {
  tick: { frequencyHz: 880, durationMs: 90 },
  shutter: { frequencyHz: 1320, durationMs: 600 },
};

let audioContext: AudioContext | undefined;

/** Browsers allow sound only if the first call follows a tap. */
export function playSignal(signal: CameraSignal): void {
  const { frequencyHz, durationMs } = TONES[signal];
  // Safari and Firefox have no vibration.
  navigator.vibrate?.(durationMs);

  audioContext ??= new AudioContext();
  void audioContext.resume();
  const endTime = audioContext.currentTime + durationMs / 1000;
  const oscillator = new OscillatorNode(audioContext, {
    type: "triangle",
    frequency: frequencyHz,
  });
  const envelope = new GainNode(audioContext);
  envelope.gain
    .setValueAtTime(0.8, audioContext.currentTime)
    .linearRampToValueAtTime(0, endTime);
  oscillator.connect(envelope).connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(endTime);
}
