import { HOUR_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { notFound } from '../http/errors';
import { isSigned } from './addresses';
import { mediaDir } from './files';
import { removeStaleScratch, removeUnusedUploads } from './tidy';
import { storeUpload } from './upload';

export const media: Area = {
  routes(api) {
    api.handle('POST /uploads', storeUpload);
    api.handle(
      'GET /media/:name',
      (context, { params: { name }, query, reply }) => {
        if (!isSigned(context, name, query)) throw notFound('File');
        reply.header('cache-control', 'private, max-age=86400');
        return reply.sendFile(name, mediaDir(context.config), { cacheControl: false });
      },
      // One garage asks for fifty thumbnails at once, and a signature already limits who can.
      { config: { rateLimit: false } },
    );
  },
  tasks: [
    { name: 'remove unused uploads', everyMs: 6 * HOUR_MS, run: removeUnusedUploads },
    { name: 'remove stale scratch folders', everyMs: 6 * HOUR_MS, run: removeStaleScratch },
  ],
};
