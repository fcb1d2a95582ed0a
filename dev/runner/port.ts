import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";
import { StartupError } from "./run-command";

export const LOOPBACK_ADDRESS = "127.0.0.1";

function createPortInUseError(port: string | number): StartupError {
  return new StartupError(
    `Port ${port} is in use, perhaps by Solewright in another terminal.
Stop that program (lsof -i :${port} names it), or set DEV_PORT to a free port.`,
  );
}

/** Such a program leaves `LOOPBACK_ADDRESS` free, but a browser reaches it first as localhost. */
async function hasIpv6Listener(port: number): Promise<boolean> {
  const socket = connect(port, "::1");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Returns `requestedPort` as a number after checking that it is free; 0 picks any free
 * port. webpack-dev-server would report a busy port as an uncaught exception.
 */
export async function checkPort(
  requestedPort: string | number,
): Promise<number> {
  const server = createServer();
  try {
    await once(
      server.listen(Number(requestedPort), LOOPBACK_ADDRESS),
      "listening",
    );
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EADDRINUSE")
      throw createPortInUseError(requestedPort);
    throw new StartupError(
      `Cannot listen on port "${requestedPort}". Set DEV_PORT to a number from 1024 to 65535.`,
    );
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  if (await hasIpv6Listener(port)) throw createPortInUseError(port);
  return port;
}
