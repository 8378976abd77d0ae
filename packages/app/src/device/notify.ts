import { escape } from 'html-escaper';
import { Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import { checkPermission } from './system-permissions';

/** A notification from the system, with its sound. */
export async function notify(title: string, body: string): Promise<void> {
  if ((await checkPermission('notifications')) !== 'allowed') return;
  const channelId = await notifee.createChannel({
    id: 'dispatch',
    name: 'Dispatch',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // On Android the library reads both as HTML.
  const plain = (text: string): string => (Platform.OS === 'android' ? escape(text) : text);
  await notifee.displayNotification({
    title: plain(title),
    body: plain(body),
    android: { channelId, smallIcon: 'ic_mark', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
}
