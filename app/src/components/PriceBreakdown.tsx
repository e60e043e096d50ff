import { formatMoney } from '@tuning/core/format';
import type { Price } from '@tuning/core/pricing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { KeyValue } from './KeyValue';

interface PriceBreakdownProps {
  price: Price;
  /** Named beside the club discount. */
  discountPct?: number;
  workLabel?: string;
  /** For a bill. A booking's price is not final, so its subtotal has another name. */
  final?: boolean;
  /** Null leaves the total out, for a screen that pins it elsewhere. */
  totalLabel?: string | null;
}

/** From the work's price down to what is due. Lines of zero are left out. */
export function PriceBreakdown({
  price,
  discountPct,
  final,
  workLabel = t('common.price.work'),
  totalLabel = t('common.price.total'),
}: PriceBreakdownProps): ReactElement {
  const deduction = (label: string, cents: number): ReactElement | false =>
    cents > 0 && <KeyValue label={label} value={formatMoney(-cents)} tone="good" />;
  const tierLabel = discountPct
    ? t('common.price.tierDiscountPct', { pct: discountPct })
    : t('common.price.tierDiscount');

  return (
    <View className="gap-2">
      <KeyValue label={workLabel} value={formatMoney(price.workCents)} />
      {deduction(tierLabel, price.tierDiscountCents)}
      {deduction(t('common.price.referralDiscount'), price.referralDiscountCents)}
      {price.creditsCents > 0 && price.finalAmountCents !== price.workCents && (
        <KeyValue
          label={t(final ? 'common.price.finalAmount' : 'common.price.afterDiscount')}
          value={formatMoney(price.finalAmountCents)}
        />
      )}
      {deduction(t('common.price.credits'), price.creditsCents)}
      {totalLabel !== null && (
        <View className="border-t border-line pt-2.5">
          <KeyValue strong label={totalLabel} value={formatMoney(price.dueCents)} tone="accent" />
        </View>
      )}
    </View>
  );
}
