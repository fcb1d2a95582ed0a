import { once } from "node:events";
import http from "node:http";
import net, { type AddressInfo } from "node:net";
import { pipeline, type Duplex } from "node:stream";
import { buffer } from "node:stream/consumers";
import { ServiceError } from "@solewright/domain";

export type Fault =
  | "drop_request"
  | "drop_reply"
  /** Forwards half of the body, then drops the connection. */
  | "cut_body"
  /** Drops the connection, and delivers the request after `after` has resolved. */
  | { readonly after: Promise<unknown> }
  /** Answers with an HTML page, as a reverse proxy does. */
  | { readonly status: number }
  /** Answers as the server would. */
  | ServiceError;

export interface ProxiedRequest {
  /** For example, "POST /orders/ID/media". */
  readonly line: string;
  readonly body: Buffer;
}

/** The request waits for the result, and passes when there is no fault. */
export type Interceptor = (
  request: ProxiedRequest,
) => Fault | undefined | Promise<Fault | undefined>;

export interface FaultProxy {
  /** Returns a server URL whose traffic passes through `interceptor`. */
  addRoute(interceptor: Interceptor): { url: string; remove(): void };
  close(): void;
}

/** An HTTP and WebSocket proxy on loopback, in front of `serverUrl`. */
export async function startFaultProxy(serverUrl: string): Promise<FaultProxy> {
  const { hostname, port } = new URL(serverUrl);
  const interceptors = new Map<string, Interceptor>();
  let routeCount = 0;

  async function interceptRequest(
    { method, url = "" }: http.IncomingMessage,
    body: Buffer,
  ): Promise<{ path: string; fault?: Fault }> {
    const [, routeName, ...segments] = url.split("/");
    const path = `/${segments.join("/")}`;
    const interceptor = interceptors.get(routeName);
    if (!interceptor) return { path, fault: "drop_request" };
    return {
      path,
      fault: await interceptor({ line: `${method} ${path}`, body }),
    };
  }

  async function handleRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ): Promise<unknown> {
    const body = await buffer(request);
    const { path, fault } = await interceptRequest(request, body);
    if (fault === "drop_request") return response.destroy();
    if (fault instanceof ServiceError)
      return response
        .writeHead(fault.status)
        .end(JSON.stringify(fault.toBody()));
    if (typeof fault === "object") {
      if ("status" in fault)
        return response.writeHead(fault.status).end("<h1>Proxy error</h1>");
      response.destroy();
      await fault.after;
    }

    const { method, headers } = request;
    const upstream = http.request({ hostname, port, path, method, headers });
    upstream.on("error", () => response.destroy());
    if (fault === "cut_body")
      upstream.write(body.subarray(0, body.length / 2), () =>
        upstream.destroy(),
      );
    else upstream.end(body);

    const [reply] = (await once(upstream, "response")) as [
      http.IncomingMessage,
    ];
    const replyBody = await buffer(reply);
    if (fault) return response.destroy();
    return response.writeHead(reply.statusCode!, reply.headers).end(replyBody);
  }

  async function handleUpgrade(
    request: http.IncomingMessage,
    socket: Duplex,
  ): Promise<unknown> {
    socket.on("error", () => socket.destroy());
    const { path, fault } = await interceptRequest(request, Buffer.alloc(0));
    if (fault) return socket.destroy();
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${String(value)}\r\n`,
    );
    const upstream = net.connect(Number(port), hostname);
    upstream.write(`GET ${path} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    return pipeline(socket, upstream, socket, () => upstream.destroy());
  }

  const server = http
    .createServer((request, response) => {
      handleRequest(request, response).catch(() => response.destroy());
    })
    .on("upgrade", (request, socket) => {
      handleUpgrade(request, socket).catch(() => socket.destroy());
    });
  // Closing an idle connection can race with its reuse, which would be an unplanned fault.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    addRoute(interceptor) {
      const routeName = `route-${++routeCount}`;
      interceptors.set(routeName, interceptor);
      return {
        url: `${origin}/${routeName}`,
        remove: () => void interceptors.delete(routeName),
      };
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
