import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fill, findButton, openApp, phone, press, startShop } from './support';
// After the support, which gives the HTTP client its faults.
import { queryClient } from '../src/api/queryClient';

test('a car is added although the camera is refused, which is explained', async () => {
  const shop = await startShop();
  phone.cameraAllowed = false;
  await openApp('/garage', { as: await shop.customer() });
  await press('Add a car');
  await press(/^Make: /);
  await press('Alpine');
  await press(/^Model: /);
  await press('A110 S');
  await fill('Year', '2022');
  await fill('Plate', 'ab 123-cd');
  await fill('Stock power', '300 PS');
  await press('Take photo');
  await findButton('Open settings');

  await press('Save car');
  await findButton('Book Alpine A110 S');
  expect(screen.getByText('296 hp')).toBeOnTheScreen();
});

test('touching the power chart names the point under the finger', async () => {
  const shop = await startShop();
  const owner = await shop.customer();
  const { carId } = await shop.completedJob(owner, { hpAfter: 307 });
  await openApp(`/cars/${carId}`, { as: owner });
  const chart = await screen.findByRole('img', { name: 'Power chart: 245 hp stock, 307 hp after one job.' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });
  expect(screen.getByText('+62 hp (+25%) vs stock')).toBeOnTheScreen();
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 60 } });
  expect(screen.getByText('As it left the factory')).toBeOnTheScreen();
});

test("a hand-over code goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const shop = await startShop();
  const owner = await shop.customer();
  await openApp(`/cars/${(await shop.car(owner)).id}/hand-over`, { as: owner });
  await press('Make a code');
  await press('Share code');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/enter \w{5}-\w{5} by/) });
});

test('an edit that began on an older copy of the car does not write its other fields back', async () => {
  const shop = await startShop();
  const owner = await shop.customer();
  const params = { id: (await shop.car(owner)).id };
  await openApp(`/car-form?carId=${params.id}`, { as: owner });
  await fill('Year', '2021');
  await owner.call('PATCH /cars/:id', { params, body: { year: 2019, stockHp: 230 } });
  await act(() => queryClient.invalidateQueries());
  await screen.findByDisplayValue('230');
  await press('Save car');
  await waitFor(async () =>
    expect((await owner.call('GET /cars/:id/profile', { params })).car).toMatchObject({
      year: 2021,
      stockHp: 230,
    }),
  );
});
