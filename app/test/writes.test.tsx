import { QueryObserver } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@tuning/core/timeLimits';
import { force, openApp, startShop } from './support';
// After the support, which gives the HTTP client its faults.
import { queryClient, refreshQueries } from '../src/api/queryClient';
import { sendOnce } from '../src/api/writes';

test('an unanswered write is the same one after a restart, but not later or once it was undone', async () => {
  const shop = await startShop();
  const owner = await shop.customer();
  const params = { id: (await shop.car(owner)).id };
  const launch = async (as?: typeof owner) => {
    await openApp('/garage', { as });
    await screen.findAllByText(/Golf GTI/);
  };
  const entries = async () => (await owner.call('GET /cars/:id/service-book', { params })).items;
  const add = (title: string, openedAt = Date.now()) =>
    sendOnce('POST /cars/:id/service-book', { params, body: { date: '2026-01-05', title } }, openedAt);
  const addUnanswered = (title: string) => {
    force('POST /cars/:id/service-book', 'lost-answer');
    return expect(add(title)).rejects.toMatchObject({ kind: 'network' });
  };
  await launch(owner);

  await addUnanswered('Oil');
  const removed = { params: { ...params, entryId: (await entries())[0]!.id } };
  await sendOnce('DELETE /cars/:id/service-book/:entryId', removed, Date.now());
  await add('Oil');
  expect(await entries()).toHaveLength(1);

  await addUnanswered('Tyres');
  await launch();
  await add('Tyres');
  expect(await entries()).toHaveLength(2);

  await addUnanswered('Wash');
  await add('Wash', Date.now() + HOUR_MS);
  expect(await entries()).toHaveLength(4);
});

test('a list whose first answer was on its way during a write is loaded again', async () => {
  const answers = ['before the write', 'after the write'];
  const list = new QueryObserver(queryClient, { queryKey: ['list'], queryFn: async () => answers.shift() });
  const close = list.subscribe(() => undefined);
  refreshQueries();
  await waitFor(() => expect(list.getCurrentResult().data).toBe('after the write'));
  close();
});

test('a list that left the screen while it was loading during a write does not count as fresh', async () => {
  queryClient.setQueryData(['list'], 'stored');
  const loading = queryClient.fetchQuery({ queryKey: ['list'], queryFn: async () => 'old', staleTime: 0 });
  refreshQueries();
  await loading;
  await waitFor(() => expect(queryClient.getQueryState(['list'])?.isInvalidated).toBe(true));
});
