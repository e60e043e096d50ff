import type { Car } from '@tuning/core/api/cars';
import { formatChange } from '@tuning/core/format';
import { t } from '../i18n';

export function stageName(stage: number): string {
  return stage > 0 ? t('garage.stage', { stage }) : t('garage.stock');
}

/** `+62 hp` */
export function hpChange(change: number): string {
  return t('garage.hp', { value: formatChange(change) });
}

/** What the car's name leaves unsaid: `Volkswagen Golf GTI · 2020 · 2.0 TSI`. */
export function carSubtitle({ nickname, make, model, year, engine }: Car): string {
  return [nickname && `${make} ${model}`, year, engine].filter(Boolean).join(' · ');
}
