import type { DynoPowerUnit, RunName, TorqueUnit } from '@tuning/core/dyno';
import type { TableKind } from '../csv/readTable';

export interface Column {
  index: number;
  /** Folded, with spaces for punctuation. */
  name: string;
}

export interface DynoColumns {
  rpm: Column;
  power: Column[];
  torque: Column[];
}

export type UnitNames<Unit> = [Unit, RegExp][];

export const POWER_UNIT_NAMES: UnitNames<DynoPowerUnit> = [
  ['kw', /(\b|power)(k ?w|kilowatts?)\b/],
  ['ps', /(\b|power)(ps|cv|ch|pk|metric hp)\b/],
  ['hp', /(\b|power)([bw]?hp|horsepower)\b/],
];

/** Older dynos print units that the app does not ask about. */
export const NM_PER_OLD_UNIT = { kgm: 9.80665, danm: 10 };
export type FileTorqueUnit = TorqueUnit | keyof typeof NM_PER_OLD_UNIT;

export const TORQUE_UNIT_NAMES: UnitNames<FileTorqueUnit> = [
  ['kgm', /(\b|torque)(kgf? ?m|m ?kg|kpm)\b/],
  ['danm', /(\b|torque)(da ?n ?m)\b/],
  ['nm', /(\b|torque)(n ?m|newton met(re|er)s?)\b/],
  ['lbft', /(\b|torque)(lb[fs]? ?ft|ft ?lb[fs]?|pound feet|foot pounds?)\b/],
];

export const RPM = /rpm\b|\b(engine ?speed|revs|drehzahl|giri|regime|(1|u|tr) min)\b/;

export const RUN_NAMES: Record<RunName, RegExp> = {
  before: /before|\b(stock|baseline|original\w*|serie|vorher|prima)\b/,
  after: /after|\b(tuned|modified|remap\w*|nachher|dopo)\b/,
};

const POWER = /power|leistung|potenza|puissance|potencia|\bpwr\b/;
const TORQUE = /torque|moment|coppia|couple|\b(tq|trq)\b/;
/** Dyno software also logs what is measured at the wheels or rollers, and what is lost on the way. */
const SECONDARY = /wheel|roller|loss|drag|\bwhp\b|\brad|verlust|ruota/;

export const wordsOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

export function unitIn<Unit>(words: string, units: UnitNames<Unit>): Unit | undefined {
  return units.find(([, pattern]) => pattern.test(words))?.[0];
}

function preferEngine(columns: Column[]): Column[] {
  const engine = columns.filter(({ name }) => !SECONDARY.test(name));
  return engine.length > 0 ? engine : columns;
}

const LONGEST_NAME = 60;

function readHeader(names: string[]): DynoColumns | null {
  const columns = names
    .map((name, index) => ({ index, name: wordsOf(name) }))
    // A summary above the table, such as "Peak power, 300 hp, at 6000 rpm", is no header.
    .filter(
      ({ name }) =>
        name.length <= LONGEST_NAME &&
        !/\b(peak|max)\b|\d{2,} ?(rpm|hp|kw|ps|nm)/.test(name.replace('1000', '')),
    );
  const [rpm] = preferEngine(columns.filter(({ name }) => RPM.test(name)));
  const holding = <Unit>(quantity: RegExp, units: UnitNames<Unit>): Column[] =>
    preferEngine(
      columns.filter(
        (column) => column !== rpm && (quantity.test(column.name) || unitIn(column.name, units)),
      ),
    );
  const [power, torque] = [holding(POWER, POWER_UNIT_NAMES), holding(TORQUE, TORQUE_UNIT_NAMES)];
  return rpm && power.length + torque.length > 0 ? { rpm, power, torque } : null;
}

export const dynoTable: TableKind<DynoColumns> = {
  readHeader,
  headerHint: 'No header row was found. The file needs an RPM column and a Power or Torque column',
};
