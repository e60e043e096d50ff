import { screen, waitFor } from '@testing-library/react-native';
import { fill, findButton, openApp, press, setConnected, startShop } from './support';

test('staff set the workshop up from Home by typing only its name', async () => {
  const shop = await startShop();
  await openApp('/', { as: shop.staff });
  await press(/Set up your workshop/);
  await fill('Workshop name', 'Test Tuning');
  await press('Open for bookings');

  await screen.findByText('No requests are waiting');
  expect((await shop.staff.call('GET /price-items')).items).toHaveLength(5);
  expect((await shop.staff.call('GET /availability')).soonest).toMatchObject({ bookable: true });
});

test('a request is confirmed in one tap, and offline the next step waits', async () => {
  const shop = await startShop();
  const customer = await shop.customer();
  const { id } = await shop.book(customer);
  await openApp('/staff', { as: shop.staff });
  await press(/^Confirm: Stage 1/);
  const start = await findButton(/^Start: Stage 1/);
  expect((await customer.call('GET /bookings/:id', { params: { id } })).status).toBe('confirmed');

  await setConnected(false);
  await waitFor(() => expect(start).toBeDisabled());
});
