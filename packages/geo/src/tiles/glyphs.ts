import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { PbfReader, PbfWriter } from 'pbf';

export const FONTS = { regular: 'Noto Sans Regular', bold: 'Noto Sans Bold' } as const;

/** A glyph is a field of distances to its outline, 32 levels to a pixel: raising them all thickens its strokes. */
const BOLD_LEVELS = 17;
const [BITMAP, ADVANCE] = [2, 7];

/** The 256 glyphs from `first` in MapLibre's format. The font package has the regular weight only; bold is made from it. */
export async function glyphRange(weight: keyof typeof FONTS, first: number): Promise<Buffer> {
  const fontPackage = dirname(createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json'));
  const regular = await readFile(join(fontPackage, 'fonts', FONTS.regular, `${first}-${first + 255}.pbf`));
  return weight === 'bold' ? embolden(regular) : regular;
}

function embolden(regular: Buffer): Buffer {
  const [from, to] = [new PbfReader(regular), new PbfWriter()];
  const copyGlyph = (field: number): void => {
    if (field === BITMAP)
      to.writeBytesField(
        field,
        Uint8Array.from(from.readBytes(), (level) => level && Math.min(255, level + BOLD_LEVELS)),
      );
    else to.writeVarintField(field, from.readVarint() + (field === ADVANCE ? 1 : 0));
  };
  const copyFont = (field: number): void => {
    if (field === 1) to.writeStringField(field, FONTS.bold);
    if (field === 2) to.writeStringField(field, from.readString());
    if (field === 3) to.writeMessage(field, () => from.readMessage(copyGlyph, null), null);
  };
  from.readFields((field) => to.writeMessage(field, () => from.readMessage(copyFont, null), null), null);
  return Buffer.from(to.finish());
}
