import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { checkPort } from "../port";

/** 127.0.0.1, and ::1 unless IPv6 is disabled. */
const LOOPBACK_ADDRESSES = Object.values(networkInterfaces())
  .flat()
  .map(({ address }) => address)
  .filter((address) => ["127.0.0.1", "::1"].includes(address));

test.each(LOOPBACK_ADDRESSES)("a busy port on %s is named", async (address) => {
  const server = createServer().listen(0, address).unref();
  await once(server, "listening");
  const { port } = server.address();
  await expect(checkPort(port)).rejects.toThrow(`Port ${port} is in use`);
  server.close();
});

test("a port that is not a number is explained", async () => {
  await expect(checkPort("http")).rejects.toThrow("Set DEV_PORT to a number");
});
