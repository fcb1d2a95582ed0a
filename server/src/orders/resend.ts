import { ServiceError } from "@solewright/domain";

/**
 * A request under a stored record's id is a resend only if it repeats the
 * record's content. Values of `content` are primitives or arrays of them.
 */
export function assertSameContent<Stored extends object>(
  stored: Stored,
  content: Partial<Stored>,
): void {
  const fields = Object.keys(content);
  if (JSON.stringify(stored, fields) !== JSON.stringify(content, fields)) {
    throw new ServiceError("id_conflict");
  }
}
