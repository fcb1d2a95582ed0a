import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { Duration } from "date-fns";
import {
  createClinician,
  generateEmail,
  requestCode,
  sendInvitation,
  signIn,
  type Account,
} from "../../__tests__/support/accounts";
import {
  createCompleteDraft,
  createDraft,
  createPlacedOrder,
  createStagedPhoto,
  moveOrder,
  sendFollowUp,
  uploadFile,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";
import { toThumbnailKey } from "../../media/storage-keys";

const server = setUpTestServer();
let clinician: Account;

beforeEach(async () => {
  clinician = await createClinician(server);
});

/** Returns the files that remain. */
async function runCleanUpAfter(duration: Duration) {
  server.clockOffset = duration;
  await server.pool.query("SELECT graphile_worker.add_job('clean_up')");
  await server.waitForJobs();
  return server.listFiles();
}

test("a replaced photo and its thumbnail are deleted after a day", async () => {
  const { id } = await createDraft(clinician);
  const { body: replaced } = await uploadFile(clinician, id);
  await clinician.api.get(`/media/${replaced.id}?size=thumb`).expect(200);
  const { body: retake } = await uploadFile(clinician, id);
  expect(await runCleanUpAfter({ hours: 12 })).toContain(replaced.storageKey);

  const files = await runCleanUpAfter({ days: 2 });

  expect(files).not.toContain(replaced.storageKey);
  expect(files).not.toContain(toThumbnailKey(replaced.storageKey));
  expect(files).toContain(retake.storageKey);
});

test("a photo that no follow-up attached is deleted", async () => {
  const photo = await createStagedPhoto(
    clinician,
    (await createPlacedOrder(clinician)).id,
  );

  expect(await runCleanUpAfter({ days: 2 })).not.toContain(photo.storageKey);
});

test("a temporary file is deleted only once it is a day old", async () => {
  await writeFile(path.join(server.mediaDirectory, "tmp/partial"), "");

  expect(await runCleanUpAfter({ hours: 1 })).toContain("tmp/partial");
  expect(await runCleanUpAfter({ days: 2 })).not.toContain("tmp/partial");
});

test("a draft is deleted after 90 untouched days", async () => {
  const [photo] = (await createCompleteDraft(clinician)).media;

  expect(await runCleanUpAfter({ days: 89 })).toContain(photo.storageKey);
  expect(await runCleanUpAfter({ days: 91 })).not.toContain(photo.storageKey);
});

test("an upload counts as touching its draft", async () => {
  const { id } = await createDraft(clinician);
  server.clockOffset = { days: 60 };
  const { body: photo } = await uploadFile(
    await signIn(server, { email: clinician.email }),
    id,
  ).expect(201);

  expect(await runCleanUpAfter({ days: 91 })).toContain(photo.storageKey);
});

test("a placed order's files are never deleted, even after cancellation", async () => {
  const { id, media } = await createPlacedOrder(clinician);
  const photo = await createStagedPhoto(clinician, id);
  await sendFollowUp(clinician, id, { mediaIds: [photo.id] }).expect(201);
  await moveOrder(clinician, id, "cancelled").expect(200);

  const storageKeys = [...media, photo].map(({ storageKey }) => storageKey);
  expect(await runCleanUpAfter({ years: 20 })).toEqual(
    expect.arrayContaining(storageKeys),
  );
});

test("a file that the database does not know is left alone", async () => {
  const { body: photo } = await uploadFile(
    clinician,
    (await createDraft(clinician)).id,
  );
  const unknownKey = path.join(
    path.dirname(photo.storageKey),
    "newer-than-the-restored-database.jpg",
  );
  await writeFile(path.join(server.mediaDirectory, unknownKey), "");

  expect(await runCleanUpAfter({ years: 1 })).toContain(unknownKey);
});

test.each(["sign_in_codes", "sessions", "invitations", "rate_limits"])(
  "expired %s are deleted",
  async (table) => {
    await requestCode(server, generateEmail());
    await sendInvitation(clinician);

    await runCleanUpAfter({ days: 31 });

    expect((await server.pool.query(`SELECT FROM ${table}`)).rowCount).toBe(0);
  },
);
