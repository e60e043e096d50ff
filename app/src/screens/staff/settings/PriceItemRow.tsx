import type { NewPriceItem } from '@tuning/core/api/priceItems';
import { formatHours, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { categoryIcons } from '../../../components/booking/looks';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { dotted } from '../labels';

interface PriceItemRowProps {
  item: NewPriceItem;
  variant: 'row' | 'bare';
  onPress: () => void;
}

export function PriceItemRow({ item, ...row }: PriceItemRowProps): ReactElement {
  const state = item.active ? !item.bookable && t('staff.prices.notBookable') : t('staff.prices.hidden');
  return (
    <LinkRow
      {...row}
      icon={item.active ? categoryIcons[item.category] : 'eye-slash'}
      tone={item.active ? 'accent' : 'neutral'}
      title={item.name}
      subtitle={dotted(formatHours(item.durationHours), state)}
      trailing={<Text variant="row">{formatMoney(item.priceFromCents)}</Text>}
    />
  );
}
