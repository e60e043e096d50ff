import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { accountStorage } from '../src/store/accountStorage';
import { closeApp, findButton, openApp, phone, press, startShop } from './support';
import { backgroundTasks, notificationTaps } from './support/phone';

/** A customer with a running job, whose app has polled once. */
async function followAJob() {
  const shop = await startShop();
  const customer = await shop.customer();
  const { jobId } = await shop.startedJob(customer);
  await openApp('/', { as: customer });
  await waitFor(() => expect(accountStorage.getItem('notice-cursor')).toBeTruthy());
  const post = (text: string) =>
    shop.staff.call('POST /staff/jobs/:id/updates', { params: { id: jobId }, body: { text } });
  return { customer, post };
}

const runBackgroundTask = () => backgroundTasks.get([...phone.registeredTasks][0]!)!();

test('the app asks once, registers, and shows an update as a notification whose tap opens the job', async () => {
  phone.notificationPermission = 'undetermined';
  const { customer, post } = await followAJob();
  await waitFor(async () => expect((await customer.me()).pushToken).toMatch(`poll:${Platform.OS}:`));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );

  await post('The new map is on');
  await waitFor(() => expect(phone.notifications).toHaveLength(1));
  expect(phone.notifications[0]).toMatchObject({
    content: { title: expect.stringMatching(/Stage 1.*Golf GTI/), body: 'The new map is on' },
    trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
  });

  notificationTaps.emit({ notification: { request: phone.notifications[0]! } });
  await findButton('Back');
  await screen.findByText('The new map is on');
});

test('the background task notifies a closed app once, and the tap that launches it opens the job', async () => {
  const { post } = await followAJob();
  await waitFor(() => expect(phone.registeredTasks.size).toBe(1));
  await closeApp();
  for (const step of ['One', 'Two', 'Three', 'On the dyno']) await post(step);

  await Promise.all([runBackgroundTask(), runBackgroundTask()]);
  await runBackgroundTask();
  expect(phone.notifications.map(({ content }) => content.body)).toEqual(['Two', 'Three', 'On the dyno']);

  phone.launchNotification = phone.notifications[2]!;
  await openApp();
  await screen.findByText('One');
  expect(phone.launchNotification).toBeNull();
  expect(phone.notifications).toHaveLength(3);
});

test('with notifications refused the app still works, and "Enable updates" leads to settings', async () => {
  Object.assign(phone, { notificationPermission: 'undetermined', notificationAnswer: 'denied' });
  const { customer, post } = await followAJob();
  await post('Waiting for a part');
  await screen.findByText(/Golf GTI.*: Waiting for a part/);
  await press('Dismiss');
  expect(screen.queryByText(/Golf GTI.*: Waiting for a part/)).toBeNull();
  expect(phone.notifications).toEqual([]);
  expect((await customer.me()).pushToken).toBeNull();

  await press(/Enable updates/);
  expect(Linking.openSettings).toHaveBeenCalled();
});
