import sharp from 'sharp';
import { testPhoto } from '../server/test/support/media';
import { button, chooseFiles, expect, force, test } from './support';

test('a large photo is shrunk, retried and viewed, and files that are no photos are explained', async ({
  page,
  shop,
  open,
}) => {
  await open('/car-form', { as: await shop.customer() });
  const add = button(page, 'Add photos');
  await chooseFiles(add, [{ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') }]);
  await expect(page.getByText('That file could not be opened')).toBeVisible();

  await force(page, 'POST /uploads', 'network');
  await chooseFiles(add, [
    {
      name: 'car.png',
      mimeType: 'image/png',
      buffer: await testPhoto({ width: 2400, height: 1200, format: 'png' }),
    },
    { name: 'car.heic', mimeType: 'image/heic', buffer: Buffer.from('beyond this browser') },
  ]);
  await expect(page.getByText('The upload failed.')).toBeVisible();
  await expect(page.getByText('This photo cannot be read here')).toBeVisible();
  await button(page, 'Remove Photo 2').click();
  await button(page, 'Retry Photo 1').click();

  await button(page, 'Open Photo 1').click();
  const address = await page.getByRole('dialog').getByRole('img', { name: 'Photo 1' }).getAttribute('src');
  const stored = await (await page.request.get(address!)).body();
  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1024 });
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
