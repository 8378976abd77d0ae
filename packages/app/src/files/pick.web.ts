import { PHOTO_EDGE, PHOTO_QUALITY, type PhotoSource, type PickedFile } from './picked-file';

function choose(accept: string, capture?: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  if (capture) input.setAttribute('capture', capture);
  // Safari loses the choice made in an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

const picked = (name: string, blob: Blob): PickedFile => ({ name, blob, uri: URL.createObjectURL(blob) });

export async function pickDocument(extensions: readonly string[] = []): Promise<PickedFile | null> {
  const file = await choose(extensions.join(','));
  return file ? picked(file.name, file) : null;
}

export async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
  const file = await choose('image/*', source === 'camera' ? 'environment' : undefined);
  return file ? picked(file.name, await downscaled(file)) : null;
}

async function downscaled(file: File): Promise<Blob> {
  const image = await createImageBitmap(file).catch(() => {
    throw new Error("That file isn't a photo that can be read. Choose a JPEG, PNG or WebP.");
  });
  const scale = Math.min(1, PHOTO_EDGE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn a logo's background black.
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
}
