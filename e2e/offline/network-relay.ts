import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

/** A TCP relay that can cut off all traffic. Playwright's offline mode alone may spare a service worker's. */
export async function startNetworkRelay(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isBlocked = false;

  const server = net.createServer((socket) => {
    if (isBlocked) return socket.destroy();
    sockets.add(socket);
    const upstream = net.connect(Number(port), hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, hostname), "listening");

  function setBlocked(shouldBlock) {
    isBlocked = shouldBlock;
    if (isBlocked) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://${hostname}:${server.address().port}`,
    setBlocked,
    close() {
      setBlocked(true);
      server.close();
    },
  };
}
