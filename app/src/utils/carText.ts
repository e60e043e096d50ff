import { t } from '../i18n';

export function stageName(stage: number): string {
  return stage > 0 ? t('garage.stage', { stage }) : t('garage.stock');
}
