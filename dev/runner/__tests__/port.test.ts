import { once } from "node:events";
import { createServer } from "node:net";
import { checkPort, LOOPBACK_ADDRESS } from "../port";

test("a busy port is named", async () => {
  const server = createServer().listen(0, LOOPBACK_ADDRESS).unref();
  await once(server, "listening");
  const { port } = server.address();
  await expect(checkPort(port)).rejects.toThrow(`Port ${port} is in use`);
  server.close();
});

test("a port that is not a number is explained", async () => {
  await expect(checkPort("http")).rejects.toThrow("Set DEV_PORT to a number");
});
