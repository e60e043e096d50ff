import type { User } from '@tuning/core/api/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { Wordmark } from '../../components/Wordmark';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';

export function HomeHeader({ me }: { me: User }): ReactElement {
  const navigation = useAppNavigation();
  const name = useWorkshop().data?.name;
  return (
    <View className="-mr-1.5 -mt-1.5 flex-row items-center gap-1">
      <View className="flex-1">{name ? <Wordmark name={name} variant="subject" /> : null}</View>
      <Tappable
        label={t('home.profile')}
        onPress={() => navigation.navigate('Profile')}
        className="items-center justify-center rounded-full"
      >
        <Avatar name={me.name} tier={me.tier} />
      </Tappable>
      <IconButton
        icon="bell"
        label={t('home.inbox')}
        count={me.unreadNotices}
        onPress={() => navigation.navigate('Inbox')}
      />
    </View>
  );
}
