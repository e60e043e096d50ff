import { formatDate } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useReviews } from '../../hooks/jobs/useJobs';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { Stars } from './Stars';

export function StaffReviewsScreen({ navigation }: ScreenProps<'StaffReviews'>): ReactElement {
  const query = useReviews();
  return (
    <Screen title={t('jobs.reviews.title')} scroll={false} width="list">
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="star"
            title={t('jobs.reviews.emptyTitle')}
            message={t('jobs.reviews.emptyMessage')}
          />
        }
        renderItem={({ jobId, jobTitle, stars, text, customerName, createdAt }) => (
          <Card onPress={() => navigation.navigate('Job', { jobId })}>
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text variant="row" className="shrink">
                {jobTitle}
              </Text>
              <Stars stars={stars} />
            </View>
            {text !== null && <Text>{text}</Text>}
            <Text variant="secondary">
              {t('jobs.byline', { name: customerName, when: formatDate(createdAt) })}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
