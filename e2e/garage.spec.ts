import type { Page } from '@playwright/test';
import { uploadPhoto } from '../server/test/support/media';
import { button, choosePhotos, expect, field, force, named, shown, test } from './support';

async function pick(page: Page, label: string, typed: string, choice: string) {
  await named(page, new RegExp(`^${label}: `)).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(typed);
  await button(page, choice).click();
}

test('a first car is added from suggestions, with its power in kW and a photo, then edited', async ({
  page,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  await open('/garage', { as: owner });
  await expect(page.getByRole('heading', { name: 'Add your first car' })).toBeVisible();
  await button(page, 'Add a car').click();
  await pick(page, 'Make', 'sko', 'Škoda');
  await pick(page, 'Model', 'Felicia Fun', 'Use “Felicia Fun”');
  await field(page, 'Plate').fill('töl-a 12');
  await field(page, 'Stock power').fill('180');
  await page.getByRole('radio', { name: 'kW' }).click();
  await page.getByRole('radio', { name: 'Diesel' }).click();
  await expect(shown(page, '241 hp = 180 kW = 244 PS')).toBeVisible();
  await choosePhotos(button(page, 'Add photos'));
  await expect(button(page, 'Open Photo 1')).toBeVisible();

  await button(page, 'Save car').click();
  await expect(page.getByRole('alert')).toHaveText('This is required');
  await field(page, 'Year').fill('1999');
  await force(page, 'POST /cars', 500);
  await button(page, 'Save car').click();
  await expect(page.getByRole('alert')).toContainText('wrong');
  await button(page, 'Save car').click();
  await named(page, /^Škoda Felicia Fun.*241 hp.*Diesel.*TÖL-A 12/).click();

  await button(page, 'Edit car').click();
  await named(page, /More details/).click();
  await field(page, 'Nickname').fill('Banana');
  await field(page, 'Odometer').fill('64.250');
  await field(page, 'VIN').fill('TMB123');
  await button(page, 'Save car').click();
  await expect(page.getByRole('alert')).toContainText('A VIN has 17');
  await field(page, 'VIN').fill('tmbzzz67zx1234567');
  await button(page, 'Save car').click();
  await expect(shown(page, 'TMBZZZ67ZX1234567')).toBeVisible();
  expect((await owner.call('GET /cars')).items).toMatchObject([
    { name: 'Banana', stockHp: 241, odometerKm: 64_250, photos: [{ kind: 'photo' }] },
  ]);
});

test('cards show thumbnails only, the gain and the live job; the default car leads', async ({
  page,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  const photo = await uploadPhoto(owner);
  const golf = await shop.car(owner, { photoUrls: [photo.url] });
  await shop.car(owner, { nickname: 'Daily', plate: 'XY 1' });
  await shop.completedJob(owner, { hpAfter: 307 }, { carId: golf.id });
  await shop.startedJob(owner, { carId: golf.id });
  const pictures = new Set<string>();
  page.on(
    'request',
    (request) => request.url().includes('/media/') && pictures.add(new URL(request.url()).pathname),
  );

  await open('/garage', { as: owner });
  await expect(named(page, /^Volkswagen Golf GTI Default.*307 hp.*Stage 1.*\+62 hp/)).toBeVisible();
  await expect(named(page, /In the workshop now/)).toBeVisible();
  await expect.poll(() => [...pictures]).toEqual([new URL(photo.thumbUrl, shop.url).pathname]);

  await named(page, /^Daily/).click();
  await named(page, /^Make default/).click();
  await expect(page.getByRole('img', { name: 'Default' })).toBeVisible();
  await button(page, 'Back').click();
  const topOf = async (name: string) => (await button(page, `Book ${name}`).boundingBox())!.y;
  await expect.poll(async () => (await topOf('Daily')) < (await topOf('Volkswagen Golf GTI'))).toBe(true);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(named(page, /Daily/)).toBeVisible();

  await page.getByRole('tab', { name: 'Garage' }).click();
  await button(page, 'Book Volkswagen Golf GTI').click();
  await expect(named(page, /Volkswagen Golf GTI/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Book' })).toHaveAttribute('aria-selected', 'true');
});

test('the power chart reads with no job, one, a loss and forty, and a point opens its job', async ({
  page,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  const { id: carId } = await shop.car(owner, { stockTorqueNm: 370 });
  const chart = page.getByRole('img', { name: /^Power chart/ });
  await open(`/cars/${carId}`, { as: owner });
  await expect(chart).toHaveAccessibleName('Power chart: 245 hp stock, and no completed job yet.');

  const first = await shop.completedJob(owner, { hpAfter: 230, torqueNm: 350 }, { carId });
  await open(`/cars/${carId}`, { as: owner });
  await expect(shown(page, '−15 hp (−6%) vs stock')).toBeVisible();
  await expect(shown(page, '230 hp · 350 Nm')).toBeVisible();

  for (let job = 1; job < 40; job += 1) await shop.completedJob(owner, { hpAfter: 268 + job }, { carId });
  await open(`/cars/${carId}`, { as: owner });
  await expect(chart).toHaveAccessibleName('Power chart: 245 hp stock, 307 hp after 40 jobs.');
  await expect(shown(page, '+62 hp (+25%) vs stock')).toBeVisible();
  await expect(chart.getByText('300', { exact: true })).toBeVisible();

  await chart.hover({ position: { x: 200, y: 80 } });
  await page.mouse.down();
  await expect(shown(page, /^2[89]\d hp$/)).toBeVisible();
  await chart.hover({ position: { x: 5, y: 80 } });
  await page.mouse.up();
  await expect(shown(page, 'As it left the factory')).toBeVisible();

  await button(page, 'Show power as a list').click();
  await expect(named(page, /^Stage 1 .* hp/)).toHaveCount(40);
  await button(page, 'Show power as a chart').click();
  await chart.click({ position: { x: 5, y: 80 } });
  await button(page, 'Later point').click();
  await named(page, /^Stage 1 .* −15 hp$/).click();
  await expect(page).toHaveURL(new RegExp(`/jobs/${first.id}`));
});

test('an owner adds a part, and a mileage out of order is queried', async ({ page, shop, open }) => {
  const owner = await shop.customer();
  const { id: carId } = await shop.car(owner);
  await shop.completedJob(owner, { build: { requiredFuel: '98 RON', fittedParts: ['Downpipe'] } }, { carId });
  await owner.call('POST /cars/:id/service-book', {
    params: { id: carId },
    body: { date: '2024-01-11', title: 'Tyres', odometerKm: 50_123 },
  });
  await open(`/cars/${carId}`, { as: owner });
  await expect(shown(page, '98 RON')).toBeVisible();
  await expect(named(page, /^Downpipe/)).toHaveCount(0);

  await button(page, 'Add a part').click();
  await field(page, 'Part').fill('Coilovers');
  await button(page, 'Save').click();
  await button(page, 'Coilovers Owner').click();
  await button(page, 'Remove part').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Coilovers')).toBeHidden();

  await named(page, /Mileage history/).click();
  await button(page, 'Update mileage').click();
  await field(page, 'Odometer').fill('5 100 km');
  await button(page, 'Save').click();
  await expect(
    page.getByText('5,100 km is less than the 50,123 km recorded earlier, on 11 Jan 2024.'),
  ).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(shown(page, 'Out of order')).toBeVisible();
  await named(page, /^Remove the reading/).click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Out of order')).toBeHidden();
});

test('a reminder is set, shows on Home, opens its booking, and comes round when done', async ({
  page,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  const { id: carId } = await shop.car(owner, { odometerKm: 60_000 });
  await shop.service({ name: 'Oil and filter', category: 'check' });
  await open(`/cars/${carId}`, { as: owner });
  await button(page, 'Add a reminder').click();
  await button(page, 'Oil change').click();
  await expect(button(page, 'Service to book: Oil and filter')).toBeVisible();
  await field(page, 'Due at mileage').fill('60300');
  await button(page, 'Save').click();
  await expect(named(page, /^Oil change.*300 km left/)).toBeVisible();

  await button(page, 'Back').click();
  await named(page, /Oil change/).click();
  await expect(named(page, /Oil and filter/)).toBeVisible();
  await expect(named(page, /Volkswagen Golf GTI/)).toBeVisible();

  await page.getByRole('tab', { name: 'Garage' }).click();
  await named(page, /300 km left/).click();
  await named(page, /^Oil change/).click();
  await button(page, 'Mark as done').click();
  await field(page, 'Odometer').fill('60400');
  await button(page, 'Mark as done').click();
  await expect(named(page, /^Oil change.*75,400 km/)).toBeVisible();
});

test('deleting suggests the archive, from where a car is restored or deleted', async ({
  page,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  const car = await shop.car(owner);
  const booking = await shop.book(owner, { carId: car.id });
  await open(`/cars/${car.id}`, { as: owner });
  await expect(button(page, 'Delete car')).toBeDisabled();
  await expect(page.getByText('A car with an open booking cannot')).toBeVisible();
  await owner.call('PATCH /bookings/:id/cancel', { params: { id: booking.id } });
  await open(`/cars/${car.id}`, { as: owner });

  await button(page, 'Delete car').click();
  await expect(page.getByText('are deleted for good')).toBeVisible();
  await button(page, 'Archive instead').click();
  await expect(page.getByRole('heading', { name: 'Add your first car' })).toBeVisible();
  await named(page, /^Archive Cars/).click();
  await named(page, /^Volkswagen Golf GTI.*Archived/).click();
  await button(page, 'Restore to the garage').click();

  await named(page, /^Volkswagen Golf GTI Default/).click();
  await button(page, 'Delete car').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('heading', { name: 'Add your first car' })).toBeVisible();
  expect((await owner.send('GET /cars/:id', { params: { id: car.id } })).status).toBe(404);
});

test('a car is handed over with a code', async ({ page, secondPage, shop, open }) => {
  const [seller, buyer] = [await shop.customer(), await shop.customer()];
  const { id: carId } = await shop.car(seller, { notes: 'Spare key in the shed' });
  await shop.completedJob(seller, { hpAfter: 307 }, { carId });
  await open(`/cars/${carId}`, { as: seller });
  await named(page, /^Hand over to a buyer/).click();
  await button(page, 'Make a code').click();
  const code = await shown(page, /^\w{5}-\w{5}$/).innerText();

  await open('/garage', { as: buyer, page: secondPage });
  await named(secondPage, /^Take over a car/).click();
  await field(secondPage, 'Hand-over code').fill('AAAAA-AAAAA');
  await button(secondPage, 'Take over').click();
  await expect(secondPage.getByRole('alert')).toContainText('wrong, used or expired');
  await field(secondPage, 'Hand-over code').fill(code.toLowerCase());
  await button(secondPage, 'Take over').click();
  await expect(shown(secondPage, '+62 hp (+25%) vs stock')).toBeVisible();
  await expect(secondPage.getByText(/Spare key|500 €/)).toHaveCount(0);

  await page.reload();
  await expect(shown(page, /^You handed this car over/)).toBeVisible();
});

test('offline after a restart, the garage and a car that was never opened still read', async ({
  page,
  context,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  const { id: carId } = await shop.car(owner);
  const dueItems = [{ title: 'Check after tune', dueKm: 1000 }];
  await shop.completedJob(owner, { hpAfter: 307, build: { fittedParts: ['Downpipe'] }, dueItems }, { carId });
  await open('/', { as: owner });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Downpipe'));

  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.goto(`${shop.url}/app/garage`);
  await expect(named(page, /^Volkswagen Golf GTI/)).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Book Volkswagen Golf GTI')).toBeDisabled();
  await named(page, /^Volkswagen Golf GTI/).click();
  await expect(shown(page, 'Offline')).toBeVisible();
  for (const words of ['+62 hp (+25%) vs stock', 'Downpipe', 'Check after tune', '500 €']) {
    await expect(shown(page, words)).toBeVisible();
  }
  await expect(button(page, 'Book a service')).toBeDisabled();
  await expect(button(page, 'Delete car')).toBeDisabled();
  await button(page, 'Open service book').click();
  await expect(shown(page, /^This device keeps the newest 1 entry/)).toBeVisible();
  await expect(named(page, /Stage 1.*500 €/)).toBeVisible();
});
