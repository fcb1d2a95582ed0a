import type { Device } from "../device";

const FORMAT_VERSION = 1;

export type DocumentStorage = Pick<Device, "files" | "instances">;

export interface JsonDocument<T> {
  /** The newest generation that parses, or null when there is none. */
  readonly load: () => Promise<T | null>;
  readonly save: (data: T) => Promise<void>;
}

/**
 * A crash-safe JSON value in `directory`. Android truncates a file before it
 * rewrites it and iOS cannot rename over one, so each save writes a new numbered
 * generation and only then deletes the older ones.
 */
export function createJsonDocument<T>(
  { files, instances }: DocumentStorage,
  directory: string,
): JsonDocument<T> {
  const getPath = (generation: number): string =>
    `${directory}/${generation}.json`;

  /** Newest first. */
  async function listGenerations(): Promise<number[]> {
    const names = await files.listDirectory(directory);
    return names
      .filter((name) => /^\d+\.json$/.test(name))
      .map((name) => parseInt(name, 10))
      .sort((left, right) => right - left);
  }

  async function readNewestGeneration(): Promise<T | null> {
    for (const generation of await listGenerations()) {
      try {
        return (
          JSON.parse(await files.readText(getPath(generation))) as { data: T }
        ).data;
      } catch {
        // An interrupted write: the previous generation is still whole.
      }
    }
    return null;
  }

  async function writeNextGeneration(data: T): Promise<void> {
    const generations = await listGenerations();
    const nextGeneration = (generations.at(0) ?? 0) + 1;
    await files.writeText(
      getPath(nextGeneration),
      JSON.stringify({ version: FORMAT_VERSION, data }),
    );
    for (const generation of generations)
      await files.remove(getPath(generation));
  }

  return {
    load: () => instances.runExclusive(directory, readNewestGeneration),
    save: (data) =>
      instances.runExclusive(directory, () => writeNextGeneration(data)),
  };
}
