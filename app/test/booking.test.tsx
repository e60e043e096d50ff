import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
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
  type Account,
} from './support';

const bookingsOf = async (customer: Account) => (await customer.call('GET /bookings')).items;

/** On Monday 1 March, a Golf and Stage 1, with one place at 09:00 and two at 15:00 on Thursday. */
async function scene() {
  const shop = await startShop({ now: '2027-03-01T10:00:00+01:00' });
  const customer = await shop.customer();
  const car = await shop.car(customer);
  const service = await shop.service();
  const morning = await shop.slot({ start: '2027-03-04T09:00:00+01:00', capacity: 1 });
  const afternoon = await shop.slot({ start: '2027-03-04T15:00:00+01:00' });
  return { shop, customer, car, service, morning, afternoon };
}

test('the four steps book a service, and a slot that fills meanwhile costs no other choice', async () => {
  const { shop, customer, service, morning, afternoon } = await scene();
  const bmw = await shop.car(customer, { make: 'BMW', model: 'M140i' });
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openApp('/book', { as: customer });
  await press(/^Stage 1/);
  await findButton(/^Soonest/);
  if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall![1]({} as never));
  else await press('Back');
  await press(/^BMW M140i/);
  await press('09:00, 1 place left');
  await screen.findByText('Cancel before Wed 3 Mar, 09:00');
  await fill('Note', 'It has a sports exhaust');

  await shop.book(await shop.customer(), { priceItemId: service.id, slotId: morning.id });
  await press('Confirm booking');
  await screen.findByText('Slot just filled');
  expect(await findButton('09:00, Full')).toBeDisabled();
  await press('15:00, 2 places left');
  await press('Confirm booking');

  await screen.findByText(/^Your place is held/);
  expect(await bookingsOf(customer)).toMatchObject([
    { status: 'requested', carId: bmw.id, slotId: afternoon.id, note: 'It has a sports exhaust' },
  ]);
});

test('after a lost answer and a restart offline, the same request is sent again and books once', async () => {
  const { customer, service } = await scene();
  await openApp(`/book?priceItemId=${service.id}&soonest=true`, { as: customer });
  force('POST /bookings', 'lost-answer');
  await press('Confirm booking');
  await findButton('Send again');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`account/${customer.user.id}/queries`)).toMatch(/price-list/),
  );

  setConnected(false);
  await openApp('/book');
  await screen.findByText('You are offline. Booking needs a connection.');
  expect(await findButton('Send again')).toBeDisabled();
  act(() => setConnected(true));
  await waitFor(async () => expect(await findButton('Send again')).toBeEnabled());
  await press('Send again');

  await screen.findByText(/^Your place is held/);
  expect(requestsTo('POST /bookings')).toHaveLength(2);
  expect(await bookingsOf(customer)).toHaveLength(1);
});

test('a photo that the server no longer keeps leaves the draft, and the booking goes through', async () => {
  const { customer, service, morning } = await scene();
  const id = '00000000-0000-7000-8000-000000000000';
  const photos = [{ id, kind: 'photo', url: `/media/${id}.jpg`, thumbUrl: `/media/${id}.thumb.jpg` }];
  const state = { priceItemId: service.id, slot: morning, photos };
  await AsyncStorage.setItem(
    `account/${customer.user.id}/booking-draft`,
    JSON.stringify({ state, version: 0 }),
  );
  await openApp('/book', { as: customer });
  await screen.findByText(/^A photo in your draft was too old/);
  await press('Confirm booking');
  await screen.findByText(/^Your place is held/);
});

test("a booking opens the phone's dialler, maps and share sheet", async () => {
  const { shop, customer, car, service, morning } = await scene();
  const booking = await shop.book(customer, { carId: car.id, priceItemId: service.id, slotId: morning.id });
  const hours = [{ weekday: 1, from: '09:00', to: '10:00' }];
  await shop.staff.call('POST /staff/set-up', {
    body: {
      name: 'Test Tuning',
      address: 'Via Roma 1',
      phone: '+39 059 123456',
      hours,
      slotHours: 1,
      placesPerSlot: 1,
      bays: 1,
    },
  });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openApp(`/bookings/${booking.id}`, { as: customer });
  await press('Call');
  await press('Directions');
  await press('Add to calendar');

  const maps = Platform.OS === 'ios' ? 'maps://?daddr=Via%20Roma%201' : 'geo:0,0?q=Via%20Roma%201';
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['tel:+39059123456'], [maps]]);
  await waitFor(() => expect(phone.shared).toMatchObject([{ name: 'Stage-1.ics' }]));
  expect(Buffer.from(phone.shared[0]!.content).toString()).toContain('DTSTART:20270304T080000Z');
});

test('offline, a listed booking opens although it never did before', async () => {
  const { shop, customer, car, service, morning } = await scene();
  await shop.book(customer, { carId: car.id, priceItemId: service.id, slotId: morning.id });
  await openApp('/bookings', { as: customer });
  await findButton(/Stage 1/);
  act(() => setConnected(false));
  await press(/Stage 1/);
  await screen.findByText(/^Your place is held/);
  expect(await findButton('Reschedule')).toBeDisabled();
  expect(screen.queryByText('History')).toBeNull();

  act(() => setConnected(true));
  await screen.findByText('History');
});
