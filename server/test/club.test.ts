import { expect, test } from 'vitest';
import { testShop } from './support';

test('a friend is listed by first name, and is rewarded by their first completed job', async () => {
  const shop = await testShop();
  const referrer = await shop.customer();
  const friend = await shop.customer({ name: 'Test Friend', referralCode: referrer.user.referralCode });
  const friends = async () => (await referrer.call('GET /referrals')).items;
  expect(await friends()).toMatchObject([{ name: 'Test', status: 'pending' }]);
  expect(JSON.stringify(await friends())).not.toContain(friend.user.id);
  expect((await friend.call('GET /referrals')).items).toEqual([]);

  await shop.completedJob(friend);
  await shop.completedJob(friend);
  expect(await friends()).toMatchObject([{ status: 'rewarded' }]);
  expect(await referrer.call('GET /wallet')).toMatchObject({
    balanceCents: 3000,
    items: [{ type: 'referral_earn', amountCents: 3000 }],
  });
});

test('a friend who deletes their account loses their name in the list', async () => {
  const shop = await testShop();
  const referrer = await shop.customer();
  const friend = await shop.customer({ referralCode: referrer.user.referralCode });
  await friend.call('DELETE /me');
  expect((await referrer.call('GET /referrals')).items).toMatchObject([{ name: null }]);
});
