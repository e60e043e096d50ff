import type { User } from '@tuning/core/api/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { openDirections, openPhone } from '../../services/otherApps';
import { toast } from '../../store/toast';
import { RewardRows } from '../club/RewardRows';
import { tierLooks } from '../club/tierLooks';

function Identity({ me }: { me: User }): ReactElement {
  return (
    <View className="items-center gap-1 pt-1">
      <Avatar large name={me.name} tier={me.tier} />
      <Text variant="subject" className="mt-1 max-w-full text-center">
        {me.name}
      </Text>
      <Text tone="muted" className="mb-1 max-w-full text-center">
        {me.email}
      </Text>
      <Badge
        tone="accent"
        icon={tierLooks[me.tier].icon}
        label={t('home.tiles.member', { tier: t(`common.tiers.${me.tier}`) })}
      />
    </View>
  );
}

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
      <Identity me={me} />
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
