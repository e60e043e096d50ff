import type { Locator } from '@playwright/test';
import { testPhoto } from '../../server/test/support/media';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses a button that opens the file chooser, and chooses these files. */
export async function chooseFiles(button: Locator, files: ChosenFile[]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

export async function choosePhotos(button: Locator, count = 1) {
  const buffer = await testPhoto();
  const files = Array.from({ length: count }, (_, index) => ({
    name: `car-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await chooseFiles(button, files);
}
