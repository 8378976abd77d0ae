import { Clipboard } from 'react-native';

function temporaryUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), 600_000);
  return url;
}

export async function saveFile(file: Promise<Blob>, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: temporaryUrl(await file), download: name }).click();
}

/** Opens a PDF in a tab of its own, where the browser prints it. */
export async function printFile(file: Promise<Blob>, name: string): Promise<void> {
  // Opened before the download ends, while the click still permits a new tab.
  const tab = navigator.pdfViewerEnabled ? window.open() : null;
  if (!tab) return saveFile(file, name);
  try {
    tab.location.href = temporaryUrl(await file);
  } catch (error) {
    tab.close();
    throw error;
  }
}

export async function writeClipboard(text: string): Promise<void> {
  // A plain-http origin has no `navigator.clipboard`.
  if (window.isSecureContext) await navigator.clipboard.writeText(text);
  else Clipboard.setString(text);
}

/** Leaves for the page, which sends the browser back when it is done. */
export async function openHosted(url: string): Promise<void> {
  location.assign(url);
}
