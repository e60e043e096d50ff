import { render, screen, waitFor } from '@testing-library/react-native';
import type { Media } from '@tuning/core/api/media';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { join } from 'node:path';
import { useState } from 'react';
import { Linking } from 'react-native';
import { findButton, force, phone, press, requestsTo, startShop } from './support';
import { resizeImage } from './support/expoMocks';
import { AttachmentsField, type AttachmentsFieldProps } from '../src/components/media/AttachmentsField';
import { setOnline } from '../src/store/connection';
import { startSession } from '../src/store/session';

const photo = {
  type: 'image',
  uri: join(__dirname, '../assets/icon.png'),
  width: 3024,
  height: 4032,
} as const;

function Form(props: Partial<AttachmentsFieldProps>) {
  const [value, onChange] = useState<Media[]>([]);
  return <AttachmentsField label="Photos" value={value} onChange={onChange} {...props} />;
}

async function showField(props: Partial<AttachmentsFieldProps> = {}) {
  const shop = await startShop();
  await startSession(await shop.customer());
  render(<Form {...props} />);
}

test('photos are shrunk and sent without a time-out, and only the one that failed is sent again', async () => {
  const onPendingChange = jest.fn();
  await showField({ onPendingChange });
  phone.picked = [photo, photo];
  force('POST /uploads', 'network');
  await press('Add photos');
  await screen.findByText('The upload failed.');
  await findButton('Open Photo 1');
  expect(onPendingChange).toHaveBeenLastCalledWith(true);

  await press('Retry Photo 2');
  await press('Open Photo 2');
  await screen.findByText('2 of 2');
  expect(onPendingChange).toHaveBeenLastCalledWith(false);
  expect(resizeImage).toHaveBeenCalledWith({ height: 2048 });
  expect(requestsTo('POST /uploads').map(({ timeout }) => timeout)).toEqual([0, 0, 0]);
});

test('no more than the maximum is taken, and removing one makes room', async () => {
  await showField({ max: 2 });
  phone.picked = [photo, photo, photo];
  await press('Add photos');
  await screen.findByText(/At most 2 can be attached/);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 2 }));
  await findButton('Open Photo 2');
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  await press('Remove Photo 1');
  await findButton('Add photos');
});

test('a video past either limit is refused before it is sent', async () => {
  await showField({ videos: true });
  phone.picked = [
    { ...photo, type: 'video', duration: 61_000 },
    { ...photo, type: 'video', duration: 60_000, fileSize: 101 * 2 ** 20 },
  ];
  await press('Add photos or videos');
  await screen.findByText('A video can last at most 60 seconds.');
  await screen.findByText('A video can be at most 100 MB.');
  expect(screen.queryByText('Retry')).toBeNull();
  expect(requestsTo('POST /uploads')).toEqual([]);
});

test('a refused camera is explained with a link to settings, and offline nothing can be added', async () => {
  await showField();
  phone.cameraAllowed = false;
  await press('Take photo');
  await screen.findByText(/may not use the camera/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  setOnline(false);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled());
  expect(screen.getByText(/Reconnect to add photos/)).toBeOnTheScreen();
});
