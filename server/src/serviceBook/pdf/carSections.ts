import type { BuildSheet, Part } from '@tuning/core/api/buildSheet';
import type { BookEntry } from '@tuning/core/api/serviceBook';
import { formatChange, formatDate, formatKm, formatNumber } from '@tuning/core/format';
import type { CarRow } from '../../database/tables/garage';
import { makeAndModel } from '../../garage/cars';
import { COLOURS, CONTENT_WIDTH, heading, makeRoom, PAGE, type Pdf, rule, write } from './page';

const BAND_HEIGHT = 128;
const TILE = { height: 50, gap: 8 };
const PART_HEIGHT = 20;
const FITTED_BY: Record<Part['source'], string> = {
  workshop: 'Workshop',
  owner: 'Owner',
  previous: 'Earlier owner',
};

export const asLabel = (value: string): string =>
  value.replace(/^./, (first) => first.toUpperCase()).replace('_', ' ');

const stageLabel = (stage: number): string => (stage > 0 ? `Stage ${stage}` : 'Stock');

export function drawIdentity(pdf: Pdf, car: CarRow, workshop: string): number {
  pdf.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(COLOURS.navy);
  write(pdf, 'SERVICE BOOK', PAGE.left, 30, { bold: true, colour: 'amber' });
  write(pdf, workshop, PAGE.left + 120, 30, { colour: 'pale', align: 'right', width: CONTENT_WIDTH - 120 });

  const plateWidth = pdf.font('bold').fontSize(13).widthOfString(car.plate) + 22;
  pdf.roundedRect(PAGE.right - plateWidth, 53, plateWidth, 26, 4).fill(COLOURS.white);
  write(pdf, car.plate, PAGE.right - plateWidth, 58.5, {
    size: 13,
    bold: true,
    align: 'center',
    width: plateWidth,
  });
  const name = makeAndModel(car);
  const size = name.length > 26 ? 14 : 23;
  write(pdf, name, PAGE.left, 52, {
    size,
    bold: true,
    colour: 'white',
    width: CONTENT_WIDTH - plateWidth - 12,
    lines: size > 14 ? 1 : 2,
  });

  const facts = [car.year, asLabel(car.fuel), car.engine, car.gearbox && asLabel(car.gearbox), car.colour];
  write(pdf, facts.filter(Boolean).join('  ·  '), PAGE.left, 88, { size: 10, colour: 'pale' });
  if (car.vin) write(pdf, `VIN ${car.vin}`, PAGE.left, 103, { colour: 'pale' });
  return BAND_HEIGHT;
}

export function drawFigures(pdf: Pdf, y: number, car: CarRow, entries: BookEntry[]): number {
  const gain = car.currentHp - car.stockHp;
  const figures = [
    [`${formatNumber(car.currentHp)} hp`, gain === 0 ? 'Power' : `${formatChange(gain)} hp from stock`],
    [stageLabel(car.stage), 'Tune'],
    [car.odometerKm === null ? '–' : formatKm(car.odometerKm), 'Last recorded mileage'],
    [
      `${formatNumber(entries.filter(({ jobId }) => jobId).length)} of ${formatNumber(entries.length)}`,
      'Entries by the workshop',
    ],
  ] as const;
  const top = y + 18;
  const width = (CONTENT_WIDTH - TILE.gap * (figures.length - 1)) / figures.length;
  for (const [index, [value, label]] of figures.entries()) {
    const x = PAGE.left + index * (width + TILE.gap);
    pdf.roundedRect(x, top, width, TILE.height, 6).fill(COLOURS.panel);
    write(pdf, value, x, top + 10, {
      size: 14,
      bold: true,
      align: 'center',
      width,
      colour: index === 0 ? 'accent' : 'ink',
    });
    write(pdf, label, x, top + 30, { size: 8, colour: 'muted', align: 'center', width });
  }
  return top + TILE.height;
}

export function drawBuildSheet(
  pdf: Pdf,
  start: number,
  { stage, mapVersion, requiredFuel, parts }: BuildSheet,
): number {
  const tune = [
    stageLabel(stage),
    mapVersion && `Map ${mapVersion}`,
    requiredFuel && `Needs ${requiredFuel}`,
  ];
  let y = heading(pdf, start, 'Build sheet', tune.filter(Boolean).join('  ·  '), PART_HEIGHT);
  if (parts.length === 0) {
    write(pdf, 'No fitted parts are listed.', PAGE.left, y, { colour: 'muted' });
    return y + 12;
  }
  for (const { name, source, fittedOn } of parts) {
    y = makeRoom(pdf, y, PART_HEIGHT);
    const byWorkshop = source === 'workshop';
    rule(pdf, y);
    write(pdf, name, PAGE.left, y + 5, { width: CONTENT_WIDTH - 150 });
    if (fittedOn) write(pdf, formatDate(fittedOn), PAGE.right - 145, y + 5, { colour: 'muted', width: 70 });
    write(pdf, FITTED_BY[source], PAGE.right - 75, y + 5, {
      width: 75,
      align: 'right',
      bold: byWorkshop,
      colour: byWorkshop ? 'accent' : 'muted',
    });
    y += PART_HEIGHT;
  }
  return y;
}
