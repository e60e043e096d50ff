import type { ReactElement } from 'react';
import { SectionCard } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { StaleNotice } from '../../components/QueryView';
import { useDyno } from '../../hooks/serviceBook/useDyno';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import { DynoChart } from './DynoChart';

/** A job's dyno runs, if it has any. Staff also get the way to attach them. */
export function DynoSection({ jobId }: { jobId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { isStaff } = useMe();
  const query = useDyno(jobId);
  const dyno = query.data;
  return (
    <>
      {!dyno && <StaleNotice query={query} />}
      {(dyno?.before ?? dyno?.after) && (
        <SectionCard title={t('serviceBook.dyno.title')}>
          <DynoChart dyno={dyno} />
        </SectionCard>
      )}
      {isStaff && (
        <LinkRow
          icon="chart-line"
          title={t('serviceBook.dyno.title')}
          subtitle={t('serviceBook.dyno.manage')}
          onPress={() => navigation.navigate('StaffDyno', { jobId })}
        />
      )}
    </>
  );
}
