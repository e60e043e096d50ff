import type { ReactElement } from 'react';
import { signOut } from '../../api/signOut';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Identity } from '../../components/Identity';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { confirm } from '../../store/confirm';
import { AppSettings } from './AppSettings';
import { DetailsForm } from './DetailsForm';

async function askToSignOut(): Promise<void> {
  const agreed = await confirm({
    title: t('account.profile.signOutTitle'),
    message: t('account.profile.signOutMessage'),
    confirmLabel: t('account.profile.signOut'),
    danger: true,
  });
  if (agreed) await signOut();
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const me = useMe();
  return (
    <Screen title={t('account.profile.title')}>
      <Identity user={me} />
      <DetailsForm me={me} />
      <AppSettings />
      <Group label={t('account.profile.account')}>
        <LinkRow
          variant="row"
          icon="user-times"
          tone="bad"
          title={t('account.deletion.title')}
          subtitle={t('account.deletion.subtitle')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
      <Button
        variant="danger"
        icon="sign-out-alt"
        label={t('account.profile.signOut')}
        onPress={askToSignOut}
      />
    </Screen>
  );
}
