import { z } from 'zod';
import { TIERS } from '../tiers';
import { personName } from './accounts';
import { newCarSchema } from './cars';
import type { RouteTable } from './contract';
import { email, pageOf, pageQuery, phone, text } from './fields';

/** What the workshop sees of a car. */
const customerCarSchema = z.object({
  id: z.string(),
  name: z.string(),
  year: z.number(),
  plate: z.string(),
  currentHp: z.number(),
});
export type CustomerCar = z.infer<typeof customerCarSchema>;

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** False for a caller who has not signed up. */
  registered: z.boolean(),
  tier: z.enum(TIERS),
  lifetimeSpendCents: z.number(),
  walletCents: z.number(),
  cars: z.array(customerCarSchema),
});
export type Customer = z.infer<typeof customerSchema>;

export const callerSchema = z.object({ name: personName, phone, email: email.nullish() });
export type Caller = z.output<typeof callerSchema>;

export const callerCarSchema = newCarSchema.pick({
  make: true,
  model: true,
  year: true,
  plate: true,
  fuel: true,
  stockHp: true,
});

export const customerRoutes = {
  'GET /staff/customers': {
    summary: 'Search customers by plate, name, phone or email',
    query: pageQuery.extend({ q: text(80, 2) }),
    response: pageOf(customerSchema),
  },
  'POST /staff/customers': {
    summary: 'Add a caller. What is booked for them is theirs when they sign in with this email',
    body: callerSchema,
    response: customerSchema,
  },
  'GET /staff/customers/:id': { summary: 'One customer, with their cars', response: customerSchema },
  'PATCH /staff/customers/:id': {
    summary: "Correct a caller's details, until they sign in",
    body: callerSchema.partial(),
    response: customerSchema,
  },
  'POST /staff/customers/:id/cars': {
    summary: "Add a car to a customer's garage",
    body: callerCarSchema,
    response: customerCarSchema,
  },
} satisfies RouteTable;
