/** PDF readers accept a header anywhere in this many leading bytes. */
const PDF_HEADER_SEARCH_BYTES = 1024;

/** Test for image formats first: image metadata can contain the same text. */
export function hasPdfHeader(leadingBytes: Uint8Array): boolean {
  const text = String.fromCharCode(
    ...leadingBytes.subarray(0, PDF_HEADER_SEARCH_BYTES),
  );
  return /%PDF-\d/.test(text);
}
