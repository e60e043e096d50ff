import { fromHp, toHp } from './power';

export const DYNO_RUNS = ['before', 'after'] as const;
export type RunName = (typeof DYNO_RUNS)[number];

export const DYNO_POWER_UNITS = ['hp', 'ps', 'kw'] as const;
export type DynoPowerUnit = (typeof DYNO_POWER_UNITS)[number];

export const TORQUE_UNITS = ['nm', 'lbft'] as const;
export type TorqueUnit = (typeof TORQUE_UNITS)[number];

export interface DynoPoint {
  rpm: number;
  hp: number;
  torqueNm: number;
}

export type Curve = 'hp' | 'torqueNm';

const NM_PER: Record<TorqueUnit, number> = { nm: 1, lbft: 1.3558179483 };

export function toNm(value: number, unit: TorqueUnit): number {
  return value * NM_PER[unit];
}

const radiansPerSecond = (rpm: number): number => (rpm * Math.PI) / 30;

export function torqueFromPower(hp: number, rpm: number): number {
  return (fromHp(hp, 'kw') * 1000) / radiansPerSecond(rpm);
}

export function powerFromTorque(torqueNm: number, rpm: number): number {
  return toHp((torqueNm * radiansPerSecond(rpm)) / 1000, 'kw');
}

/** The first point at which a curve is highest. A run has at least one point. */
export function peakOf(points: readonly DynoPoint[], curve: Curve): DynoPoint {
  return points.reduce((best, point) => (point[curve] > best[curve] ? point : best));
}

/** A run's figures at any rpm, on the line between its neighbours; null outside the run. */
export function pointAt(points: readonly DynoPoint[], rpm: number): DynoPoint | null {
  const index = points.findIndex((point) => point.rpm >= rpm);
  const [below, above] = [points[index - 1], points[index]];
  if (above?.rpm === rpm) return above;
  if (!below || !above) return null;
  const share = (rpm - below.rpm) / (above.rpm - below.rpm);
  const between = (curve: Curve): number => below[curve] + (above[curve] - below[curve]) * share;
  return { rpm, hp: between('hp'), torqueNm: between('torqueNm') };
}
