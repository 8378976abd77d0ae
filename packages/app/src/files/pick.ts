import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { askFor } from '../device/permissions';
import { PHOTO_EDGE, PHOTO_QUALITY, type PhotoSource, type PickedFile } from './picked-file';

async function opened(name: string, uri: string): Promise<PickedFile> {
  return { name, uri, blob: await (await fetch(uri)).blob() };
}

/** Null when the person cancels. `_extensions` narrows the list only in a browser, since phones filter by type. */
export async function pickDocument(_extensions?: readonly string[]): Promise<PickedFile | null> {
  try {
    const [{ uri, name }] = await pick();
    const fileName = name ?? 'file';
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
    if (copy.status === 'error') throw new Error(`That file couldn't be read: ${copy.copyError}`);
    return await opened(fileName, copy.localUri);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

const PHOTO_FAILURES = {
  camera_unavailable: 'No camera is available. Choose a photo from the gallery.',
  permission: 'Haulyard may not use the camera. Allow it in Settings, or choose a photo from the gallery.',
  others: "That photo couldn't be read. Try another.",
};

/** A downscaled photo, or null when the person cancels. */
export async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
  // The picker leaves asking to an app whose manifest names the camera.
  if (source === 'camera' && (await askFor('camera')) === 'denied')
    throw new Error(PHOTO_FAILURES.permission);
  const { assets, errorCode } = await (source === 'camera' ? launchCamera : launchImageLibrary)({
    mediaType: 'photo',
    maxWidth: PHOTO_EDGE,
    maxHeight: PHOTO_EDGE,
    quality: PHOTO_QUALITY,
    // Turns HEIC, which the server cannot read, into JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(PHOTO_FAILURES[errorCode]);
  const photo = assets?.[0];
  return photo?.uri ? opened(photo.fileName ?? 'photo.jpg', photo.uri) : null;
}
