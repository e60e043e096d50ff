const WATTS_PER = { hp: 745.7, kw: 1000, ps: 735.49875, cv: 735.49875 } as const;
export type PowerUnit = keyof typeof WATTS_PER;

export const MAX_HP = 5000;

export function toHp(value: number, unit: PowerUnit): number {
  return (value * WATTS_PER[unit]) / WATTS_PER.hp;
}

export function fromHp(hp: number, unit: PowerUnit): number {
  return (hp * WATTS_PER.hp) / WATTS_PER[unit];
}

/** A change that is more likely a typing slip (280 as 2800, or as 28) than a result. */
export function isUnlikelyPowerChange(hpBefore: number, hpAfter: number): boolean {
  return hpAfter > hpBefore * 2 || hpAfter < hpBefore / 2;
}
