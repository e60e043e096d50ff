import { HOUR_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { found, notFound } from '../http/errors';
import { isSigned, toMedia } from './addresses';
import { mediaDir } from './files';
import { removeStaleScratch, removeUnusedUploads } from './tidy';
import { storeUpload } from './upload';

export const media: Area = {
  routes(api) {
    api.handle('POST /uploads', storeUpload);
    api.handle('GET /uploads/:id', async (context, { params }) => {
      const upload = await context.db
        .selectFrom('uploads')
        .select(['id', 'kind', 'extension'])
        .where('id', '=', params.id)
        .where('ownerId', '=', context.user.id)
        .executeTakeFirst();
      return toMedia(context, found(upload, 'Upload'));
    });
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
