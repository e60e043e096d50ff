import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import {
  fill,
  findButton,
  force,
  openApp,
  phone,
  press,
  requestsTo,
  setConnected,
  startShop,
} from './support';

const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const findWelcome = () => findButton('Continue with email');

test('signing up by email keeps the token in the keychain alone, and the session survives a restart', async () => {
  const shop = await startShop();
  await openApp();
  await press('Continue with email');
  await fill('Email', 'mario@example.com');
  await press('Send code');
  await fill('Code', await shop.lastCode('mario@example.com'));
  await press('Sign in');
  await fill('Name', 'Mario Rossi');
  await press('Create account');
  await screen.findByRole('tab', { name: 'Garage' });

  const token = phone.keychain.get('session.token')!;
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.token', token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await storedText()).not.toContain(token);
  await openApp('/profile');
  await screen.findByText('mario@example.com');
});

test('a token that an earlier install left in the keychain is wiped', async () => {
  const shop = await startShop();
  phone.keychain.set('session.token', (await shop.customer()).token);
  await openApp();
  await findWelcome();
  expect(phone.keychain.size).toBe(0);
});

test('starting offline keeps the session and shows the cached list, and the app recovers by itself', async () => {
  const shop = await startShop();
  const customer = await shop.customer();
  await shop.startedJob(customer);
  await openApp('/inbox', { as: customer });
  await screen.findByText('Booking confirmed');
  await waitFor(async () => expect(await storedText()).toContain('Booking confirmed'));

  setConnected(false);
  await openApp('/inbox');
  await screen.findByText('Booking confirmed');
  await screen.findByText('Offline');

  setConnected(true);
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});

test('signing out ends the session on the server and leaves nothing on the phone', async () => {
  const shop = await startShop();
  const customer = await shop.customer();
  await openApp('/profile', { as: customer });
  await waitFor(async () => expect(await storedText()).toContain('/queries'));

  await press('Sign out');
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await findWelcome();
  await waitFor(() => expect(customer.me()).rejects.toThrow('401'));
  expect((await AsyncStorage.getAllKeys()).filter((key) => /^(account|session)/.test(key))).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(phone.registeredTasks.size).toBe(0);
});

test('a 401 signs out', async () => {
  const shop = await startShop();
  force('GET /notices', 401);
  await openApp('/inbox', { as: await shop.customer() });
  await findWelcome();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test('a 409 says "Slot just filled" and loads the slots again', async () => {
  const shop = await startShop();
  const customer = await shop.customer();
  const [car, service] = await Promise.all([shop.car(customer), shop.service(), shop.slot()]);
  await openApp(`/book?carId=${car.id}&priceItemId=${service.id}`, { as: customer });
  await press(/^09:00/);
  await findButton('Confirm booking');
  const loadsBefore = requestsTo('GET /availability').length;
  force('POST /bookings', 409);
  await press('Confirm booking');
  await screen.findByText('Slot just filled');
  await waitFor(() => expect(requestsTo('GET /availability').length).toBeGreaterThan(loadsBefore));
  expect((await customer.call('GET /bookings')).items).toEqual([]);
});

test('a call times out at 15 s, and the screen offers a retry', async () => {
  const shop = await startShop();
  force('GET /notices', 'timeout');
  await openApp('/inbox', { as: await shop.customer() });
  await screen.findByText(/took too long to answer/);
  expect(requestsTo('GET /notices')).toMatchObject([{ timeout: 15_000 }]);
  await press('Try again');
  await screen.findByText('No notices yet');
});

test('a write whose answer was lost keeps its key across a restart, and gives it up at an answer', async () => {
  const shop = await startShop();
  const customer = await shop.customer();
  async function savePhone(number: string) {
    await fill('Phone', number);
    await press('Save');
  }
  // With notifications on, the app would send its push token to the same route.
  phone.notificationPermission = 'denied';
  await openApp('/profile', { as: customer });
  force('PATCH /me', 'timeout');
  await savePhone('+39 02 1234567');
  await screen.findByText(/took too long to answer/);

  await openApp('/profile');
  await savePhone('+39 02 1234567');
  await screen.findByText('Profile saved');
  const keys = requestsTo('PATCH /me').flatMap(({ headers }) => headers['Idempotency-Key'] ?? []);
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await storedText()).not.toContain(keys[0]);
});
