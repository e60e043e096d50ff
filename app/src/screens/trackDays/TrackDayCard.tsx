import type { TrackDay } from '@tuning/core/api/trackDays';
import { formatMoney, formatWeekday } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export const priceOf = ({ priceCents }: TrackDay): string =>
  priceCents > 0 ? formatMoney(priceCents) : t('home.trackDays.free');

function Places({ trackDay: { over, placesLeft } }: { trackDay: TrackDay }): ReactElement {
  if (over) return <Badge label={t('home.trackDays.over')} />;
  if (placesLeft === 0) return <Badge tone="bad" label={t('home.trackDays.full')} />;
  return <Badge tone="info" label={t('home.trackDays.placesLeft', { count: placesLeft })} />;
}

interface TrackDayCardProps {
  trackDay: TrackDay;
  onPress?: () => void;
  /** Shows how many are interested, in place of the user's own interest. */
  forStaff?: boolean;
}

export function TrackDayCard({ trackDay, onPress, forStaff }: TrackDayCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center">
      <DateTile at={trackDay.date} tone="accent" />
      <View className="ml-1.5 flex-1 gap-0.5">
        <Text variant="row">{trackDay.title}</Text>
        <Text variant="secondary">{`${formatWeekday(trackDay.date)} · ${trackDay.circuit} · ${priceOf(trackDay)}`}</Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Places trackDay={trackDay} />
          {forStaff && (
            <Badge icon="users" label={t('home.trackDayEditor.count', { count: trackDay.interestedCount })} />
          )}
          {!forStaff && trackDay.interested && (
            <Badge tone="good" icon="check" label={t('home.trackDays.interested')} />
          )}
        </View>
      </View>
      {onPress && <Icon name="chevron-right" size={12} tone="muted" />}
    </Card>
  );
}
