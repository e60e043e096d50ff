import { formatMoney } from './format';

export const LINE_KINDS = ['part', 'labour'] as const;
export const MAX_LINES = 40;

type Lines = readonly { amountCents: number }[];

export const linesTotal = (lines: Lines): number => lines.reduce((sum, line) => sum + line.amountCents, 0);

/** Lines are optional, but those that are given add up to the work price. Says how they do not. */
export function linesMismatch(lines: Lines, workCents: number): string | null {
  const total = linesTotal(lines);
  if (lines.length === 0 || total === workCents) return null;
  return `The lines add up to ${formatMoney(total)}, but the work price is ${formatMoney(workCents)}`;
}
