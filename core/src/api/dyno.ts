import { z } from 'zod';
import { DYNO_POWER_UNITS, TORQUE_UNITS } from '../dyno';
import type { RouteTable } from './contract';
import { choice } from './fields';

const runSchema = z.object({
  /** By rising rpm, to a tenth of an hp and of a Nm. */
  points: z.array(z.object({ rpm: z.number(), hp: z.number(), torqueNm: z.number() })),
  peakHp: z.number(),
  peakHpRpm: z.number(),
  peakTorqueNm: z.number(),
  peakTorqueRpm: z.number(),
});
export type DynoRun = z.infer<typeof runSchema>;

const dynoSchema = z.object({ before: runSchema.nullable(), after: runSchema.nullable() });
export type Dyno = z.infer<typeof dynoSchema>;

/** For a file that does not name its units. */
const unitsSchema = z.object({
  powerUnit: choice(DYNO_POWER_UNITS).optional(),
  torqueUnit: choice(TORQUE_UNITS).optional(),
});
export type DynoUnits = z.infer<typeof unitsSchema>;

export const dynoRoutes = {
  'GET /jobs/:id/dyno': { summary: "A job's dyno runs", response: dynoSchema },
  'PUT /staff/jobs/:id/dyno/:run': {
    summary: "Attach or replace a job's `before` or `after` run, from a CSV file",
    query: unitsSchema,
    multipart: true,
    response: runSchema,
  },
  'DELETE /staff/jobs/:id/dyno/:run': { summary: "Remove a job's `before` or `after` run" },
} satisfies RouteTable;
