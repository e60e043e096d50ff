import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { Identity } from '../../components/Identity';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { openDirections, openPhone } from '../../services/otherApps';
import { toast } from '../../store/toast';
import { RewardRows } from '../club/RewardRows';
import { tierLooks } from '../club/tierLooks';

function Contact(): ReactElement | null {
  const { phone, address } = useWorkshop().data ?? {};
  if (!phone && !address) return null;
  const explain = (opened: boolean): unknown => opened || toast(t('home.more.noApp'), { tone: 'bad' });
  return (
    <Group label={t('home.more.contact')}>
      {phone ? (
        <LinkRow
          variant="row"
          icon="phone-alt"
          title={t('home.more.call')}
          subtitle={phone}
          onPress={() => openPhone(phone).then(explain)}
        />
      ) : null}
      {address ? (
        <LinkRow
          variant="row"
          icon="map-marker-alt"
          title={t('home.more.directions')}
          subtitle={address}
          onPress={() => openDirections(address).then(explain)}
        />
      ) : null}
    </Group>
  );
}

export function MoreScreen({ navigation: { navigate } }: ScreenProps<'More'>): ReactElement {
  const me = useMe();
  const unread = me.unreadNotices > 0 && (
    <Badge tone="accent" label={t('home.more.unread', { count: me.unreadNotices })} />
  );
  return (
    <Screen title={t('home.more.title')}>
      <Identity user={me}>
        <Badge
          tone="accent"
          icon={tierLooks[me.tier].icon}
          label={t('home.tiles.member', { tier: t(`common.tiers.${me.tier}`) })}
        />
      </Identity>
      {me.isStaff && (
        <Group label={t('home.more.staff')}>
          <LinkRow
            variant="row"
            icon="clipboard-list"
            title={t('home.console.title')}
            onPress={() => navigate('StaffConsole')}
          />
        </Group>
      )}
      <Group label={t('home.more.workshop')}>
        <LinkRow
          variant="row"
          icon="calendar-check"
          title={t('home.more.bookings')}
          onPress={() => navigate('Bookings')}
        />
        <LinkRow
          variant="row"
          icon="comment-dots"
          title={t('home.more.quotes')}
          onPress={() => navigate('Quotes')}
        />
        <LinkRow
          variant="row"
          icon="tags"
          title={t('home.more.prices')}
          onPress={() => navigate('PriceList')}
        />
        <LinkRow
          variant="row"
          icon="flag-checkered"
          title={t('home.trackDays.title')}
          onPress={() => navigate('TrackDays')}
        />
      </Group>
      <RewardRows />
      <Group label={t('home.more.account')}>
        <LinkRow
          variant="row"
          icon="bell"
          title={t('home.inbox')}
          trailing={unread}
          onPress={() => navigate('Inbox')}
        />
        <LinkRow
          variant="row"
          icon="user-cog"
          title={t('home.more.settings')}
          onPress={() => navigate('Profile')}
        />
      </Group>
      <Contact />
    </Screen>
  );
}
