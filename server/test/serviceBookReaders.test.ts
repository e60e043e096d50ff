import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { guardFormulas, unguardFormulas } from '../src/csv/formulaGuard';
import { toRun } from '../src/dyno/curve';
import { readRun } from '../src/dyno/readRun';
import { Refusal } from '../src/http/errors';
import { readEntries } from '../src/serviceBook/csv/readEntries';

const SEEDED = { seed: 5, numRuns: 500 };
const book = (file: string | Buffer) => readEntries(Buffer.from(file), '2027-03-01');
const dyno = (file: string | Buffer) => toRun(readRun(Buffer.from(file), 'after', {}));

test.each([
  [
    'Date;Description;Cost;Odometer\n23.09.2021;Oil;39,25;9.135',
    { date: '2021-09-23', costCents: 3925, odometerKm: 9135 },
  ],
  [
    'Date,Description,Cost,Notes,Odometer,Tags\n3/24/2026,Oil change,"1,234.50 €",,45210,oil',
    { date: '2026-03-24', costCents: 123_450, kind: 'maintenance' },
  ],
  ['Title,Cost,Date\nOil,¤5.00,"Sep 23, 2021"', { date: '2021-09-23', costCents: 500 }],
  [
    'My car\n\nDATUM\tBeschreibung\tMileage (mi)\n\t\t\n03.04.98\tOil\t1000',
    { date: '1998-04-03', odometerKm: 1609 },
  ],
  [
    'Invoice date,Work carried out,Total price incl. VAT,Current mileage\nThu 23/09/2021,Oil,10,20000',
    { date: '2021-09-23', title: 'Oil', costCents: 1000, odometerKm: 20_000 },
  ],
  [
    'Datum;Arbeiten;Kosten (mit MwSt);Laufleistung\n23. Mrz 21;Öl;10;20.000',
    { date: '2021-03-23', costCents: 1000, odometerKm: 20_000 },
  ],
  [
    'Service history,Print date\nDate,Title,Next service mileage,Paid by,€\n2021-09-23,Oil,30000,Card,10',
    { title: 'Oil', costCents: 1000, odometerKm: null },
  ],
  ['Date,Title,Cost\n2021-09-23,Oil,42.349999999999994', { costCents: 4235 }],
  ['Date,Title,Cost\n2021-09-23,Oil,1.0050', { costCents: 101 }],
  ['Date,Title,Cost\n2021-09-23,Oil,3.925E+01', { costCents: 3925 }],
  ['Date,Title,Cost\n2021-09-23,Oil,1.234', { costCents: 123_400 }],
  ['Date,Title,cost_cents\n2021-09-23,Oil,3925', { costCents: 3925 }],
  ['Date;Title;Cost\n2021-09-23;Oil; -   € ', { costCents: null }],
])('the book reads %j', (file, entry) => {
  expect(book(file)).toMatchObject({ items: [entry], skipped: [] });
});

test.each([
  ['Date,Title,Cost\n2021-09-23,Oil,$39', /not in euros/],
  ['Date,Title,Cost (GBP)\n2021-09-23,Oil,39', /not in euros/],
  ['Date,Title,Cost (kr)\n2021-09-23,Oil,39', /not in euros/],
  ['Date,Title,Cost (zł)\n2021-09-23,Oil,39', /not in euros/],
  ['Date,Title,Cost in dollars\n2021-09-23,Oil,39', /not in euros/],
  ['Date,Title,cost_bgn\n2021-09-23,Oil,39', /not in euros/],
  ['Date,Title,Cost,Currency\n2021-09-23,Oil,39,CHF', /not in euros/],
  ['Date,Title,Cost\n2021-09-23,Oil,39,25', /more values/],
  ['Date,Title\n2021-02-30,Oil', /not a date/],
  ['Date,Title\n,Oil', /no date/],
])('the book names the row in %j', (file, reason) => {
  expect(book(file)).toEqual({ items: [], skipped: [{ row: 2, reason: expect.stringMatching(reason) }] });
});

