import { formatDate, formatKm, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconDisc } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { kindIcons, sourceLook, type ShownEntry } from './entryLooks';

const ROW = 'flex-row items-center gap-3 py-3';

export function EntryRow({ entry, onPress }: { entry: ShownEntry; onPress?: () => void }): ReactElement {
  const { title, kind, date, odometerKm, costCents } = entry;
  const source = sourceLook(entry);
  const content = (
    <>
      <IconDisc name={kindIcons[kind]} tone={source.tone} size={36} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-start gap-x-3">
          <Text variant="row" numberOfLines={2} className="shrink grow basis-[7rem]">
            {title}
          </Text>
          {costCents !== null && <Text variant="row">{formatMoney(costCents)}</Text>}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge {...source} />
          <Text variant="secondary" className="shrink">
            {odometerKm === null ? formatDate(date) : `${formatDate(date)} · ${formatKm(odometerKm)}`}
          </Text>
        </View>
      </View>
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Tappable onPress={onPress} className={ROW}>
      {content}
    </Tappable>
  );
}
