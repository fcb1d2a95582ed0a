import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, symlink } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { runTransaction } from "../db/transaction";
import {
  createClient,
  createClinician,
  generateEmail,
  type Account,
} from "./support/accounts";
import { expectRefusal } from "./support/assertions";
import { createImage } from "./support/files";
import {
  createDraft,
  createPatientRecord,
  createPlacedOrder,
  getOrder,
  uploadFile,
} from "./support/orders";
import { startPartialUpload } from "./support/partial-upload";
import { setUpTestServer } from "./support/test-server";
import { waitForBlockedStatement, waitUntil } from "./support/wait-until";

// These tests run the built bundles as real processes, beside the in-process server.

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

const server = setUpTestServer();
let installDirectory: string;
let clinician: Account;
let child: ChildProcess | undefined;

function getEnvironment() {
  return {
    ...process.env,
    DATABASE_URL: server.database.url,
    SMTP_URL: server.inbox.url,
    MAIL_FROM: "orders@example.test",
    MEDIA_DIR: server.mediaDirectory,
    PUBLIC_URL: "https://orders.example.test",
    APP_SECRET: "s".repeat(32),
    TRUST_PROXY: "1",
    HOST: "127.0.0.1",
    PORT: "0",
    TZ: "Pacific/Auckland",
  };
}

function runNode(
  commandArguments: string[],
  env: NodeJS.ProcessEnv = getEnvironment(),
) {
  return promisify(execFile)(process.execPath, commandArguments, {
    cwd: installDirectory,
    env,
  });
}

async function startProcess() {
  const serverProcess = spawn(process.execPath, ["dist/main.js"], {
    cwd: installDirectory,
    env: getEnvironment(),
    stdio: ["ignore", "pipe", "inherit"],
  });
  child = serverProcess;
  let log = "";
  serverProcess.stdout.on("data", (chunk) => (log += chunk));
  const waitForLog = (message: string) =>
    waitUntil(() => log.includes(message));

  await waitForLog("Listening");
  const [url] = /http:\/\/[\d.:]+/.exec(log)!;
  return { serverProcess, url, waitForLog, exit: once(serverProcess, "exit") };
}

function connectClinician(url: string) {
  const api = createClient(url, clinician.accessToken);
  return { ...clinician, api: api.set("X-Forwarded-Proto", "https") };
}

/** Leaves server/dist alone, but stays below server/ so that packages resolve. */
async function buildPrivateCopy() {
  const cacheDirectory = path.join(SERVER_DIRECTORY, ".cache");
  await mkdir(cacheDirectory, { recursive: true });
  installDirectory = await mkdtemp(path.join(cacheDirectory, "production-"));
  await symlink(
    path.join(SERVER_DIRECTORY, "migrations"),
    path.join(installDirectory, "migrations"),
  );
  await runNode([
    path.join(SERVER_DIRECTORY, "build.js"),
    path.join(installDirectory, "dist"),
  ]);
}

beforeAll(async () => {
  await buildPrivateCopy();
  clinician = await createClinician(server);
});

afterEach(() => {
  child?.kill("SIGKILL");
});

afterAll(() => rm(installDirectory, { recursive: true }));

test("invalid settings stop the start without a stack trace", async () => {
  const { code, stderr } = await runNode(["dist/main.js"], {}).catch(
    (error) => error,
  );

  expect(code).toBe(1);
  expect(stderr).toContain("DATABASE_URL is missing");
  expect(stderr).not.toMatch(/^\s+at /m);
});

test("a failed migration stops the start and names its cause", async () => {
  const { code, stderr } = await runNode(["dist/main.js"], {
    ...getEnvironment(),
    DATABASE_URL: server.database.url.replace(
      server.database.name,
      "solewright_test_absent",
    ),
  }).catch((error) => error);

  expect(code).toBe(1);
  expect(stderr).toMatch(/Cannot migrate.*solewright_test_absent/);
});

test("SIGTERM ends a migration that is under way", async () => {
  await runTransaction(server.pool, async (db) => {
    await db.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    const serverRun = runNode(["dist/main.js"]);
    await waitForBlockedStatement(server.pool);

    serverRun.child.kill("SIGTERM");

    await expect(serverRun).rejects.toThrow(
      "The migration was ended by SIGTERM",
    );
  });
});

test("the invite command mails a lab invitation", async () => {
  const email = generateEmail();

  await runNode(["dist/invite.js", email.toUpperCase()]);

  expect(
    (await server.inbox.waitForMessage(({ to }) => to === email)).text,
  ).toContain("join the lab");
});

test("a server in Auckland keeps a date of birth unchanged", async () => {
  const { url } = await startProcess();
  const account = connectClinician(url);
  const patient = await createPatientRecord(account, {
    dateOfBirth: "1980-03-01",
  });

  const order = await createPlacedOrder(account, { patientId: patient.id });

  expect(order.patientDateOfBirth).toBe("1980-03-01");
  await account.api
    .get(`/orders/${order.id}/ticket.html`)
    .expect(/born 1 Mar 1980/);
});

test("the conversion process turns a PNG into a JPEG", async () => {
  const account = connectClinician((await startProcess()).url);
  const { id } = await createDraft(account);
  const png = await createImage(3000, 1500).png().toBuffer();

  const { body: media } = await uploadFile(account, id, {}, png).expect(201);

  expect(media).toMatchObject({
    mime: "image/jpeg",
    width: 2048,
    height: 1024,
  });
});

test("an image that the conversion process cannot decode is refused as damaged", async () => {
  const account = connectClinician((await startProcess()).url);
  const { id } = await createDraft(account);
  const photo = await createImage(900, 1200).jpeg().toBuffer();

  await expectRefusal(
    uploadFile(account, id, {}, photo.subarray(0, photo.length / 2)),
    "file_damaged",
  );
});

test("SIGTERM lets an upload in flight finish, then exits with 0", async () => {
  const { serverProcess, url, waitForLog, exit } = await startProcess();
  const upload = await startPartialUpload(
    server,
    clinician,
    (await createDraft(clinician)).id,
    url,
  );

  serverProcess.kill("SIGTERM");
  await waitForLog("Stopping");

  expect(await upload.finish()).toBe(201);
  expect(await exit).toEqual([0, null]);
});

test("SIGKILL during an upload leaves no row, and the upload can be repeated", async () => {
  const { serverProcess, url, exit } = await startProcess();
  const { id } = await createDraft(clinician);
  const upload = await startPartialUpload(server, clinician, id, url);

  serverProcess.kill("SIGKILL");
  await exit;

  expect((await getOrder(clinician, id)).media).toEqual([]);
  await uploadFile(clinician, id, upload.fields).expect(201);
});
