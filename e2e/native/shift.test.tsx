// The browser tests cover a driver's day. This one takes it through the phone's own storage, camera and location.
import { fleetApi } from '@haulyard/core/fleet/api';
import { ordersApi } from '@haulyard/core/orders/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { stockedHauler } from '../../packages/server/src/testing/hauler';
import { middayZone } from '../support/midday-zone';
import { files, gps, radio } from './hardware';
import { complaints, launchApp, signInAs } from './launch';

async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

test('a stop that is done with no signal outlasts the app and its caches, and then arrives', async () => {
  const { admin, driver, assigned } = await stockedHauler(
    { url: process.env.DEMO_URL },
    { timezone: middayZone() },
  );
  const { id } = await assigned({ serviceType: 'delivery' });
  await signInAs(driver);
  await launchApp();
  await screen.findByText('Delivery 20 yd');
  radio.hasSignal = false;

  await press('Start shift', 'link');
  await press('Start shift');
  await waitFor(() => expect(gps.watches.size).toBe(1));
  const coords = { latitude: 39.79, longitude: -89.66, accuracy: 5, heading: -1, speed: -1 };
  await act(() => gps.watches.forEach((watch) => watch({ coords, timestamp: Date.now() })));
  const services = notifee.displayNotification.mock.calls.filter(
    ([{ android }]) => android.asForegroundService,
  );
  expect(services).toHaveLength(Platform.select({ android: 1, ios: 0 }));

  await press(/^Stop 1/, 'link');
  jest.mocked(Linking.openURL).mockResolvedValue();
  await press('Navigate');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=39.8,-89.64&dirflg=d',
      android: 'geo:39.8,-89.64?q=39.8,-89.64',
    }),
  );
  for (const step of ['Start', 'Arrived']) await press(step);
  const complete = await screen.findByRole('button', { name: 'Complete', disabled: false });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await fireEvent.press(complete);
  // It lies where a glove's second tap lands.
  expect(screen.getByRole('button', { name: 'Complete stop' })).toBeDisabled();
  await act(() => jest.advanceTimersByTime(1000));
  jest.useRealTimers();
  await press('Take photo');
  await screen.findByLabelText('Remove photo 1');
  await fireEvent.changeText(screen.getByLabelText('Container dropped'), '2041');
  await press('Complete stop');
  await screen.findByText(/1 of 1 done/);
  expect(screen.getByText('1 queued')).toBeOnTheScreen();

  await screen.unmount();
  files.delete('/caches/photo.png');
  radio.hasSignal = true;
  await launchApp();
  await screen.findByText('0 queued');
  expect(await admin.call(ordersApi.get, { id })).toMatchObject({
    status: 'completed',
    results: [{ droppedCode: '2041', photoIds: [expect.any(String)] }],
  });
  expect(files.size).toBe(0);
  await waitFor(async () =>
    expect((await admin.call(fleetApi.positions, {})).positions).toMatchObject([{ lat: 39.79 }]),
  );

  await press('End shift', 'link');
  await press('Save and end shift');
  await waitFor(() => expect(gps.watches.size).toBe(0));
  expect(complaints).toEqual([]);
});
