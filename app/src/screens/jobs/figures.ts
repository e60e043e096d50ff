import { formatNumber } from '@tuning/core/format';
import { t } from '../../i18n';

export const formatHp = (hp: number): string => t('garage.hp', { value: formatNumber(hp) });
export const formatNm = (nm: number): string => t('garage.nm', { value: formatNumber(nm) });
