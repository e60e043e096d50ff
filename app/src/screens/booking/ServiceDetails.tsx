import type { PriceItem } from '@tuning/core/api/priceItems';
import { formatHours, formatMoney } from '@tuning/core/format';
import { priceWork } from '@tuning/core/pricing';
import { TIER_TERMS, type Tier } from '@tuning/core/tiers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { categoryIcons } from '../../components/booking/looks';
import { Icon, IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

interface ServiceDetailsProps {
  item: PriceItem;
  tier: Tier;
}

/** What a service is, what the car needs for it, and what it costs this customer. It goes in a card. */
export function ServiceDetails({ item, tier }: ServiceDetailsProps): ReactElement {
  const { discountPct } = TIER_TERMS[tier];
  const own = priceWork({ workCents: item.priceFromCents, discountPct });
  const discounted = own.tierDiscountCents > 0;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconDisc name={categoryIcons[item.category]} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow basis-[8rem] gap-1">
            <Text variant="title">{item.name}</Text>
            <View className="flex-row flex-wrap gap-1.5">
              <Badge icon="clock" label={formatHours(item.durationHours)} />
              {discounted && (
                <Badge
                  tone="good"
                  label={t('booking.service.tierOff', { tier: t(`common.tiers.${tier}`), pct: discountPct })}
                />
              )}
            </View>
          </View>
          <View className="items-end">
            <Text variant="secondary">
              {t('booking.service.from')}
              {discounted && ' '}
              {discounted && (
                <Text variant="secondary" className="line-through">
                  {formatMoney(own.workCents)}
                </Text>
              )}
            </Text>
            <Text variant="hero" tone="accent">
              {formatMoney(own.dueCents)}
            </Text>
          </View>
        </View>
      </View>
      {item.description ? <Text tone="muted">{item.description}</Text> : null}
      {item.requirements ? (
        <View className="flex-row gap-2 rounded-input bg-info/10 px-2.5 py-2">
          <Icon name="info-circle" size={13} tone="info" />
          <Text variant="secondary" tone="neutral" className="flex-1">
            {t('booking.service.needs', { requirements: item.requirements })}
          </Text>
        </View>
      ) : null}
    </>
  );
}
