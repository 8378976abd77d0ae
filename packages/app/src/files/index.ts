export { CompanyLogo } from './CompanyLogo';
export { CopyField } from './CopyField';
export { openHosted, saveFile } from './hand-over';
export { Photo, useImageUri } from './Photo';
export { pickDocument, pickPhoto } from './pick';
export type { PhotoSource, PickedFile } from './picked-file';
export { copyText, printDownload, saveDownload, uploadPhoto } from './transfers';
