const ROUND_STEPS = [1, 2, 2.5, 5];

/**
 * Evenly spaced whole, round values that enclose `min` to `max`, in at most `intervals` steps (two or more).
 * With `exact` there are that many, so that a second axis can share the first one's grid lines.
 */
export function axisTicks(min: number, max: number, intervals = 5, exact = false): number[] {
  if (!Number.isFinite(min) || !Number.isFinite(max)) return [];
  const most = Math.max(2, intervals);
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const step of ROUND_STEPS.map((round) => round * magnitude).filter(Number.isInteger)) {
      const first = Math.floor(min / step);
      const needed = Math.max(2, Math.ceil(max / step) - first);
      if (needed > most) continue;
      return Array.from({ length: (exact ? most : needed) + 1 }, (_, index) => (first + index) * step);
    }
  }
}
