import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, phone, press, startShop } from './support';

test("an entry is saved, and the book's PDF goes to the share sheet", async () => {
  const shop = await startShop();
  const owner = await shop.customer();
  const car = await shop.car(owner, { plate: 'AB 123 CD' });
  await openApp(`/cars/${car.id}/service-book`, { as: owner });
  await press('Add entry');
  await fill('What was done', 'Brake fluid');
  await press('Save');
  await screen.findByText('Brake fluid');

  await press('Share');
  await press('Share PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0]!.name).toContain('Service-book-AB-123-CD.pdf');
  expect(String.fromCharCode(...phone.shared[0]!.content.slice(0, 4))).toBe('%PDF');
});
