import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer, type AddressInfo, type Server } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { TLSSocket } from "node:tls";
import { jest } from "@jest/globals";
import pg from "pg";
import selfsigned from "selfsigned";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

// The servers below listen on loopback, which must count as another machine.
jest.unstable_mockModule("../local-host", () => ({ isLocalHost: () => false }));
const { toClientConfig } = await import("../../db/pool");
const { createSmtpMailer } = await import("../../mail/mailer");

/** PostgreSQL's AuthenticationOk and ReadyForQuery messages. */
const STARTUP_REPLY = "R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I";

type Credentials = Awaited<ReturnType<typeof createCredentials>>;

let server: Server;
let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "solewright-tls-"));
});

afterEach(() => {
  server.close();
});

afterAll(() => rm(directory, { recursive: true }));

async function createCredentials(ip = "127.0.0.1") {
  const { cert, private: key } = await selfsigned.generate(
    [{ name: "commonName", value: ip }],
    {
      algorithm: "sha256",
      extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip }] }],
    },
  );
  const certificatePath = path.join(directory, "certificate.pem");
  await writeFile(certificatePath, cert);
  return { cert, key, certificatePath };
}

async function listenOnLoopback() {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe("PostgreSQL on another machine", () => {
  /** The stand-in speaks only the start of the protocol, and declines TLS without `credentials`. */
  async function connectToDatabase(credentials?: Credentials, query = "") {
    server = createServer((socket) => {
      socket.once("data", () => {
        if (!credentials) return socket.end("N");
        socket.write("S");
        const tlsSocket = new TLSSocket(socket, {
          ...credentials,
          isServer: true,
        });
        tlsSocket.on("error", () => tlsSocket.destroy());
        tlsSocket.once("data", () => tlsSocket.write(STARTUP_REPLY));
      });
    });
    const client = new pg.Client(
      toClientConfig(`postgresql://${await listenOnLoopback()}/app${query}`),
    );
    await client.connect().finally(() => client.end());
  }

  async function connectWithRootCertificate(certifiedAddress: string) {
    const credentials = await createCredentials(certifiedAddress);
    return connectToDatabase(
      credentials,
      `?sslrootcert=${credentials.certificatePath}`,
    );
  }

  test("is refused without TLS", async () => {
    await expect(connectToDatabase()).rejects.toThrow("does not support SSL");
  });

  test("is refused with an untrusted certificate", async () => {
    await expect(
      connectToDatabase(await createCredentials()),
    ).rejects.toMatchObject({ code: "DEPTH_ZERO_SELF_SIGNED_CERT" });
  });

  test("is refused with a trusted certificate for another address", async () => {
    await expect(connectWithRootCertificate("192.0.2.1")).rejects.toMatchObject(
      { code: "ERR_TLS_CERT_ALTNAME_INVALID" },
    );
  });

  test("is accepted with a trusted certificate for its address", async () => {
    await expect(
      connectWithRootCertificate("127.0.0.1"),
    ).resolves.toBeUndefined();
  });
});

describe("an SMTP server on another machine", () => {
  async function sendMail(options: SMTPServerOptions, query = "") {
    server = new SMTPServer({
      ...options,
      authOptional: true,
      disableReverseLookup: true,
    })
      // A client that refuses the certificate resets the connection.
      .on("error", () => undefined).server;
    const scheme = options.secure ? "smtps" : "smtp";
    const mailer = createSmtpMailer(
      `${scheme}://${await listenOnLoopback()}${query}`,
      "lab@example.test",
    );
    await mailer.send({
      to: "ana@example.test",
      subject: "Code",
      text: "Code",
    });
  }

  test("is refused without STARTTLS", async () => {
    await expect(sendMail({ disabledCommands: ["STARTTLS"] })).rejects.toThrow(
      "ETLS",
    );
  });

  test.each([false, true])(
    "is refused with an untrusted certificate (implicit TLS: %s)",
    async (secure) => {
      await expect(
        sendMail({ ...(await createCredentials()), secure }),
      ).rejects.toThrow("self-signed certificate");
    },
  );

  test("is accepted without TLS when the URL allows it", async () => {
    await expect(
      sendMail({ disabledCommands: ["STARTTLS"] }, "?ignoreTLS=true"),
    ).resolves.toBeUndefined();
  });
});
