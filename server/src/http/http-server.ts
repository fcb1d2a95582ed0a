import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import { isIPv6, type AddressInfo } from "node:net";
import type { Express } from "express";
import type { Transport } from "../settings/server-settings";
import { installMessageClasses } from "./message-classes";

const SERVER_OPTIONS = {
  // Allows the largest upload at 20 kB/s.
  requestTimeout: 15 * 60_000,
  // Longer than the 60 s for which common proxies reuse a connection.
  keepAliveTimeout: 65_000,
};
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

interface HttpServer {
  readonly server: http.Server;
  /** Resolves to the server's URL. */
  listen(host: string, port: number): Promise<string>;
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export function createHttpServer(
  app: Express,
  transport: Transport,
): HttpServer {
  const options = { ...SERVER_OPTIONS, ...installMessageClasses(app) };
  const server =
    transport.kind === "tls"
      ? https.createServer({
          ...options,
          cert: transport.cert,
          key: transport.key,
        })
      : http.createServer(options);
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);

  let activeRequestCount = 0;
  server.on("request", (_request, response: http.ServerResponse) => {
    activeRequestCount += 1;
    response.once("close", () => {
      activeRequestCount -= 1;
      if (!server.listening) closeUnusedConnections();
    });
  });

  server.on("request", app);

  /** Node does not count a connection that has sent nothing yet as idle. */
  function closeUnusedConnections(): void {
    if (activeRequestCount === 0) server.closeAllConnections();
    else server.closeIdleConnections();
  }

  return {
    server,
    async listen(host, port) {
      await once(server.listen(port, host), "listening");
      const scheme = transport.kind === "tls" ? "https" : "http";
      const address = server.address() as AddressInfo;
      return `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
    },
    async close() {
      const closed = once(server.close(), "close");
      const timer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      closeUnusedConnections();
      await closed;
      clearTimeout(timer);
    },
  };
}
