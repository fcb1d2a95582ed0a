import fc from "fast-check";
import { openRecordCollection } from "../../../app/src/core/storage/record-collection";
import { createMemoryDevice } from "../../memory-device";

const stepArbitrary = fc.record({
  tabIndex: fc.integer({ min: 0, max: 1 }),
  isDiskFull: fc.boolean(),
  waitsForWrite: fc.boolean(),
});

it("stores each change exactly once, across two tabs and failed writes", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1 }),
    async (steps) => {
      const device = createMemoryDevice();
      let isDiskFull = false;
      const files = {
        ...device.files,
        writeText: (path, text) =>
          isDiskFull
            ? Promise.reject(new Error("No space left on device"))
            : device.files.writeText(path, text),
      };
      const tabs = await Promise.all(
        [device, device.openTab()].map(({ instances }) =>
          openRecordCollection({ files, instances }, "lists", () => []),
        ),
      );

      for (const [index, step] of steps.entries()) {
        isDiskFull = step.isDiskFull;
        tabs[step.tabIndex].apply("list", (list) => [...(list ?? []), index]);
        if (step.waitsForWrite) await tabs[step.tabIndex].flushAll();
      }
      isDiskFull = false;
      await Promise.all(tabs.map((tab) => tab.flushAll()));

      const storedList = await tabs[0].reload("list");
      expect(storedList.sort((left, right) => left - right)).toEqual([
        ...steps.keys(),
      ]);
      await Promise.all(tabs.map((tab) => tab.close()));
    },
  );

  await fc.assert(property, { seed: 1 });
});
