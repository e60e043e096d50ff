import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Group } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';

const GROUPS = [
  {
    name: 'customers',
    rows: [
      { screen: 'StaffQuotes', icon: 'file-invoice', title: 'staff.console.quotes' },
      { screen: 'StaffReviews', icon: 'star', title: 'staff.console.reviews' },
      { screen: 'StaffTrackDays', icon: 'flag-checkered', title: 'staff.console.trackDays' },
    ],
  },
  {
    name: 'workshop',
    rows: [
      { screen: 'StaffPrices', icon: 'tags', title: 'staff.prices.title' },
      { screen: 'StaffSettings', icon: 'store', title: 'staff.settings.title' },
      { screen: 'StaffSlots', icon: 'clock', title: 'staff.slots.title' },
      { screen: 'StaffClosures', icon: 'door-closed', title: 'staff.closures.title' },
      { screen: 'StaffTeam', icon: 'users', title: 'staff.team.title' },
    ],
  },
] as const;

export function ManageRows({ pendingQuotes }: { pendingQuotes: number }): ReactElement[] {
  const { navigate } = useAppNavigation();
  const waiting = pendingQuotes > 0 && (
    <Badge tone="accent" label={t('staff.console.waiting', { count: pendingQuotes })} />
  );
  return GROUPS.map(({ name, rows }) => (
    <Group key={name} label={t(`staff.console.groups.${name}`)}>
      {rows.map(({ screen, icon, title }) => (
        <LinkRow
          key={screen}
          variant="row"
          icon={icon}
          title={t(title)}
          trailing={screen === 'StaffQuotes' && waiting}
          onPress={() => navigate(screen)}
        />
      ))}
    </Group>
  ));
}
