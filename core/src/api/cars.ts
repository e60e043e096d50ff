import { z } from 'zod';
import { plateKey, tidyPlate } from '../text';
import type { RouteTable } from './contract';
import { choice, horsepower, odometerKm, optionalText, pageOf, pageQuery, text, wholeNumber } from './fields';
import { mediaSchema } from './media';

export const FUELS = ['petrol', 'diesel', 'hybrid'] as const;
export type Fuel = (typeof FUELS)[number];

export const carSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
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
  vin: z.string().nullable(),
  odometerKm: z.number().nullable(),
  isDefault: z.boolean(),
  photos: z.array(mediaSchema),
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
});
export type NewCar = z.output<typeof newCarSchema>;

export const carRoutes = {
  'GET /cars': { summary: 'The garage', query: pageQuery, response: pageOf(carSchema) },
  'POST /cars': { summary: 'Add a car', body: newCarSchema, response: carSchema },
  'GET /cars/:id': { summary: 'One car', response: carSchema },
  'PATCH /cars/:id': { summary: 'Edit a car', body: newCarSchema.partial(), response: carSchema },
  'DELETE /cars/:id': { summary: 'Delete a car that has no open booking' },
} satisfies RouteTable;
