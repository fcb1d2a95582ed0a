export { WizardLifecycle } from "./components/wizard-lifecycle";
export { useInterruptedDraft } from "./hooks/use-open-draft";
export { WizardCameraScreen } from "./screens/camera-screen";
export { NewOrderScreen } from "./screens/new-order-screen";
export { ResumeDraftScreen } from "./screens/resume-draft-screen";
export { StepScreen } from "./screens/step-screen";
