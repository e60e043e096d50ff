import type { DynoUnits } from '@tuning/core/api/dyno';
import { type DynoPoint, powerFromTorque, type RunName, toNm, torqueFromPower } from '@tuning/core/dyno';
import { formatNumber } from '@tuning/core/format';
import { MAX_HP, toHp } from '@tuning/core/power';
import { OVERFLOW_REASON, quoted, readTable, type Row, unreadable } from '../csv/readTable';
import { Refusal } from '../http/errors';
import {
  type Column,
  dynoTable,
  type FileTorqueUnit,
  NM_PER_OLD_UNIT,
  POWER_UNIT_NAMES,
  RPM,
  RUN_NAMES,
  TORQUE_UNIT_NAMES,
  unitIn,
  type UnitNames,
  wordsOf,
} from './columns';
import { toCurve } from './curve';
import { isNumber, readMeasures } from './numbers';

const MIN_RPM = 300;
const MAX_RPM = 25_000;
const MAX_NM = 10_000;

interface Quantity<Unit> {
  label: string;
  max: number;
  units: UnitNames<Unit>;
  convert: (value: number, unit: Unit) => number;
}

const inNm = (value: number, unit: FileTorqueUnit): number =>
  unit === 'kgm' || unit === 'danm' ? value * NM_PER_OLD_UNIT[unit] : toNm(value, unit);

const POWER = { label: 'power', max: MAX_HP, units: POWER_UNIT_NAMES, convert: toHp };
const TORQUE = { label: 'torque', max: MAX_NM, units: TORQUE_UNIT_NAMES, convert: inNm };

interface Sheet {
  /** Words from the rows between the header and the first reading, where some dynos print the units. */
  under: (column: Column) => string;
  readings: Row[];
}

/** What follows the last reading, such as a summary, is left out. */
function toSheet(rows: Row[], rpm: Column): Sheet {
  const isReading = ({ cells }: Row): boolean => isNumber(cells[rpm.index]);
  const first = rows.findIndex(isReading);
  if (first < 0) throw unreadable('This file has no readings under its header');
  const readings = rows.slice(first, rows.findLastIndex(isReading) + 1);
  const overflowing = readings.find(({ overflows }) => overflows);
  if (overflowing) throw unreadable(`Row ${overflowing.number}: ${OVERFLOW_REASON}`);
  return {
    readings,
    under: ({ index }) =>
      wordsOf(
        rows
          .slice(0, first)
          .map(({ cells }) => cells[index])
          .join(' '),
      ),
  };
}

/** Of several columns: the one named after the run, or the first if they are one curve in different units. */
function chooseColumn<Unit>(
  columns: Column[],
  run: RunName,
  { label, units }: Quantity<Unit>,
): Column | undefined {
  const named = columns.filter(({ name }) => RUN_NAMES[run].test(name));
  const candidates = named.length > 0 ? named : columns;
  if (new Set(candidates.map(({ name }) => unitIn(name, units))).size === candidates.length)
    return candidates[0];
  const names = candidates.slice(0, 3).map(({ name }) => quoted(name));
  throw unreadable(
    `This file has several ${label} columns (${names.join(', ')}). Keep only the one for this run`,
  );
}

/** A column in hp or Nm, or `unknown` where neither the file nor the caller gives its unit. */
function readQuantity<Unit>(
  sheet: Sheet,
  column: Column | undefined,
  quantity: Quantity<Unit>,
  given?: Unit,
): (number | null)[] | 'unknown' {
  if (!column) return [];
  const columnUnit = unitIn(`${column.name} ${sheet.under(column)}`, quantity.units) ?? given;
  const values = [];
  for (const measure of readMeasures(sheet.readings, column.index, quantity.max)) {
    const unit = measure?.suffix ? unitIn(wordsOf(measure.suffix), quantity.units) : columnUnit;
    if (measure?.suffix && !unit)
      throw unreadable(`${quoted(measure.suffix)} is not a unit of ${quantity.label} that can be read`);
    if (measure && !unit) return 'unknown';
    values.push(measure && unit ? quantity.convert(measure.value, unit) : null);
  }
  return values;
}

function readSpeeds(sheet: Sheet, column: Column): number[] {
  const scale = /1 ?000/.test(`${column.name} ${sheet.under(column)}`) ? 1000 : 1;
  const measures = readMeasures(sheet.readings, column.index, MAX_RPM / scale);
  const mistyped = sheet.readings.find(
    (_, row) => measures[row]?.suffix && !RPM.test(wordsOf(measures[row].suffix)),
  );
  if (mistyped)
    throw unreadable(
      `Row ${mistyped.number}: ${quoted(mistyped.cells[column.index] ?? '')} is not an engine speed`,
    );
  return measures.map((measure) => (measure?.value ?? 0) * scale);
}

function unitsNeeded(power: boolean, torque: boolean): Refusal {
  const fields = {
    ...(power && { powerUnit: 'Is the power in hp, PS or kW?' }),
    ...(torque && { torqueUnit: 'Is the torque in Nm or lb-ft?' }),
  };
  return new Refusal(
    422,
    'units_needed',
    `The file does not name its units. ${Object.values(fields).join(' ')}`,
    fields,
  );
}

/** The curve in a dyno's CSV file, in hp and Nm. Whichever of the two is missing is derived from the other. */
export function readRun(bytes: Buffer, run: RunName, { powerUnit, torqueUnit }: DynoUnits): DynoPoint[] {
  const { columns, rows } = readTable(bytes, dynoTable);
  const sheet = toSheet(rows, columns.rpm);
  const speeds = readSpeeds(sheet, columns.rpm);
  const powers = readQuantity(sheet, chooseColumn(columns.power, run, POWER), POWER, powerUnit);
  const torques = readQuantity(sheet, chooseColumn(columns.torque, run, TORQUE), TORQUE, torqueUnit);
  if (powers === 'unknown' || torques === 'unknown')
    throw unitsNeeded(powers === 'unknown', torques === 'unknown');

  const points = sheet.readings.flatMap(({ number }, index): DynoPoint[] => {
    const [rpm = 0, power, torque] = [speeds[index], powers[index], torques[index]];
    // A channel that was not connected logs zeros.
    const hp = power || powerFromTorque(torque ?? 0, rpm);
    const torqueNm = torque || torqueFromPower(hp, rpm);
    // Standing still or braking the rollers is no part of a curve.
    if (rpm < MIN_RPM || hp <= 0 || torqueNm <= 0) return [];
    if (rpm <= MAX_RPM && hp <= MAX_HP && torqueNm <= MAX_NM) return [{ rpm, hp, torqueNm }];
    const reading = `${formatNumber(hp)} hp and ${formatNumber(torqueNm)} Nm at ${formatNumber(rpm)} rpm`;
    throw unreadable(
      `Row ${number} reads as ${reading}, which no car makes. Check the columns and their units`,
    );
  });
  if (points.length === 0)
    throw unreadable(`This file has no reading with power above 0 at ${MIN_RPM} rpm or more`);
  return toCurve(points);
}
