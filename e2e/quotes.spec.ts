import { uploadPhoto } from '../server/test/support/media';
import type { Shop } from '../server/test/support/shop';
import { button, choosePhotos, expect, field, force, named, shown, test } from './support';

const description = 'A downpipe and a map to suit it';

async function pendingQuote(shop: Shop) {
  const customer = await shop.customer();
  await shop.car(customer);
  const car = await shop.car(customer, { make: 'BMW', model: 'M140i' });
  await shop.service();
  const service = await shop.service({ name: 'Stage 2', category: 'stage2' });
  const photoUrls = [(await uploadPhoto(customer)).url];
  const quote = await customer.call('POST /quotes', { body: { carId: car.id, description, photoUrls } });
  return { customer, car, service, quote };
}

test('acceptance 8: a 10-character description is refused, and a valid one with 2 photos is pending', async ({
  page,
  owner,
  open,
}) => {
  await open('/quotes', { as: owner });
  await expect(page.getByText('No quotes yet')).toBeVisible();
  await button(page, 'New quote').click();
  await field(page, 'Describe the work').fill('More power');
  await button(page, 'Ask for a quote').click();
  await expect(page.getByText('Write at least 20 characters')).toBeVisible();
  await expect(page.getByText('Add at least one photo')).toBeVisible();

  await field(page, 'Describe the work').fill(description);
  await choosePhotos(button(page, 'Add photos'), 2);
  await button(page, 'Ask for a quote').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  expect((await owner.call('GET /quotes')).items).toMatchObject([
    { status: 'pending', description, photos: [{}, {}] },
  ]);
});

test('a photo that failed to upload holds the quote back, and is retried alone', async ({
  page,
  shop,
  owner,
  open,
}) => {
  await open('/new-quote', { as: owner });
  await field(page, 'Describe the work').fill(description);
  await force(page, 'POST /uploads', 500);
  await choosePhotos(button(page, 'Add photos'), 2);
  await expect(page.getByText('The upload failed.')).toBeVisible();
  await expect(button(page, 'Open Photo 1')).toBeVisible();
  await expect(button(page, 'Ask for a quote')).toBeDisabled();

  await button(page, 'Retry Photo 2').click();
  await button(page, 'Ask for a quote').click();
  await expect(page.getByRole('heading', { name: 'Request' })).toBeVisible();
  expect((await owner.call('GET /quotes')).items[0]?.photos).toHaveLength(2);
  expect(await shop.db.selectFrom('uploads').select('id').execute()).toHaveLength(2);
});

test('acceptance 9: staff reply 900 € and 6 h, and "Book this" prefills the service and the car', async ({
  page,
  shop,
  open,
}) => {
  const { customer, car, service, quote } = await pendingQuote(shop);
  await shop.slot();
  await open('/staff/quotes', { as: shop.staff });
  await named(page, /BMW M140i.*Waiting 1 min/).click();
  await named(page, /^Service/).click();
  await named(page, /^Stage 2/).click();
  await field(page, 'Price').fill('900');
  await field(page, 'Hours').fill('6');
  await button(page, 'Send reply').click();
  await expect(page.getByText('No quotes are waiting')).toBeVisible();

  await open(`/quotes/${quote.id}`, { as: customer });
  await expect(page.getByText('900 €', { exact: true })).toBeVisible();
  await expect(page.getByText('6 h', { exact: true })).toBeVisible();
  await button(page, 'Book this').click();
  await expect(named(page, /Stage 2/)).toBeVisible();
  await expect(named(page, /BMW M140i/)).toBeVisible();
  await named(page, /^Soonest/).click();
  await named(page, /^Confirm/).click();
  await expect
    .poll(async () => (await customer.call('GET /bookings')).items)
    .toMatchObject([
      { carId: car.id, priceItemId: service.id, quoteId: quote.id, price: { workCents: 90_000 } },
    ]);
});

test('declining asks first, and then the quote cannot be booked', async ({ page, shop, open }) => {
  const { customer, service, quote } = await pendingQuote(shop);
  const body = { priceCents: 90_000, durationHours: 6, priceItemId: service.id };
  await shop.staff.call('PATCH /staff/quotes/:id/reply', { params: { id: quote.id }, body });
  await open(`/quotes/${quote.id}`, { as: customer });
  await button(page, 'Decline').click();
  await button(page, 'Decline quote').click();
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await expect(button(page, 'Book this')).toBeHidden();
});
