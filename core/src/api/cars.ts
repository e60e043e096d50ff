import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStates';
import { plateKey, tidyPlate } from '../text';
import type { RouteTable } from './contract';
import { dueItemSchema } from './dueItems';
import {
  choice,
  day,
  flag,
  horsepower,
  odometerKm,
  optionalText,
  pageOf,
  pageQuery,
  text,
  torqueNm,
  uploadUrls,
  wholeNumber,
} from './fields';
import { mediaSchema } from './media';

export const FUELS = ['petrol', 'diesel', 'hybrid'] as const;
export type Fuel = (typeof FUELS)[number];

export const GEARBOXES = ['manual', 'automatic', 'dual_clutch'] as const;
export type Gearbox = (typeof GEARBOXES)[number];

export const MAX_CAR_NOTES = 2000;

export const carSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** Only an active car can be changed or booked. */
  state: z.enum(['active', 'archived', 'sold']),
  /** The nickname, else make and model. */
  name: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  plate: z.string(),
  fuel: z.enum(FUELS),
  stockHp: z.number(),
  currentHp: z.number(),
  /** 0 for a stock car. */
  stage: z.number(),
  nickname: z.string().nullable(),
  engine: z.string().nullable(),
  gearbox: z.enum(GEARBOXES).nullable(),
  colour: z.string().nullable(),
  stockTorqueNm: z.number().nullable(),
  purchaseDate: z.string().nullable(),
  notes: z.string().nullable(),
  vin: z.string().nullable(),
  odometerKm: z.number().nullable(),
  isDefault: z.boolean(),
  photos: z.array(mediaSchema),
  /** The job in progress, else the soonest open booking. */
  nextBooking: z
    .object({
      id: z.string(),
      status: z.enum(BOOKING_STATUSES),
      serviceName: z.string(),
      start: z.string(),
      jobId: z.string().nullable(),
    })
    .nullable(),
  nextDue: dueItemSchema.nullable(),
  createdAt: z.string(),
});
export type Car = z.infer<typeof carSchema>;

const plate = text(16)
  .transform(tidyPlate)
  .refine((value) => plateKey(value).length > 0, 'A plate needs letters or digits');

const vin = optionalText(30)
  .transform((value) => (value ? value.replace(/[\s-]/g, '').toUpperCase() : value))
  .refine(
    (value) => !value || /^[A-HJ-NPR-Z\d]{17}$/.test(value),
    'A VIN has 17 letters and digits, with no I, O or Q',
  )
  .optional();

export const newCarSchema = z.object({
  make: text(40),
  model: text(60),
  year: wholeNumber(1900, 2100),
  plate,
  fuel: choice(FUELS),
  stockHp: horsepower,
  vin,
  odometerKm: odometerKm.nullish(),
  nickname: optionalText(40),
  engine: optionalText(60),
  gearbox: choice(GEARBOXES).nullish(),
  colour: optionalText(40),
  stockTorqueNm: torqueNm.nullish(),
  purchaseDate: day.nullish(),
  notes: optionalText(MAX_CAR_NOTES),
  photoUrls: uploadUrls().optional(),
});
export type NewCar = z.output<typeof newCarSchema>;

export const carRoutes = {
  'GET /cars': {
    summary: 'The garage, or with `archived` the cars that were archived or handed over',
    query: pageQuery.extend({ archived: flag.optional() }),
    response: pageOf(carSchema),
  },
  'POST /cars': { summary: 'Add a car', body: newCarSchema, response: carSchema },
  'GET /cars/:id': { summary: 'One car', response: carSchema },
  'PATCH /cars/:id': { summary: 'Edit a car', body: newCarSchema.partial(), response: carSchema },
  'PATCH /cars/:id/default': { summary: 'Make it the default car', response: carSchema },
  'PATCH /cars/:id/archive': {
    summary: 'Put away a car that has no open booking, and keep its history',
    response: carSchema,
  },
  'PATCH /cars/:id/restore': { summary: 'Bring an archived car back', response: carSchema },
  'DELETE /cars/:id': { summary: 'Delete a car that has no open booking' },
} satisfies RouteTable;
