import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { fill, findButton, openApp, press, requestsTo, startShop, type RemoteShop } from './support';
import { browseUntil, fetchOverHttp } from './support/systemBrowser';

Object.assign(globalThis, { fetch: fetchOverHttp });

async function continueWith(provider: string) {
  const control = await screen.findByLabelText(`Continue with ${provider}`);
  if (provider === 'Apple' && Platform.OS === 'ios') fireEvent(control, 'buttonPress');
  else await userEvent.press(control);
}

async function openWelcome() {
  const shop = await startShop({ providers: true });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: await browseUntil(url, returnUrl!),
  }));
  jest.mocked(signInAsync).mockImplementation((options) => appleCredential(shop, options!.nonce!));
  await openApp();
  return shop;
}

async function appleCredential(shop: RemoteShop, nonce: string) {
  const claims = {
    sub: 'person-1',
    email: 'mario@example.com',
    email_verified: 'true',
    aud: 'com.example.tuningworkshop',
    nonce,
  };
  return {
    identityToken: await shop.signToken(claims),
    authorizationCode: 'apple-code',
    fullName: { givenName: 'Mario', familyName: 'Rossi' },
  } as Awaited<ReturnType<typeof signInAsync>>;
}

test.each(['Apple', 'Google'])('%s signs up, with a referral code', async (provider) => {
  const shop = await openWelcome();
  const friend = await shop.customer();
  await continueWith(provider);
  await screen.findByText(/signing up as mario@example.com/);
  expect(requestsTo('POST /auth/ticket')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  if (provider === 'Apple' && Platform.OS === 'ios')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mario Rossi');

  await fill('Name', 'Mario');
  await fill('Referral code', friend.user.referralCode);
  await press('Create account');
  await screen.findByRole('tab', { name: 'Home' });
  expect((await (await shop.customer({ email: 'mario@example.com' })).me()).referredBy).toBe(friend.user.id);
});

test('backing out is no error, and a failure says what to do', async () => {
  await openWelcome();
  jest
    .mocked(signInAsync)
    .mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }));
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never);
  await continueWith('Apple');
  await waitFor(() => expect(Platform.OS === 'ios' ? signInAsync : openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
  expect(screen.queryByRole('alert')).toBeNull();

  jest.mocked(openAuthSessionAsync).mockRejectedValue(new Error('No browser'));
  await continueWith('Google');
  await screen.findByText(/did not go through/);
});

test('a provider that is not set up is not offered', async () => {
  await startShop();
  await openApp();
  await findButton('Continue with email');
  await waitFor(() => expect(requestsTo('GET /auth/providers')).toHaveLength(1));
  expect(screen.queryByLabelText(/Apple|Google/)).toBeNull();
});
