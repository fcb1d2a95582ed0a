import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import supertest from "supertest";
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "../../../../dev/database";
import {
  startLocalServer,
  type LocalServer,
  type LocalServerOptions,
} from "../../../../dev/local-server";
import { startSmtpInbox, type SmtpInbox } from "../../../../dev/mail";
import { createLogger } from "../../logger";
import { waitUntil } from "./wait-until";

/** The real server on a database, an SMTP inbox and a media directory of its own. */
export class TestServer {
  database!: TemporaryDatabase;
  inbox!: SmtpInbox;
  mediaDirectory!: string;
  readonly logLines: string[] = [];
  /** How far the server's clock is ahead of real time. Reset after each test. */
  clockOffset: Duration = {};
  private readonly instances: LocalServer[] = [];

  get url() {
    return this.instances[0].url;
  }

  get pool() {
    return this.instances[0].pool;
  }

  /** A client that is not signed in. */
  get api() {
    return supertest.agent(this.url);
  }

  async start(overrides?: Partial<LocalServerOptions>) {
    this.database = await createTemporaryDatabase();
    this.inbox = await startSmtpInbox();
    this.mediaDirectory = await mkdtemp(path.join(tmpdir(), ".solewright-"));
    await this.startInstance(overrides);
  }

  /** A further instance shares only the database and the media directory with the first. */
  async startInstance(overrides?: Partial<LocalServerOptions>) {
    const instance = await startLocalServer({
      databaseUrl: this.database.url,
      smtpUrl: this.inbox.url,
      mediaDirectory: this.mediaDirectory,
      clock: { now: () => add(new Date(), this.clockOffset) },
      logger: createLogger("trace", {
        write: (line) => this.logLines.push(line),
      }),
      ...overrides,
    });
    this.instances.push(instance);
    return instance;
  }

  async stopExtraInstances() {
    await Promise.all(
      this.instances.splice(1).map((instance) => instance.close()),
    );
  }

  async stop() {
    await this.instances[0].close();
    await this.inbox.close();
    await this.database.drop();
    await rm(this.mediaDirectory, { recursive: true });
  }

  inviteLabMember(email: string) {
    return this.instances[0].inviteLabMember(email);
  }

  /** Paths relative to the media directory, sorted. */
  async listFiles() {
    const entries = await readdir(this.mediaDirectory, {
      recursive: true,
      withFileTypes: true,
    });
    return entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) =>
        path.relative(this.mediaDirectory, path.join(parentPath, name)),
      )
      .sort();
  }

  waitForJobs() {
    return waitUntil(async () => {
      const { rowCount } = await this.pool.query(
        "SELECT FROM graphile_worker.jobs",
      );
      return rowCount === 0;
    });
  }

  /** Runs `action` while the SMTP server refuses connections. */
  async withMailOutage(action: () => Promise<unknown>) {
    const port = Number(new URL(this.inbox.url).port);
    await this.inbox.close();
    try {
      await action();
    } finally {
      this.inbox = await startSmtpInbox(port);
    }
  }
}

/** One server for the calling test file. Tests stay independent by creating their own accounts. */
export function setUpTestServer(overrides?: Partial<LocalServerOptions>) {
  const server = new TestServer();
  beforeAll(() => server.start(overrides));
  afterEach(async () => {
    server.clockOffset = {};
    await server.stopExtraInstances();
  });
  afterAll(() => server.stop());
  return server;
}
