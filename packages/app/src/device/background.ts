// Imported by the app's entry file too: Android may start the service before any screen.
import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

// The service only keeps the app alive, until `stopRunning` ends it.
notifee.registerForegroundService(() => new Promise(() => {}));
// A tap on a notification opens the app, which needs no more from us.
notifee.onBackgroundEvent(async () => {});

/** Keeps the app at work while it is not on screen. Call it while it is. On iOS, location updates do this themselves. */
export async function keepRunning(title: string, body: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channelId = await notifee.createChannel({
    id: 'shift',
    name: 'Shift',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'shift',
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      smallIcon: 'ic_mark',
      pressAction: { id: 'default' },
    },
  });
}

export async function stopRunning(): Promise<void> {
  if (Platform.OS === 'android') await notifee.stopForegroundService();
}
