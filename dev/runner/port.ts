import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { StartupError } from "./run-command";

export const LOOPBACK_ADDRESS = "127.0.0.1";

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
    throw new StartupError(
      (error as NodeJS.ErrnoException).code === "EADDRINUSE"
        ? `Port ${requestedPort} is in use, perhaps by Solewright in another terminal.
Stop that program (lsof -i :${requestedPort} names it), or set DEV_PORT to a free port.`
        : `Cannot listen on port "${requestedPort}". Set DEV_PORT to a number from 1024 to 65535.`,
    );
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
