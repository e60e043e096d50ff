import { z } from 'zod';
import { boardRoutes } from './board';
import { closureRoutes } from './closures';
import type { RouteTable } from './contract';
import { customerRoutes } from './customers';
import { email, pageOf, pageQuery } from './fields';
import { workshopSettingsRoutes } from './workshopSettings';

const teamMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  /** False until they have signed up. */
  registered: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const newTeamMemberSchema = z.object({ email });

const overviewSchema = z.object({
  setUp: z.boolean(),
  /** The server's clock. */
  now: z.string(),
  requested: z.number(),
  confirmed: z.number(),
  in_progress: z.number(),
  pendingQuotes: z.number(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const staffRoutes = {
  ...workshopSettingsRoutes,
  ...closureRoutes,
  ...boardRoutes,
  ...customerRoutes,
  'GET /staff/overview': {
    summary: 'How many bookings are open and quotes unanswered',
    response: overviewSchema,
  },
  'GET /staff/team': { summary: 'The staff', query: pageQuery, response: pageOf(teamMemberSchema) },
  'POST /staff/team': {
    summary: 'Make an address staff, whether or not it has an account yet',
    body: newTeamMemberSchema,
    response: teamMemberSchema,
  },
  'DELETE /staff/team/:id': { summary: 'Take staff rights away. The last member keeps them' },
} satisfies RouteTable;
