import sharp from "sharp";

export function createImage(width = 60, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: "tan" } });
}

export function createPdf(byteCount = 200) {
  const pdf = Buffer.alloc(byteCount, " ");
  pdf.write("%PDF-1.7\n");
  return pdf;
}

export const PHOTO = await createImage().jpeg().toBuffer();
