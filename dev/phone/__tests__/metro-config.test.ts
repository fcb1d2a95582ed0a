import { createRequire } from "node:module";
import { DEV_METRO_CONFIG_PATH } from "../phone-project";

const { server } = createRequire(import.meta.url)(DEV_METRO_CONFIG_PATH);

it("answers a debug build's request for a lazy bundle with the whole bundle", () => {
  expect(
    server.rewriteRequestUrl("/index.bundle?platform=ios&dev=true&lazy=true"),
  ).toBe("/index.bundle?platform=ios&dev=true&lazy=false");
});
