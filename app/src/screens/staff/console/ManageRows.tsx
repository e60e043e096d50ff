import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Group } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';

export function ManageRows({ pendingQuotes }: { pendingQuotes: number }): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <>
      <Group label={t('staff.console.groups.customers')}>
        <LinkRow
          variant="row"
          icon="file-invoice"
          title={t('staff.console.quotes')}
          trailing={
            pendingQuotes > 0 && (
              <Badge tone="accent" label={t('staff.console.waiting', { count: pendingQuotes })} />
            )
          }
          onPress={() => navigate('StaffQuotes')}
        />
        <LinkRow
          variant="row"
          icon="star"
          title={t('staff.console.reviews')}
          onPress={() => navigate('StaffReviews')}
        />
        <LinkRow
          variant="row"
          icon="flag-checkered"
          title={t('staff.console.trackDays')}
          onPress={() => navigate('StaffTrackDays')}
        />
      </Group>
      <Group label={t('staff.console.groups.workshop')}>
        <LinkRow
          variant="row"
          icon="tags"
          title={t('staff.prices.title')}
          onPress={() => navigate('StaffPrices')}
        />
        <LinkRow
          variant="row"
          icon="store"
          title={t('staff.settings.title')}
          onPress={() => navigate('StaffSettings')}
        />
        <LinkRow
          variant="row"
          icon="clock"
          title={t('staff.slots.title')}
          onPress={() => navigate('StaffSlots')}
        />
        <LinkRow
          variant="row"
          icon="door-closed"
          title={t('staff.closures.title')}
          onPress={() => navigate('StaffClosures')}
        />
        <LinkRow
          variant="row"
          icon="users"
          title={t('staff.team.title')}
          onPress={() => navigate('StaffTeam')}
        />
      </Group>
    </>
  );
}
