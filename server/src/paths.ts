import { fileURLToPath } from "node:url";

// This module is as deep as the bundles in dist/, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../migrations", import.meta.url),
);
export const WEB_BUILD_DIRECTORY = fileURLToPath(
  new URL("../../app/dist", import.meta.url),
);

// These entries exist in dist/ only.
export const MIGRATION_ENTRY_PATH = fileURLToPath(
  new URL("migrate.js", import.meta.url),
);
export const CONVERSION_ENTRY_PATH = fileURLToPath(
  new URL("convert-photo.js", import.meta.url),
);
