import type { Job } from '@tuning/core/api/jobs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useJob } from '../../hooks/jobs/useJobs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { DynoSection } from '../serviceBook/DynoSection';
import { Bill } from './detail/Bill';
import { Corrections } from './detail/Corrections';
import { JobHeader } from './detail/JobHeader';
import { JobLinks } from './detail/JobLinks';
import { Report } from './detail/Report';
import { GivenReview, ReviewDialog } from './detail/Review';
import { Timeline } from './detail/Timeline';

function StaffActions({ job: { id: jobId, status } }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const openForm = (): void => navigation.navigate('CompleteJob', { jobId });
  if (status === 'completed') {
    return (
      <Button
        write
        variant="secondary"
        icon="pen"
        label={t('jobs.complete.correctTitle')}
        onPress={openForm}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        write="quiet"
        variant="secondary"
        icon="camera"
        label={t('jobs.update.title')}
        className="grow"
        onPress={() => navigation.navigate('PostUpdate', { jobId })}
      />
      <Button
        write="quiet"
        icon="flag-checkered"
        label={t('jobs.complete.title')}
        className="grow"
        onPress={openForm}
      />
    </View>
  );
}

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const query = useJob(route.params.jobId);
  const { isStaff } = useMe();
  const [reviewing, setReviewing] = useState(false);
  const { data } = query;

  const footer = data && (data.reviewable || isStaff) && (
    <>
      {data.reviewable && (
        <Button write icon="star" label={t('jobs.review.leave')} onPress={() => setReviewing(true)} />
      )}
      {isStaff && <StaffActions job={data} />}
    </>
  );

  return (
    <Screen title={t('jobs.title')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(job) => (
          <>
            <JobHeader job={job} />
            {job.reduced && <Notice tone="info" icon="user-lock" message={t('jobs.reduced')} />}
            <Report job={job} />
            <Bill job={job} />
            <Corrections corrections={job.corrections} />
            <DynoSection jobId={job.id} />
            {job.review && <GivenReview review={job.review} />}
            <Timeline job={job} />
            <JobLinks job={job} />
            {reviewing && <ReviewDialog job={job} onClose={() => setReviewing(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
