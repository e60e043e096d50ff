import type { DynoRun } from '@tuning/core/api/dyno';
import { type DynoPoint, peakOf } from '@tuning/core/dyno';

/** More than a phone's chart can show. */
const MAX_STEPS = 250;

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** A log that goes on after the pull records the engine slowing down, with far less power at each speed. */
function withoutCoastDown(points: DynoPoint[]): DynoPoint[] {
  const topRpm = Math.max(...points.map(({ rpm }) => rpm));
  const end = points.findIndex(({ rpm }) => rpm === topRpm) + 1;
  const [pull, rest] = [points.slice(0, end), points.slice(end)];
  const slowsDown =
    pull.length > 1 &&
    rest.length > 0 &&
    peakOf(rest, 'torqueNm').torqueNm < peakOf(pull, 'torqueNm').torqueNm / 2;
  return slowsDown ? pull : points;
}

/** The readings by rising rpm. A long log keeps the strongest reading of each small step, and both peaks. */
export function toCurve(readings: DynoPoint[]): DynoPoint[] {
  const points = withoutCoastDown(readings)
    .map(({ rpm, hp, torqueNm }) => ({ rpm: Math.round(rpm), hp: tenths(hp), torqueNm: tenths(torqueNm) }))
    .sort((a, b) => a.rpm - b.rpm);
  const span = (points.at(-1)?.rpm ?? 0) - (points[0]?.rpm ?? 0);
  const step = points.length > MAX_STEPS ? Math.max(1, span / MAX_STEPS) : 1;
  const strongest = new Map<number, DynoPoint>();
  for (const point of points) {
    const key = Math.floor(point.rpm / step);
    if (point.hp > (strongest.get(key)?.hp ?? -1)) strongest.set(key, point);
  }
  const kept = [...strongest.values(), peakOf(points, 'torqueNm'), peakOf(points, 'hp')];
  return [...new Map(kept.map((point) => [point.rpm, point])).values()].sort((a, b) => a.rpm - b.rpm);
}

export function toRun(points: DynoPoint[]): DynoRun {
  const [power, torque] = [peakOf(points, 'hp'), peakOf(points, 'torqueNm')];
  return {
    points,
    peakHp: Math.round(power.hp),
    peakHpRpm: power.rpm,
    peakTorqueNm: Math.round(torque.torqueNm),
    peakTorqueRpm: torque.rpm,
  };
}
