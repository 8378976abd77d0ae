import { invalid } from '@haulyard/core/contract/errors';
import sharp from 'sharp';

const MAX_PIXELS = 64_000_000;
// Large enough to keep a scale ticket's digits legible.
const STORED_EDGE = 2400;
const THUMBNAIL_EDGE = 480;

// Only these decoders ever see an upload. SVG, above all, is not a raster image.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

/** Encodes an upload anew, upright and without its EXIF (which may hold a position). Transparency is kept, as PNG. */
export async function cleanImage(upload: Buffer): Promise<{ content: Buffer; contentType: string }> {
  try {
    const image = sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true }).resize(
      STORED_EDGE,
      STORED_EDGE,
      { fit: 'inside', withoutEnlargement: true },
    );
    return (await image.metadata()).hasAlpha
      ? { content: await image.png().toBuffer(), contentType: 'image/png' }
      : { content: await image.jpeg({ quality: 85 }).toBuffer(), contentType: 'image/jpeg' };
  } catch {
    throw invalid(
      'image',
      `This isn't a whole JPEG, PNG or WebP image of up to ${MAX_PIXELS / 1e6} megapixels.`,
    );
  }
}

export function thumbnailOf(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}
