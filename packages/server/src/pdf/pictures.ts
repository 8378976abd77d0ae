import sharp from 'sharp';
import { CAPTION, frame, makeRoom, type Pdf, styled } from './document';

export interface Picture {
  image: Buffer;
  caption: string;
}

const PER_ROW = 3;
const GAP = 12;
export const PICTURE_HEIGHT = 190;

/** Any stored image as a JPEG small enough to mail. pdfkit reads no WebP. */
export function printable(image: Buffer, pixels = 900): Promise<Buffer> {
  return sharp(image)
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 78 })
    .toBuffer();
}

export function pictures(pdf: Pdf, all: Picture[]): void {
  const { left, width } = frame(pdf);
  const each = (width - GAP * (PER_ROW - 1)) / PER_ROW;
  for (let first = 0; first < all.length; first += PER_ROW) {
    makeRoom(pdf, PICTURE_HEIGHT + 28);
    const top = pdf.y;
    for (const [index, { image, caption }] of all.slice(first, first + PER_ROW).entries()) {
      const x = left + index * (each + GAP);
      styled(pdf, CAPTION).text(caption, x, top, { width: each, height: 12, ellipsis: true });
      pdf.image(image, x, top + 14, { fit: [each, PICTURE_HEIGHT] });
    }
    pdf.y = top + PICTURE_HEIGHT + 28;
  }
}
