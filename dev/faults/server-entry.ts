import { createLogger } from "../../server/src/logger";
import { startLocalServer, type LocalServerOptions } from "../local-server";

const options = JSON.parse(process.argv[2]) as LocalServerOptions;
const logger = createLogger("silent");
const server = await startLocalServer({ ...options, logger });
process.on("disconnect", () => process.exit());
process.send?.(server.url);