test('a cost column with three decimals is not read as thousands', () => {
  expect(book('Date,Title,Cost\n2021-09-23,Oil,39.250\n2021-09-24,Tyres,1200.000').items).toMatchObject([
    { costCents: 3925 },
    { costCents: 120_000 },
  ]);
});

test('a doubtful cost column and a mistyped engine speed are named', () => {
  expect(() => book('Date,Title,Parts cost,Labour cost\n2021-09-23,Oil,10,20')).toThrow(
    '"parts cost", "labour cost"',
  );
  expect(() => dyno('RPM,kW\n4000,150\n5OOO,160')).toThrow('Row 3: "5OOO" is not an engine speed');
});

test.each([
  ['utf8', false],
  ['utf8', true],
  ['utf16le', true],
  ['utf16be', true],
  ['win1252', false],
])('a short file in %s (byte order mark: %s) keeps its accents', (encoding, addBOM) => {
  expect(
    book(iconv.encode('Date;Cost;Title\r\n2020-01-01;5 €;Café', encoding, { addBOM })).items,
  ).toMatchObject([{ title: 'Café', costCents: 500 }]);
});

test.each([
  ['win1251', 'Замена масла'],
  ['win1253', 'Αλλαγή λαδιών'],
  ['win1252', 'Vidange complète'],
  ['win1252', 'Ölwechsel'],
])('a short file in %s keeps the title %s', (encoding, title) => {
  expect(book(iconv.encode(`Date;Cost;Title\r\n2020-01-01;5;${title}`, encoding)).items).toMatchObject([
    { title },
  ]);
});

test.each([
  'RPM,Power (kW)\n4000,150',
  'Rpm,Power (K W)\n4000,150',
  'Dyno run\n\nrpm;POWER [PS]\r\n4.000;203,943\r\n',
  'Engine speed\tTorque\n1/min\tlb-ft\n4000\t264.1\nMax\t264.1',
  'RPM x1000,Wheel power (hp),Power (hp)\n4.0,170,201.2',
  'RPM,Stock (kW),Tuned (hp)\n4000 rpm,100,201.2',
  'Giri;Coppia (kgm)\n4000;36,52',
  'RPM,Torque (daNm)\n4000,35.81',
  'RPM,Power (kW),Torque (Nm)\n4000,150,0',
])('the dyno reads %j as 201 hp and 358 Nm', (file) => {
  expect(dyno(file)).toMatchObject({ peakHp: 201, peakHpRpm: 4000, peakTorqueNm: 358 });
});

test('a long dyno log is thinned, and keeps its peak', () => {
  const rows = Array.from({ length: 6000 }, (_, index) => `${1000 + index},${index === 4321 ? 400 : 100}`);
  const run = dyno(['RPM,hp', ...rows].join('\n'));
  expect(run).toMatchObject({ peakHp: 400, peakHpRpm: 5321 });
  expect(run.points.length).toBeLessThan(260);
});

test('guarding against formulas can be undone', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@; \t\na") });
  fc.assert(
    fc.property(text, (cell) => unguardFormulas(guardFormulas(cell)) === cell),
    SEEDED,
  );
});

test('whatever a file holds, a reader answers or refuses clearly', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ',',
      ',',
      ';',
      '\n',
      '\n',
      '"',
      '4000',
      '1.5',
      '-3',
      '1e99',
      '03/04/26',
      '2021-09-23',
      'kW',
      '€',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const header = fc.constantFrom('', 'Date,Title,Cost,Odometer\n', 'RPM,Power (kW),Nm\n');
  const text = fc
    .tuple(header, fc.array(piece, { maxLength: 40, size: 'max' }))
    .map(([first, rest]) => Buffer.from(first + rest.join('')));
  fc.assert(
    fc.property(
      fc.oneof(
        text,
        text,
        fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      ),
      fc.constantFrom(book, dyno),
      (file, read) => {
        try {
          read(file);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
      },
    ),
    SEEDED,
  );
});
