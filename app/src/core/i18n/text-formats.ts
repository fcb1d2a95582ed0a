import { i18n } from "./i18n";

const BYTES_PER_KB = 1024;

/** `Insoles · EU 42`, without the empty parts. */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(" · ");
}

/** `412 KB` or `1.4 MB`. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KB);
  return kilobytes < BYTES_PER_KB
    ? i18n.t("byteCount.kilobytes", { size: kilobytes })
    : i18n.t("byteCount.megabytes", {
        size: Number((kilobytes / BYTES_PER_KB).toFixed(1)),
      });
}
