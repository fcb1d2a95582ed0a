import {
  DRAFT_MEDIA_KINDS,
  type DraftMediaKind,
  type Timestamp,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { FileStore } from "../device";
import { removeUnusedFiles } from "../storage/remove-unused-files";
import type { MediaFileInfo } from "./draft";
import type { NewMedia } from "./draft-changes";

const FILE_NAME_PATTERN = /^(\d+)\.(\w+)\.([\da-f-]{36})\.(jpg|pdf)$/;

interface SourceFile extends MediaFileInfo {
  readonly path: string;
  readonly takenAt: Timestamp;
}

/** The name describes the file, so that a damaged draft's photos return to their slots. */
export function getMediaPath(
  mediaDirectory: string,
  {
    id,
    kind,
    mime,
    takenAt,
  }: Pick<NewMedia, "id" | "kind" | "mime" | "takenAt">,
): string {
  const extension = mime === "application/pdf" ? "pdf" : "jpg";
  return `${mediaDirectory}/${Date.parse(takenAt)}.${kind}.${id}.${extension}`;
}

export async function copyMediaFile(
  files: FileStore,
  source: SourceFile,
  mediaDirectory: string,
  kind: DraftMediaKind,
): Promise<NewMedia> {
  const media = { ...source, id: createUuid(), kind };
  const path = getMediaPath(mediaDirectory, media);
  try {
    await files.copy(source.path, path);
  } catch (error) {
    await removeUnusedFiles(files, [path]);
    throw error;
  }
  return { ...media, path };
}

/** Oldest first. Sizes are not in the names, so they are left unknown. */
export async function recoverMediaFiles(
  files: FileStore,
  mediaDirectory: string,
): Promise<NewMedia[]> {
  const names = await files.listDirectory(mediaDirectory);
  return names.sort().flatMap((name): NewMedia[] => {
    const [, takenAtMs, kindName, id, extension] =
      FILE_NAME_PATTERN.exec(name) ?? ([] as string[]);
    const kind = DRAFT_MEDIA_KINDS.find((candidate) => candidate === kindName);
    if (!kind) return [];
    return [
      {
        id,
        kind,
        path: `${mediaDirectory}/${name}`,
        mime: extension === "pdf" ? "application/pdf" : "image/jpeg",
        takenAt: new Date(Number(takenAtMs)).toISOString(),
        bytes: 0,
        width: null,
        height: null,
      },
    ];
  });
}
