import type { RouteBody } from '@tuning/core/api/routes';
import { addDays } from '@tuning/core/days';
import { STAFF_EMAIL, startTestServer, type TestServer, type TestServerOptions } from './testServer';

type Some<K extends Parameters<TestServer['nobody']['call']>[0]> = Partial<RouteBody<K>>;

/** Signs up by email code, or signs in again. */
export async function signUp(server: TestServer, email: string, profile: Some<'POST /auth/register'> = {}) {
  await server.nobody.call('POST /auth/email/request', { body: { email } });
  const session = await server.nobody.call('POST /auth/email/verify', {
    body: { email, code: server.lastCode(email) },
  });
  const client = server.clientFor(session.token);
  const { user } = session.user.registered
    ? session
    : await client.call('POST /auth/register', { body: { name: 'Test Customer', ...profile } });
  return { ...client, token: session.token, user, me: () => client.call('GET /me') };
}

export type Account = Awaited<ReturnType<typeof signUp>>;

/** A server with one staff member, and short ways to set a scene through the real routes. */
export async function openShop(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const staff = await signUp(server, STAFF_EMAIL, { name: 'Test Mechanic' });
  let count = 0;

  /** The instant of a wall-clock time, some days from the workshop's today. */
  function inDays(days: number, time = '09:00') {
    const { zone } = server.services;
    return zone.iso(zone.at(addDays(zone.dayOf(server.clock.now()), days), time));
  }

  const customer = ({ email, ...profile }: Some<'POST /auth/register'> & { email?: string } = {}) =>
    signUp(server, email ?? `customer${(count += 1)}@example.com`, profile);

  const car = (owner: Account, details: Some<'POST /cars'> = {}) =>
    owner.call('POST /cars', {
      body: {
        make: 'Volkswagen',
        model: 'Golf GTI',
        year: 2020,
        plate: `AB ${100 + (count += 1)} CD`,
        fuel: 'petrol',
        stockHp: 245,
        ...details,
      },
    });

  const service = (details: Some<'POST /staff/price-items'> = {}) =>
    staff.call('POST /staff/price-items', {
      body: {
        name: 'Stage 1',
        category: 'stage1',
        priceFromCents: 50_000,
        durationHours: 4,
        bookable: true,
        active: true,
        ...details,
      },
    });

  const slot = (details: Some<'POST /staff/slots'> = {}) =>
    staff.call('POST /staff/slots', {
      body: { start: inDays(3), durationHours: 1, capacity: 2, ...details },
    });

  /** Makes whichever of car, service and slot is not given. */
  const book = async (owner: Account, wanted: Some<'POST /bookings'> = {}) =>
    owner.call('POST /bookings', {
      body: {
        ...wanted,
        carId: wanted.carId ?? (await car(owner)).id,
        priceItemId: wanted.priceItemId ?? (await service()).id,
        slotId: wanted.slotId ?? (await slot()).id,
      },
    });

  async function startedJob(owner: Account, wanted?: Some<'POST /bookings'>) {
    const params = { id: (await book(owner, wanted)).id };
    await staff.call('PATCH /staff/bookings/:id/confirm', { params });
    const booking = await staff.call('PATCH /staff/bookings/:id/start', { params });
    return { ...booking, jobId: booking.jobId! };
  }

  async function completedJob(
    owner: Account,
    result: Some<'PATCH /staff/jobs/:id/complete'> = {},
    wanted?: Some<'POST /bookings'>,
  ) {
    const { jobId } = await startedJob(owner, wanted);
    return staff.call('PATCH /staff/jobs/:id/complete', {
      params: { id: jobId },
      body: { workCents: 50_000, hpAfter: 300, ...result },
    });
  }

  /** Earns 30 € of credits the only way there is: a friend's first job. */
  async function earnCredits(referrer: Account) {
    await completedJob(await customer({ referralCode: referrer.user.referralCode }));
  }

  return {
    ...server,
    staff,
    inDays,
    customer,
    car,
    service,
    slot,
    book,
    startedJob,
    completedJob,
    earnCredits,
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
