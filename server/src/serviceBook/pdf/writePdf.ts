import { buffer } from 'node:stream/consumers';
import { formatDate } from '@tuning/core/format';
import type { Context } from '../../context';
import type { CarRow } from '../../database/tables/garage';
import { readBuildSheet } from '../../garage/buildSheet';
import { makeAndModel } from '../../garage/cars';
import { readPowerHistory } from '../../garage/power';
import { workshopName } from '../../workshop/profile';
import { keptYears, readWholeBook } from '../readBook';
import { drawBuildSheet, drawFigures, drawIdentity } from './carSections';
import { drawHistory } from './history';
import { CONTENT_WIDTH, createPdf, PAGE, type Pdf, rule, write } from './page';
import { drawPowerChart } from './powerChart';

const NUMBER_WIDTH = 80;

function drawFooters(pdf: Pdf, lines: string[]): void {
  const { count } = pdf.bufferedPageRange();
  const y = PAGE.bottom + 16;
  const small = { size: 7.5, colour: 'muted' } as const;
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    rule(pdf, y - 6);
    lines.forEach((line, index) =>
      write(pdf, line, PAGE.left, y + index * 10, { ...small, width: CONTENT_WIDTH - NUMBER_WIDTH }),
    );
    write(pdf, `Page ${page + 1} of ${count}`, PAGE.right - NUMBER_WIDTH, y, {
      ...small,
      align: 'right',
      width: NUMBER_WIDTH,
    });
  }
}

/** The book as a buyer may see it: nothing about the owner, and prices only on request. */
export async function writePdf(context: Context, car: CarRow, prices: boolean): Promise<Buffer> {
  const entries = await readWholeBook(context, car.id);
  const years = await keptYears(context, car.id, {});
  const power = await readPowerHistory(context, car);
  const build = await readBuildSheet(context, car.id);
  const workshop = await workshopName(context);

  const subject = `${makeAndModel(car)} · ${car.plate}`;
  const pdf = createPdf(`Service book: ${subject}`);
  let y = drawIdentity(pdf, car, workshop);
  y = drawFigures(pdf, y, car, entries);
  y = drawPowerChart(pdf, y, power);
  y = drawBuildSheet(pdf, y, build);
  await drawHistory(pdf, y, { entries, years, prices });
  drawFooters(pdf, [
    `${subject} · Issued ${formatDate(context.zone.dayOf(context.now))}`,
    `Workshop records were written by ${workshop}, and no owner can change them.`,
  ]);
  pdf.end();
  return buffer(pdf);
}
