import { createPhoneInstanceCoordinator } from "../phone-instances";

describe("runExclusive", () => {
  const { runExclusive } = createPhoneInstanceCoordinator();

  it("serializes tasks that share a lock", async () => {
    let count = 0;
    async function incrementCount() {
      count = (await Promise.resolve(count)) + 1;
    }

    await Promise.all([
      runExclusive("count", incrementCount),
      runExclusive("count", incrementCount),
    ]);

    expect(count).toBe(2);
  });

  it("lets a task take a different lock", async () => {
    const result = runExclusive("outer", () =>
      runExclusive("inner", async () => "done"),
    );

    await expect(result).resolves.toBe("done");
  });

  it("releases the lock of a failed task", async () => {
    const failure = runExclusive("send", () =>
      Promise.reject(new Error("failed")),
    );
    await expect(failure).rejects.toThrow("failed");

    await expect(runExclusive("send", async () => "done")).resolves.toBe(
      "done",
    );
  });
});
