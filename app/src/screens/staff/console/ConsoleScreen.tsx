import { dayOfInstant } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WorkshopTimeNote } from '../../../components/booking/WorkshopTimeNote';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useRefreshAll } from '../../../hooks/home/useRefreshAll';
import { useOverview } from '../../../hooks/staff/useDiary';
import { t } from '../../../i18n';
import { useWideScreen } from '../useWideScreen';
import { ManageRows } from './ManageRows';
import { QueueSection } from './QueueSection';
import { SetUpHero } from './SetUpHero';
import { TodayHero } from './TodayHero';

const SECTIONS = ['requested', 'in_progress', 'confirmed'] as const;

export function ConsoleScreen(): ReactElement {
  const query = useOverview();
  const wide = useWideScreen();
  return (
    <Screen title={t('staff.console.title')} width="list" onRefresh={useRefreshAll()}>
      <QueryView query={query}>
        {(overview) => (
          <View className={wide ? 'flex-row items-start gap-6' : 'gap-3'}>
            <View className={wide ? 'flex-1 gap-3' : 'gap-3'}>
              {!overview.setUp && <SetUpHero />}
              <TodayHero today={dayOfInstant(overview.now)} />
              <WorkshopTimeNote at={overview.now} />
              {SECTIONS.map((status) => (
                <QueueSection key={status} status={status} total={overview[status]} now={overview.now} />
              ))}
            </View>
            <View className={wide ? '-mt-2 w-80 gap-3' : 'gap-3'}>
              <ManageRows pendingQuotes={overview.pendingQuotes} />
            </View>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
