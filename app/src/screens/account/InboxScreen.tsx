import { useIsFocused } from '@react-navigation/native';
import type { NoticeKind } from '@tuning/core/api/notices';
import { formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc, type IconName } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useInbox } from '../../hooks/account/useInbox';
import { useOpenLink } from '../../hooks/useOpenLink';
import { t } from '../../i18n';

const icons: Record<NoticeKind, IconName> = {
  booking: 'calendar-check',
  reminder: 'clock',
  waitlist: 'hourglass-half',
  job: 'wrench',
  quote: 'file-invoice',
  wallet: 'wallet',
  garage: 'car',
};

export function InboxScreen(): ReactElement {
  const { query, isNew } = useInbox(useIsFocused());
  const open = useOpenLink();

  return (
    <Screen title={t('account.inbox.title')} scroll={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="bell"
            title={t('account.inbox.emptyTitle')}
            message={t('account.inbox.emptyMessage')}
          />
        }
        renderItem={(notice) => (
          <Card outline={isNew(notice) ? 'accent' : 'neutral'} onPress={() => open(notice.link)}>
            <View className="flex-row gap-3">
              <IconDisc name={icons[notice.kind]} tone={isNew(notice) ? 'accent' : 'neutral'} />
              <View className="flex-1 gap-0.5">
                <Text variant="row">{notice.title}</Text>
                <Text numberOfLines={4}>{notice.body}</Text>
                <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
                  <Text variant="secondary">{formatMoment(notice.createdAt)}</Text>
                  {isNew(notice) && <Badge tone="accent" label={t('account.inbox.unread')} />}
                </View>
              </View>
            </View>
          </Card>
        )}
      />
    </Screen>
  );
}
