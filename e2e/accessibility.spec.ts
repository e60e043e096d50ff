import type { Locator, Page } from '@playwright/test';
import axe from 'axe-core';
import { createRequire } from 'node:module';
import { uploadPhoto } from '../server/test/support/media';
import type { Shop } from '../server/test/support/shop';
import { setUpWorkshop } from '../server/test/support/workshop';
import { button, expect, field, startingWith, test } from './support';

// The app's package is CommonJS to Node, so its route table is required rather than imported.
const { isForStaff, pathOf, ROUTE_NAMES }: typeof import('../app/src/navigation/routes') = createRequire(
  import.meta.url,
)('../app/src/navigation/routes.ts');

/** A workshop in which every screen has something to show, and a value for each parameter of a URL. */
async function busyWorkshop(shop: Shop) {
  await setUpWorkshop(shop);
  const customer = await shop.customer({ name: 'Maximiliane Example-Customer' });
  const car = await shop.car(customer, { odometerKm: 64_250 });
  const at = async (days: number) => ({
    carId: car.id,
    slotId: (await shop.slot({ start: shop.inDays(days, '08:10') })).id,
  });
  const done = await shop.completedJob(customer, { workCents: 260_000 }, await at(2));
  await customer.call('POST /reviews', { body: { jobId: done.id, stars: 4, text: 'Pulls hard' } });
  await shop.earnCredits(customer);
  const { jobId } = await shop.startedJob(customer, await at(4));
  await shop.staff.call('POST /staff/jobs/:id/updates', {
    params: { id: jobId },
    body: { text: 'On the dyno', media: [await uploadPhoto(shop.staff)] },
  });
  const booking = await shop.book(customer, { ...(await at(5)), creditsAppliedCents: 1000 });
  await customer.call('POST /cars/:id/due-items', {
    params: { id: car.id },
    body: { title: 'Oil change', dueKm: 64_000 },
  });
  const quote = await customer.call('POST /quotes', {
    body: {
      carId: car.id,
      description: 'A louder exhaust and a map to match',
      photoUrls: [(await uploadPhoto(customer)).url],
    },
  });
  const trackDay = await shop.staff.call('POST /staff/track-days', {
    body: { title: 'Open pit', circuit: 'Monza', date: shop.inDays(20), placesTotal: 12, priceCents: 29_000 },
  });
  await customer.call('PUT /track-days/:id/interest', { params: { id: trackDay.id } });

  const ids: Record<string, string> = {
    carId: car.id,
    bookingId: booking.id,
    jobId,
    quoteId: quote.id,
    trackDayId: trackDay.id,
    customerId: customer.user.id,
  };
  return { customer, ids };
}

/** As the browser's Forward button does. Starting the app afresh for each screen would take minutes. */
function goWithoutLoading(page: Page, path: string) {
  return page.evaluate(async (to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, path);
}

async function settled(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(
    page.getByRole('heading', { name: /^(Not found|Could not load this|Something went wrong)$/ }),
  ).toHaveCount(0);
}

async function seriousFaults(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ class="[^"]*"/g, '')} ${node.failureSummary?.replace(/\s+/g, ' ')}`,
      ),
    );
}

/** Text and controls that stick out of the window, and are not in something that scrolls sideways. */
function cutOff(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          element.checkVisibility({ visibilityProperty: true }) &&
          (left < -1 || right > innerWidth + 1) &&
          !scrollsSideways(element)
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

const enlargeText = (page: Page) => page.addStyleTag({ content: 'html { font-size: 200% }' });

for (const theme of ['dark', 'light'] as const) {
  test(`axe finds no serious fault on any screen, ${theme}`, async ({ page, shop, open }) => {
    test.slow();
    const { customer, ids } = await busyWorkshop(shop);
    const faults: string[] = [];
    const visits = [
      { as: undefined, names: ['Welcome' as const] },
      { as: customer, names: ROUTE_NAMES.filter((name) => name !== 'Welcome' && !isForStaff(name)) },
      { as: shop.staff, names: ROUTE_NAMES.filter(isForStaff) },
    ];
    for (const { as, names } of visits) {
      await open('/more', { as, theme });
      await settled(page);
      for (const name of names) {
        const path = `/app/${pathOf(name)}`.replace(/:(\w+)/g, (_, parameter) => ids[parameter]!);
        await goWithoutLoading(page, path);
        await test.step(name, () => settled(page));
        expect(page.url().replace(/\/app$/, '/app/')).toBe(shop.url + path);
        faults.push(...(await seriousFaults(page)).map((fault) => `${name} ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  });
}

/** Moves the focus to a control with the Tab key alone. */
async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 80; presses += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}`);
}

for (const [setting, width, largeText] of [
  ['at 320 px', 320, false],
  ['at 200% text', 390, true],
] as const) {
  test(`a car is added and booked by keyboard alone, ${setting}`, async ({ page, shop, open }) => {
    const customer = await shop.customer();
    await shop.service();
    await shop.slot();
    await page.setViewportSize({ width, height: 640 });
    await open('/', { as: customer });
    if (largeText) await enlargeText(page);

    async function use(control: Locator, key = 'Enter') {
      await tabTo(page, control);
      await expect(control).toBeInViewport();
      await expect.poll(() => cutOff(page)).toEqual([]);
      await page.keyboard.press(key);
    }
    async function write(control: Locator, text: string) {
      await tabTo(page, control);
      await page.keyboard.type(text);
    }

    await use(page.getByRole('tab', { name: 'Garage' }));
    await use(button(page, 'Add a car'));
    for (const [picker, choice] of [
      ['Make', 'Volkswagen'],
      ['Model', 'Golf'],
    ] as const) {
      await use(startingWith(page, picker));
      await write(page.getByRole('searchbox'), choice);
      if (picker === 'Make') expect(await seriousFaults(page)).toEqual([]);
      await page.keyboard.press('Enter');
    }
    await write(field(page, 'Year'), '2020');
    await write(field(page, 'Plate'), 'AB 123 CD');
    await use(page.getByRole('radio', { name: 'Petrol' }), 'Space');
    await write(field(page, 'Stock power'), '245');
    await use(button(page, 'Save car'));

    await use(page.getByRole('tab', { name: 'Book' }));
    await use(startingWith(page, 'Stage 1'));
    await use(startingWith(page, '09:00'));
    await use(startingWith(page, 'Confirm'));
    await expect
      .poll(async () => (await customer.call('GET /bookings')).items)
      .toMatchObject([{ status: 'requested', carName: 'Volkswagen Golf' }]);
  });
}
