import { addDays } from '@tuning/core/days';
import { button, chooseFiles, choosePhotos, expect, field, named, test } from './support';

const csv = (content: string) => [{ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }];

function history(count: number) {
  const lines = Array.from(
    { length: count },
    (_, index) =>
      `${addDays('2025-12-31', -index * 3)},${index % 2 ? 'Tyres' : 'Oil'} ${index},45.50,${90_000 - index * 20}`,
  );
  return ['Date,Title,Cost,Odometer', ...lines].join('\n');
}

test('an owner adds an entry with a receipt, edits it and deletes it', async ({ page, shop, open }) => {
  const owner = await shop.customer();
  await open(`/cars/${(await shop.car(owner)).id}/service-book`, { as: owner });
  await expect(page.getByText('No entries yet')).toBeVisible();
  await button(page, 'Add entry').click();
  await field(page, 'What was done').fill('Brake fluid');
  await page.getByRole('textbox', { name: /^Cost/ }).fill('572,69');
  await choosePhotos(button(page, 'Add photos'));
  await expect(button(page, 'Open Photo 1')).toBeVisible();
  await button(page, 'Save').click();

  await named(page, /Brake fluid.*572\.69 €.*Owner/).click();
  await expect(button(page, 'Open Photo 1')).toBeVisible();
  await button(page, 'Edit entry').click();
  await field(page, 'What was done').fill('Clutch fluid');
  await button(page, 'Save').click();
  await named(page, /Clutch fluid/).click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this entry?' })
    .last()
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('a long book is searched, filtered, shared and read offline', async ({ page, shop, open }) => {
  const owner = await shop.customer();
  const { id } = await shop.car(owner);
  await shop.completedJob(owner, {}, { carId: id });
  await owner.call('POST /cars/:id/service-book/import', { params: { id }, files: { file: history(2000) } });
  await open(`/cars/${id}/service-book`, { as: owner });
  await expect(page.getByText('2,001', { exact: true })).toBeVisible();

  await page.getByRole('searchbox').fill('tyres 1999');
  await expect(page.getByText('Found: 1 entry · 45.50 €')).toBeVisible();
  await button(page, 'Clear search').click();
  await page.getByRole('tab', { name: 'Workshop' }).click();
  await expect(page.getByText('Found: 1 entry · 500 €')).toBeVisible();
  await page.getByRole('tab', { name: 'All' }).click();

  for (const [label, name] of [
    ['Export CSV', /\.csv$/],
    ['Share PDF', /\.pdf$/],
  ] as const) {
    await button(page, 'Share').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
    expect(download.suggestedFilename()).toMatch(name);
  }

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('tyres 401');
  await expect(named(page, /Tyres 401/)).toBeVisible();
  await expect(page.getByText('This device keeps the newest 520 entries')).toBeVisible();
});

test('an import asks about day and month, names a bad row and saves after its preview', async ({
  page,
  shop,
  open,
}) => {
  const owner = await shop.customer();
  await open(`/cars/${(await shop.car(owner)).id}/import`, { as: owner });
  await chooseFiles(
    button(page, 'Choose file'),
    csv('Date,Description,Cost\n03/04/2024,Oil,39\n05/06/2024,Wipers,$12'),
  );
  await named(page, /Day first/).click();
  await expect(page.getByText('Row 3')).toBeVisible();
  await expect(page.getByText(/not in euros/)).toBeVisible();
  await button(page, 'Import 1 entry').click();
  await expect(named(page, /Oil.*3 Apr 2024/)).toBeVisible();
});

test('staff attach dyno runs, and the chart gives the gain at a touched rpm', async ({
  page,
  shop,
  open,
}) => {
  const job = await shop.completedJob(await shop.customer());
  await open(`/staff/jobs/${job.id}/dyno`, { as: shop.staff });
  await chooseFiles(button(page, 'Attach the before run'), csv('RPM,Power\n2000,90\n4000,200\n6000,245'));
  await page.getByRole('radio', { name: 'hp' }).click();
  await button(page, 'Use these units').click();
  await chooseFiles(
    button(page, 'Attach the after run'),
    csv('RPM,Power (hp)\n2000,100\n4000,270\n6000,300'),
  );
  await expect(page.getByText('Before 245 hp · After 300 hp')).toBeVisible();
  await page.getByRole('img', { name: /Power by engine speed/ }).click();
  await expect(page.getByText('At 4,000 rpm', { exact: true })).toBeVisible();
  await expect(page.getByText('+70 hp')).toBeVisible();
});
