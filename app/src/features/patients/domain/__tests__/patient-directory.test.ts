import { LIMITS } from "@solewright/domain";
import {
  fetchDirectory,
  FULL_DOWNLOAD_INTERVAL_MS,
} from "../patient-directory";

const DOWNLOADED_AT_MS = Date.UTC(2027, 0, 8);
const HOUR_MS = 60 * 60 * 1000;

function buildDirectory(patientCount = LIMITS.maxPageSize + 1) {
  return {
    items: Array.from({ length: patientCount }, (_, index) => ({
      id: `${index}`,
      fullName: "Maya Okafor",
    })),
    nextCursor: null,
    downloadedAtMs: DOWNLOADED_AT_MS,
    updatedAtMs: DOWNLOADED_AT_MS,
  };
}

function createApi(items) {
  return { listPatients: jest.fn(async () => ({ items, nextCursor: null })) };
}

test("an update asks for more than the time since the previous one", async () => {
  const api = createApi([]);

  await fetchDirectory(api, buildDirectory(), DOWNLOADED_AT_MS + HOUR_MS);

  const [[{ changedWithinMs }]] = api.listPatients.mock.calls;
  expect(changedWithinMs).toBeGreaterThan(HOUR_MS);
});

test("an update replaces a changed patient and sorts by the new name", async () => {
  const previous = buildDirectory();
  const renamedPatient = { id: "7", fullName: "Élodie Okafor" };

  const { items } = await fetchDirectory(
    createApi([renamedPatient]),
    previous,
    DOWNLOADED_AT_MS + HOUR_MS,
  );

  expect(items).toHaveLength(previous.items.length);
  expect(items[0]).toEqual(renamedPatient);
});

test.each([
  ["fits one request", buildDirectory(LIMITS.maxPageSize), HOUR_MS],
  ["is old", buildDirectory(), FULL_DOWNLOAD_INTERVAL_MS],
  ["is newer than the device's clock", buildDirectory(), -HOUR_MS],
])("a directory that %s is replaced", async (_case, previous, elapsedMs) => {
  const serverPatients = [{ id: "new", fullName: "Idris Bello" }];

  const { items } = await fetchDirectory(
    createApi(serverPatients),
    previous,
    DOWNLOADED_AT_MS + elapsedMs,
  );

  expect(items).toEqual(serverPatients);
});
