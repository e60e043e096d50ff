import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { join } from 'node:path';
import { fill, findButton, openApp, phone, press, setConnected, startShop } from './support';

/** The stand-in player, given a way to change its status. */
function watchPlayer() {
  const listeners = new Set<(event: { status: string }) => void>();
  const player = {
    status: 'loading',
    play: jest.fn(),
    addListener: (_name: string, listener: (event: { status: string }) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const opened = jest.spyOn(jest.requireMock('expo-video'), 'useVideoPlayer').mockReturnValue(player);
  return {
    player,
    opened,
    become: (status: string) => act(() => listeners.forEach((tell) => tell({ status }))),
  };
}

test('a posted video loads only when pressed, starts once, and says so when it cannot be played', async () => {
  const shop = await startShop();
  const { jobId } = await shop.startedJob(await shop.customer());
  const { player, opened, become } = watchPlayer();
  phone.picked = [
    { type: 'video', uri: join(__dirname, '../../server/test/fixtures/located.mov'), duration: 1000 },
  ];
  await openApp(`/staff/jobs/${jobId}/update`, { as: shop.staff });
  await fill('Update', 'First pull');
  await press('Add photos or videos');
  await findButton('Remove Video 1');
  await press('Send to customer');

  await findButton('Play video');
  expect(opened).not.toHaveBeenCalled();
  await press('Play video');
  expect(opened).toHaveBeenCalledWith(expect.stringMatching(/^http.*\.mp4\?.*signature=/));
  for (const status of ['readyToPlay', 'loading', 'readyToPlay']) await become(status);
  expect(player.play).toHaveBeenCalledTimes(1);
  await become('error');
  await screen.findByText(/This video could not be played/);
});

test('staff complete a job, and its customer sees the bill and reviews it once online', async () => {
  const shop = await startShop();
  const customer = await shop.customer();
  const { jobId } = await shop.startedJob(customer);
  await openApp(`/staff/jobs/${jobId}/complete`, { as: shop.staff });
  await fill('Work price', '572,69');
  await fill('Power after', '228 kW');
  await press('Confirm and complete');
  await findButton('Correct job');

  await openApp(`/jobs/${jobId}`, { as: customer });
  await screen.findByText('306 hp');
  expect(screen.getAllByText('572.69 €')).toHaveLength(2);
  await act(async () => setConnected(false));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Leave a review' })).toBeDisabled());
  await act(async () => setConnected(true));
  await press('Leave a review');
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  await press('Submit review');
  await screen.findByRole('img', { name: '4 stars' });
  expect(screen.queryByRole('button', { name: 'Leave a review' })).toBeNull();
});
