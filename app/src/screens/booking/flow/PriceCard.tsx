import { formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../i18n';
import { editDraft, useBookingDraft } from '../../../store/bookingDraft';
import type { Order } from './order';

function Credits({ order: { credits, usableCents, errors } }: { order: Order }): ReactElement {
  const { withCredits = false, unanswered } = useBookingDraft();
  return (
    <View className="gap-2 rounded-card border border-line bg-inset px-3 py-2">
      <SwitchRow
        icon="wallet"
        label={t('booking.summary.useCredits')}
        hint={t('booking.summary.creditsUsable', { amount: formatMoney(usableCents) })}
        value={withCredits}
        disabled={unanswered !== undefined}
        onChange={(on) => editDraft({ withCredits: on, credits: undefined })}
      />
      {withCredits && (
        <Field
          {...input.money().look?.(credits)}
          className="pb-1"
          label={t('booking.summary.creditsAmount')}
          value={credits}
          error={errors.creditsAppliedCents}
          readOnly={unanswered !== undefined}
          onChangeText={(typed) => editDraft({ credits: typed })}
        />
      )}
    </View>
  );
}

export function PriceCard({ order }: { order: Order }): ReactElement {
  const { referralDiscountCents } = useMe();
  return (
    <SectionCard title={t('booking.summary.price')}>
      <PriceBreakdown
        price={order.price}
        discountPct={order.discountPct}
        workLabel={t(order.quoted ? 'booking.summary.quoted' : 'booking.summary.from')}
      />
      {referralDiscountCents > 0 && (
        <Text variant="strong" tone="good">
          {t('booking.summary.invitee', { amount: formatMoney(referralDiscountCents) })}
        </Text>
      )}
      {order.usableCents > 0 && <Credits order={order} />}
      <Text variant="secondary">{t('booking.summary.indicative')}</Text>
    </SectionCard>
  );
}
