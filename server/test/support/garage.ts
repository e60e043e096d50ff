import type { RouteBody } from '@tuning/core/api/routes';
import { testShop } from '.';

export async function ownerWithCar(details: Partial<RouteBody<'POST /cars'>> = {}) {
  const shop = await testShop();
  const owner = await shop.customer();
  const car = await shop.car(owner, details);
  const params = { id: car.id };
  return { shop, owner, car, params, profile: () => owner.call('GET /cars/:id/profile', { params }) };
}
