import type { Quote, QuoteStatus } from '@tuning/core/api/quotes';
import { formatHours, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/media/MediaImage';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { Tone } from '../../theme/tones';

const tones: Record<QuoteStatus, Tone> = {
  pending: 'accent',
  answered: 'good',
  accepted: 'info',
  declined: 'neutral',
  expired: 'neutral',
};

export function QuoteBadge({ status }: { status: QuoteStatus }): ReactElement {
  return <Badge label={t(`quotes.status.${status}`)} tone={tones[status]} />;
}

interface QuoteRowProps {
  quote: Quote;
  badge: ReactElement;
  byline: string;
  onPress: () => void;
}

export function QuoteRow({ quote, badge, byline, onPress }: QuoteRowProps): ReactElement {
  const { photos, carName, description, priceCents, durationHours } = quote;
  return (
    <Card onPress={onPress} className="flex-row">
      <View className="mr-1 h-16 w-16 overflow-hidden rounded-input bg-inset">
        {photos[0] && <MediaImage media={photos[0]} />}
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="row" className="shrink">
            {carName}
          </Text>
          {badge}
        </View>
        <Text numberOfLines={2}>{description}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary" className="shrink">
            {byline}
          </Text>
          {priceCents !== null && durationHours !== null && (
            <Text variant="row" tone="accent">
              {t('quotes.offer', { price: formatMoney(priceCents), hours: formatHours(durationHours) })}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
