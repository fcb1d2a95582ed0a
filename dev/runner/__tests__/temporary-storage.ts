import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase } from "../../database";

/** A `DevStorage` that leaves solewright_dev and .dev-data alone. */
export async function createTemporaryStorage() {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "solewright-"));
  let database;

  async function dropDatabase() {
    await database?.drop();
    database = undefined;
  }

  return {
    mediaDirectory,
    dropDatabase,
    async ensureDatabase() {
      database ??= await createTemporaryDatabase();
      return database.url;
    },
    async remove() {
      await dropDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
