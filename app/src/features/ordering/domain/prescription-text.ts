import { isBlankText } from "@solewright/domain";

/** Whether `savedText` fills whole lines of `prescription`. */
export function containsSavedText(
  prescription: string,
  savedText: string,
): boolean {
  return `\n${prescription}\n`.includes(`\n${savedText}\n`);
}

/** Appends `savedText` on a new line, or removes it if `prescription` already contains it. */
export function toggleSavedText(
  prescription: string,
  savedText: string,
): string {
  if (containsSavedText(prescription, savedText))
    return `\n${prescription}\n`.replace(`\n${savedText}\n`, "\n").slice(1, -1);
  return isBlankText(prescription)
    ? savedText
    : `${prescription.trimEnd()}\n${savedText}`;
}
