import { randomUUID } from "node:crypto";
import { GUIDED_SLOTS } from "@solewright/domain";
import sharp from "sharp";
import { WebSocket } from "ws";
import {
  signUpClinicOwner,
  signUpLabMember,
  signUpUser,
  uploadFile,
} from "../../../backends/accounts";
import { createAdjustableClock } from "../../../backends/adjustable-clock";
import { createMemoryDriver } from "../../../backends/memory-driver";
import { startServerDriver } from "../../../backends/server-driver";
import { createTemporaryStorage } from "../../../runner/__tests__/temporary-storage";
import { createMemoryBackend } from "../../memory-backend";

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket;

export const ADDRESS = {
  recipient: "Quay Clinic",
  line1: "1 Quay Street",
  city: "Dresden",
  postcode: "01067",
  country: "DE",
};

export const COMPLETE_FIELDS = {
  shoeSizeSystem: "EU",
  shoeSize: 42.5,
  shoeType: "work_boot",
  concerns: ["heel_pain"],
  prescription: "Deep heel cup",
  products: [{ product: "insole", quantity: 2 }],
  shipTo: "patient",
  shipAddress: ADDRESS,
};

export const JPEG = new Blob([
  await sharp({
    create: { width: 30, height: 40, channels: 3, background: "tan" },
  })
    .jpeg()
    .toBuffer(),
]);

async function startMemoryBackend(clock) {
  return { ...createMemoryDriver(createMemoryBackend({ clock })), close() {} };
}

async function startRealServer(clock) {
  const storage = await createTemporaryStorage();
  const driver = await startServerDriver({
    databaseUrl: await storage.ensureDatabase(),
    mediaDirectory: storage.mediaDirectory,
    clock,
  });
  return {
    ...driver,
    async close() {
      await driver.close();
      await storage.remove();
    },
  };
}

/** Runs `defineTests` once per backend. Its argument holds `driver` and `clock` while the tests run. */
export function describeEachBackend(title, defineTests) {
  describe.each([
    ["in memory", startMemoryBackend],
    ["on the real server", startRealServer],
  ])(`${title} %s`, (_name, startBackend) => {
    const context = { clock: createAdjustableClock() };
    beforeAll(async () => {
      context.driver = await startBackend(context.clock);
    });
    afterEach(() => context.clock.setTime(null));
    afterAll(() => context.driver.close());
    defineTests(context);
  });
}

/** Also gives each test a new `clinician` with a clinic, a new `patient` and a new `lab` member. */
export function describeContract(title, defineTests) {
  describeEachBackend(title, (context) => {
    beforeEach(async () => {
      const { driver } = context;
      context.clinician = await signUpClinician(driver);
      context.patient = await signUpUser(driver, {
        ...createLogin("Pat"),
        role: "patient",
      });
      context.lab = await signUpLabMember(driver, createLogin("Lars"));
    });
    defineTests(context);
  });
}

export function createLogin(displayName) {
  return { displayName, email: `${randomUUID()}@example.com` };
}

export function signUpClinician(driver) {
  return signUpClinicOwner(driver, createLogin("Cleo"), {
    name: "Quay Clinic",
    defaultAddress: ADDRESS,
  });
}

export function saveNewPatient({ api }, fullName = "Maya Okafor") {
  return api.savePatient(randomUUID(), { fullName, dateOfBirth: "1980-03-01" });
}

export async function createDraft(account, fields = {}) {
  const patient =
    account.user.role === "patient"
      ? (await account.api.listPatients({})).items[0]
      : await saveNewPatient(account);
  return account.api.saveDraft(randomUUID(), {
    patientId: patient.id,
    ...fields,
  });
}

export async function createCompleteDraft(account) {
  const draft = await createDraft(account, { ...COMPLETE_FIELDS, revision: 1 });
  for (const kind of GUIDED_SLOTS)
    await uploadFile(account, draft.id, JPEG, { kind });
  return draft;
}

export async function placeOrder(account) {
  const { id } = await createCompleteDraft(account);
  return account.api.changeStatus(id, { to: "submitted" });
}

export function expectRefusal(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: "ServiceError", code });
}

export function getIds(records) {
  return records.map(({ id }) => id);
}
