import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import Share from 'react-native-share';
import { dataUrlOf } from './data-url';

/** Offers the share sheet, from which a phone saves, mails or prints. */
export async function saveFile(file: Promise<Blob>, name: string): Promise<void> {
  const blob = await file;
  const path = `${CachesDirectoryPath}/${name.replace(/[^\w.-]+/g, '-')}`;
  const dataUrl = await dataUrlOf(blob);
  await writeFile(path, dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  await Share.open({ url: `file://${path}`, type: blob.type, failOnCancel: false });
}

export function printFile(file: Promise<Blob>, name: string): Promise<void> {
  return saveFile(file, name);
}

export async function writeClipboard(text: string): Promise<void> {
  Clipboard.setString(text);
}

/** Opens a payment or sign-in page. Its outcome comes from the server, never from the browser. */
export async function openHosted(url: string): Promise<void> {
  try {
    if (await InAppBrowser.isAvailable()) return void (await InAppBrowser.open(url));
  } catch {
    // The system's browser does the same job.
  }
  await Linking.openURL(url);
}
