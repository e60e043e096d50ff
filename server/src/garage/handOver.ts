import { HAND_OVER_CODE_LENGTH, HAND_OVER_HOURS } from '@tuning/core/api/garage';
import { HOUR_MS } from '@tuning/core/timeLimits';
import { countAttempt, type Limit, refuseOverLimit } from '../auth/attempts';
import { type Context, type UserContext, writeWith } from '../context';
import type { CarRow } from '../database/tables/garage';
import type { Api } from '../http/api';
import { invalid } from '../http/errors';
import { notifyAndMail } from '../notices/notify';
import { randomCode } from '../secrets';
import { getActiveCar, getCar, ownersNameFor, refuseOpenBooking } from './cars';
import { putAway, withdrawHandOver } from './carStates';
import { copyCar } from './copyCar';
import { showCar } from './showCars';

const WRONG_CODES: Limit = {
  name: 'hand-over',
  max: 5,
  windowMs: HOUR_MS,
  complaint: 'Too many wrong codes',
};

const hashOf = ({ keyedHash }: Context, code: string): string => keyedHash('hand-over code', code);

function findOfferedCar(context: Context, code: string): Promise<CarRow | undefined> {
  return context.db
    .selectFrom('handOvers')
    .innerJoin('cars', 'cars.id', 'handOvers.carId')
    .selectAll('cars')
    .where('codeHash', '=', hashOf(context, code))
    .where('expiresAt', '>', context.now)
    .executeTakeFirst();
}

async function offerCar(context: Context, car: CarRow): Promise<{ code: string; expiresAt: string }> {
  await refuseOpenBooking(context, car.id);
  await withdrawHandOver(context, car.id);
  const code = randomCode(HAND_OVER_CODE_LENGTH);
  const expiresAt = context.now + HAND_OVER_HOURS * HOUR_MS;
  await context.db
    .insertInto('handOvers')
    .values({ carId: car.id, codeHash: hashOf(context, code), expiresAt })
    .execute();
  return { code, expiresAt: context.zone.iso(expiresAt) };
}

async function takeOver(context: UserContext, car: CarRow): Promise<CarRow> {
  const buyerId = context.user.id;
  if (car.ownerId === buyerId)
    throw invalid('code', 'This code is for your own car. The buyer enters it in their account');
  await putAway(context, car, 'sold');
  await notifyAndMail(context, car.ownerId, {
    kind: 'garage',
    title: `${ownersNameFor(car)} was handed over`,
    body: 'The buyer used your code. Your own records of the car stay in your archive.',
    link: `/cars/${car.id}`,
  });
  return getCar(context, await copyCar(context, car.id, buyerId), buyerId);
}

export function handOverRoutes(api: Api): void {
  api.handle('GET /cars/:id/hand-over', async (context, { params }) => {
    const { db, zone, now, user } = context;
    const car = await getCar(context, params.id, user.id);
    const live = await db
      .selectFrom('handOvers')
      .select('expiresAt')
      .where('carId', '=', car.id)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    return { expiresAt: zone.isoOrNull(live?.expiresAt ?? null) };
  });

  // An idempotency key would store the answer, and so the code. Sent again, this only replaces the code.
  api.handle('POST /cars/:id/hand-over', ({ user }, { params }) =>
    writeWith(api.services, async (context) =>
      offerCar(context, await getActiveCar(context, params.id, user.id)),
    ),
  );

  api.write('DELETE /cars/:id/hand-over', async (context, { params }) =>
    withdrawHandOver(context, (await getCar(context, params.id, context.user.id)).id),
  );

  api.handle('POST /hand-overs', async ({ user }, { body: { code }, write }) => {
    // A refusal undoes its write, so a wrong code is counted in a write of its own, before the claim.
    await writeWith(api.services, async (context) => {
      await refuseOverLimit(context, WRONG_CODES, user.id);
      if (!(await findOfferedCar(context, code))) await countAttempt(context, WRONG_CODES, user.id);
    });
    return write(async (context) => {
      const car = await findOfferedCar(context, code);
      if (!car) throw invalid('code', 'This code is wrong, used or expired. Ask the seller for a new one');
      return showCar(context, await takeOver(context, car));
    });
  });
}
