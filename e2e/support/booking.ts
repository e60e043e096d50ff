import type { Locator, Page } from '@playwright/test';
import type { Account, Shop } from '../../server/test/support/shop';
import { button, expect, shown } from '.';

/** A Monday. The scene's slots are on the Thursday after it. */
export const MONDAY = { shopOptions: { now: '2027-03-01T10:00:00+01:00' } };

/** A customer with a Golf, Stage 1 at 500 €, and one place at 09:00 and two at 15:00 on Thursday 4 March. */
export async function bookingScene(shop: Shop) {
  const customer = await shop.customer();
  return {
    customer,
    car: await shop.car(customer),
    service: await shop.service({ requirements: '98 octane fuel' }),
    morning: await shop.slot({ start: shop.inDays(3, '09:00'), capacity: 1 }),
    afternoon: await shop.slot({ start: shop.inDays(3, '15:00') }),
  };
}

/** A label with its amount, as one line of a price. */
export const priceLine = (page: Page, label: string) => shown(page, label).locator('..');

export const upcoming = async (customer: Account) =>
  (await customer.call('GET /bookings', { query: { when: 'upcoming' } })).items;

export async function expectRequested(page: Page) {
  await expect(shown(page, /^Your place is held/)).toBeVisible();
}

export async function confirmBooking(page: Page) {
  await button(page, 'Confirm booking').click();
  await expectRequested(page);
}

/** Taps each control, and gives the number of clicks that the page itself saw until the booking showed. */
export async function tapsToBook(page: Page, controls: Locator[]) {
  const seen = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    document.addEventListener('click', () => (counter.taps += 1), true);
    return counter;
  });
  for (const control of controls) await control.click();
  await expectRequested(page);
  return seen.evaluate(({ taps }) => taps);
}
