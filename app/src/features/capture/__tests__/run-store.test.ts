import { createRunStore, selectIsFinished } from "../store/run-store";

const SLOTS = ["foot_top_l", "foot_top_r", "foot_medial_l"];
const STORED_PHOTO = { path: "stored.jpg" };

/** A sharp checkerboard. Different square sizes are different pictures. */
function createImage(squarePx, luma = 220) {
  const size = { width: 96, height: 128 };
  const pixels = new Uint8Array(96 * 128).map((_, index) => {
    const squareIndex =
      Math.floor((index % 96) / squarePx) + Math.floor(index / 96 / squarePx);
    return squareIndex % 2 === 0 ? luma : luma / 2;
  });
  return {
    ...size,
    readGrayscale: async () => ({ ...size, pixels }),
    saveJpeg: async () => 1000,
    dispose: jest.fn(),
  };
}

function openRun(options = {}) {
  const store = createRunStore({ slots: SLOTS, photos: {}, ...options });
  const close = store.getState().open();
  const reservations = [];

  function addShot({
    image = createImage(8 + 4 * reservations.length),
    attach = async () => {},
    ...request
  } = {}) {
    function reservePhoto() {
      reservations.push({
        path: `${reservations.length}.jpg`,
        attach: jest.fn(attach),
        release: jest.fn(),
      });
      return reservations.at(-1);
    }
    return store.getState().addShot({
      loadImage: async () => image,
      reservePhoto,
      needsReview: false,
      ...request,
    });
  }

  function waitUntil(predicate) {
    return new Promise((resolve) =>
      store.subscribe((state) => predicate(state) && resolve(state)),
    );
  }

  return { getState: store.getState, addShot, waitUntil, close, reservations };
}

describe("a camera run", () => {
  it("skips slots that have a photo", async () => {
    const run = openRun({ photos: { foot_top_r: STORED_PHOTO } });
    await run.addShot();
    expect(run.getState().currentSlot).toBe("foot_medial_l");
  });

  it("skips slots whose photo is still being prepared", () => {
    const run = openRun({ preparingSlots: ["foot_top_l", "foot_top_r"] });
    expect(run.getState()).toMatchObject({
      currentSlot: "foot_medial_l",
      remainingSlots: ["foot_medial_l"],
    });
  });

  it("returns to earlier empty slots after the last one", async () => {
    const run = openRun({ initialSlot: "foot_medial_l" });
    await run.addShot();
    expect(run.getState().currentSlot).toBe("foot_top_l");
  });

  it("ends after one shot when it starts on a filled slot", async () => {
    const run = openRun({
      initialSlot: "foot_top_r",
      photos: { foot_top_r: STORED_PHOTO },
    });
    await run.addShot();
    expect(selectIsFinished(run.getState())).toBe(true);
  });

  it("moves to the next slot while the shot is still being stored", async () => {
    const run = openRun();
    void run.addShot({ attach: () => new Promise(() => {}) });
    const state = await run.waitUntil(
      ({ currentSlot }) => currentSlot === "foot_top_r",
    );
    expect(state).toMatchObject({
      isBusy: false,
      savingShots: [{ slot: "foot_top_l" }],
    });
  });

  it("does not finish until the last shot is stored", async () => {
    const run = openRun({ slots: ["shoe"] });
    let wasFinishedEarly;
    await run.addShot({
      attach: async () => (wasFinishedEarly = selectIsFinished(run.getState())),
    });
    expect([wasFinishedEarly, selectIsFinished(run.getState())]).toEqual([
      false,
      true,
    ]);
  });

  it("ignores a second shutter press during a capture", async () => {
    const run = openRun();
    await Promise.all([run.addShot(), run.addShot()]);
    expect(run.reservations).toHaveLength(1);
  });

  it("returns to a slot whose shot could not be stored", async () => {
    const run = openRun();
    await expect(
      run.addShot({ attach: () => Promise.reject(new Error("ENOSPC")) }),
    ).rejects.toThrow("ENOSPC");
    expect(run.getState()).toMatchObject({
      currentSlot: "foot_top_l",
      remainingSlots: SLOTS,
      savingShots: [],
    });
  });

  it("frees the shutter after a failed capture", async () => {
    const run = openRun();
    await expect(
      run.addShot({ loadImage: () => Promise.reject(new Error("No frame")) }),
    ).rejects.toThrow("No frame");
    expect(run.getState()).toMatchObject({
      currentSlot: "foot_top_l",
      isBusy: false,
    });
  });

  it("discards a dark shot on Retake and stays on its slot", async () => {
    const run = openRun();
    const shot = run.addShot({ image: createImage(8, 30) });
    (await run.waitUntil(({ review }) => review)).review.resolve(false);
    await shot;
    expect(run.reservations[0].attach).not.toHaveBeenCalled();
    expect(run.getState().currentSlot).toBe("foot_top_l");
  });

  it("stops at a repeat of a shot that is still being stored", async () => {
    const run = openRun();
    void run.addShot({
      image: createImage(8),
      attach: () => new Promise(() => {}),
    });
    await run.waitUntil(({ isBusy }) => !isBusy);
    void run.addShot({ image: createImage(8) });
    const state = await run.waitUntil(({ review }) => review);
    expect(state.review.defect).toEqual({
      type: "duplicate",
      otherSlot: "foot_top_l",
    });
  });

  it("releases a shot that awaits review when the camera closes", async () => {
    const run = openRun();
    const shot = run.addShot({ image: createImage(8, 30) });
    await run.waitUntil(({ review }) => review);
    run.close();
    await shot;
    expect(run.reservations[0].attach).not.toHaveBeenCalled();
    expect(run.reservations[0].release).toHaveBeenCalled();
  });

  it("stores a good shot even when the camera closes straight after the shutter", async () => {
    const run = openRun();
    const shot = run.addShot();
    run.close();
    await shot;
    expect(run.reservations[0].attach).toHaveBeenCalled();
  });

  it("frees the pixels of a shot", async () => {
    const image = createImage(8);
    await openRun().addShot({ image });
    expect(image.dispose).toHaveBeenCalledTimes(1);
  });
});
