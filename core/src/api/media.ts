import { z } from 'zod';
import type { RouteTable } from './contract';

export const mediaSchema = z.object({
  /** Stays the same while the signed addresses change, so it can key a cache. */
  id: z.string(),
  kind: z.enum(['photo', 'video']),
  url: z.string(),
  thumbUrl: z.string(),
});
export type Media = z.infer<typeof mediaSchema>;

export const mediaRoutes = {
  'POST /uploads': { summary: 'Store one photo or video', multipart: true, response: mediaSchema },
  'GET /uploads/:id': {
    summary: "The caller's own upload, with freshly signed addresses",
    response: mediaSchema,
  },
  'GET /media/:name': {
    summary: 'A stored file, at its signed address',
    access: 'public',
    query: z.object({ expires: z.string().optional(), signature: z.string().optional() }),
    file: 'application/octet-stream',
  },
} satisfies RouteTable;
