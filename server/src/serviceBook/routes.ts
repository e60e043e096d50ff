import { plateKey } from '@tuning/core/text';
import type { FastifyReply } from 'fastify';
import type { Area } from '../area';
import { receiveCsv } from '../csv/receive';
import type { CarRow } from '../database/tables/garage';
import { getActiveCar, getCar } from '../garage/cars';
import type { Api } from '../http/api';
import { sha256 } from '../secrets';
import { addEntry, deleteEntry, editEntry, getEntry, showEntry } from './editEntries';
import { importEntries, previewImport } from './importEntries';
import { readBookPage, readWholeBook } from './readBook';

function entryRoutes(api: Api): void {
  api.handle('GET /cars/:id/service-book', async (context, { params, query }) => {
    const car = await getCar(context, params.id, context.user.id);
    return readBookPage(context, car.id, query);
  });

  api.handle('GET /cars/:id/service-book/:entryId', async (context, { params }) => {
    const car = await getCar(context, params.id, context.user.id);
    return showEntry(context, await getEntry(context, car, params.entryId));
  });

  api.write('POST /cars/:id/service-book', async (context, { params, body }) =>
    addEntry(context, await getActiveCar(context, params.id, context.user.id), body),
  );

  api.write('PATCH /cars/:id/service-book/:entryId', async (context, { params, body }) =>
    editEntry(context, await getActiveCar(context, params.id, context.user.id), params.entryId, body),
  );

  api.write('DELETE /cars/:id/service-book/:entryId', async (context, { params }) =>
    deleteEntry(context, await getActiveCar(context, params.id, context.user.id), params.entryId),
  );
}

function asDownload(reply: FastifyReply, car: CarRow, extension: string, type: string): FastifyReply {
  const name = `service-book-${plateKey(car.plate).replace(/[^A-Z\d]/g, '_')}.${extension}`;
  return reply.type(type).header('content-disposition', `attachment; filename="${name}"`);
}

function fileRoutes(api: Api): void {
  api.handle('POST /cars/:id/service-book/import', async (context, { params, query, request, write }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    const bytes = await receiveCsv(request);
    const { readEntries } = await import('./csv/readEntries');
    const content = readEntries(bytes, context.zone.dayOf(context.now), query.dateOrder);
    if (query.preview) return previewImport(context, car.id, content);
    return write(
      async (writing) =>
        importEntries(writing, (await getActiveCar(writing, car.id, car.ownerId)).id, content),
      sha256(bytes.toString('base64')),
    );
  });

  api.handle('GET /cars/:id/service-book.csv', async (context, { params, reply }) => {
    const car = await getCar(context, params.id, context.user.id);
    const { writeEntries } = await import('./csv/writeEntries');
    const csv = writeEntries(await readWholeBook(context, car.id));
    return asDownload(reply, car, 'csv', 'text/csv; charset=utf-8').send(csv);
  });

  api.handle('GET /cars/:id/service-book.pdf', async (context, { params, query, reply }) => {
    const car = await getCar(context, params.id, context.user.id);
    const { writePdf } = await import('./pdf/writePdf');
    const pdf = await writePdf(context, car, query.prices ?? false);
    return asDownload(reply, car, 'pdf', 'application/pdf').send(pdf);
  });
}

export const serviceBook: Area = {
  routes(api) {
    entryRoutes(api);
    fileRoutes(api);
  },
};
