import { TestApp } from "../harness/test-app";
import { startTestBackend, type TestBackend } from "../harness/test-backend";
import {
  createCompleteDraft,
  createNewPatient,
  listUnsentFiles,
  setUpClinic,
} from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";

export const UPLOAD = /^POST .*\/media$/;
export const SUBMIT = /^POST .*\/status$/;
export const PAYMENT = /^POST .*\/payments$/;
export const FOLLOW_UP = /^POST .*\/follow-ups$/;

let backend: TestBackend;
const runningApps: TestApp[] = [];

beforeAll(async () => {
  backend = await startTestBackend();
});
afterEach(() => runningApps.splice(0).forEach((app) => app.kill()));
afterAll(() => backend.close());

/** The app of a new clinic's first clinician. */
export async function startClinicApp(device?, files?) {
  const app = new TestApp(backend, device, files);
  runningApps.push(app);
  await app.start();
  await app.signIn();
  await setUpClinic(app);
  return app;
}

export async function openSecondTab(app: TestApp) {
  const tab = new TestApp(backend, app.device.openTab());
  tab.isConnected = app.isConnected;
  runningApps.push(tab);
  await tab.start();
  return tab;
}

export async function placeOrder(app: TestApp, patientName = "Ann") {
  const draftId = await createCompleteDraft(app, createNewPatient(patientName));
  return app.session.drafts.submitDraft(draftId);
}

export function waitForUploads(app: TestApp, draftId: string) {
  return waitUntil(() =>
    Object.values(app.session.drafts.getDraft(draftId).media).every(
      ({ isUploaded }) => isUploaded,
    ),
  );
}

export function waitUntilAllSent(app: TestApp) {
  return waitUntil(() => listUnsentFiles(app).length === 0);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Makes every write of unsent work fail. Returns a function that ends the failure. */
export function fillDisk({ files }: TestApp) {
  const { writeText } = files;
  files.writeText = (path, text) =>
    path.includes("/cache/")
      ? writeText(path, text)
      : Promise.reject(new Error("No space left on device"));
  return () => (files.writeText = writeText);
}

export function damageRecords({ device }: TestApp, pathPart: string) {
  for (const path of device.blobs.keys()) {
    if (path.includes(pathPart) && path.includes("/record/"))
      device.blobs.set(path, new Blob(['{"version":1,"da']));
  }
}
