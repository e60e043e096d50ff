import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDyno } from '../../hooks/serviceBook/useDyno';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { DynoChart } from './DynoChart';
import { DynoRunsField } from './DynoRunsField';

export function StaffDynoScreen({ route }: ScreenProps<'StaffDyno'>): ReactElement {
  const { jobId } = route.params;
  const { data: dyno, refetch } = useDyno(jobId);
  return (
    <Screen title={t('serviceBook.dyno.title')} onRefresh={refetch}>
      <Card>
        <DynoRunsField jobId={jobId} />
      </Card>
      {(dyno?.before ?? dyno?.after) && (
        <Card>
          <DynoChart dyno={dyno} />
        </Card>
      )}
      <Text variant="secondary">{t('serviceBook.dyno.afterwards')}</Text>
    </Screen>
  );
}
