import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { t } from '../../i18n';
import { toast } from '../../store/toast';
import { useTheme } from '../../theme/useTheme';

export function AppSettings(): ReactElement {
  const { theme, setTheme } = useTheme();
  const { status, enable } = useNotificationPermission();

  async function turnOnNotifications(): Promise<void> {
    if (!(await enable())) toast(t('account.notifications.useSiteSettings'), { tone: 'info' });
  }

  return (
    <Group label={t('account.profile.app')}>
      <SwitchRow
        variant="row"
        icon="moon"
        label={t('account.profile.darkTheme')}
        value={theme === 'dark'}
        onChange={(dark) => setTheme(dark ? 'dark' : 'light')}
      />
      {status && (
        <LinkRow
          variant="row"
          icon="bell"
          title={t('account.notifications.title')}
          subtitle={t(`account.notifications.detail.${status}`)}
          trailing={
            <Badge
              tone={status === 'granted' ? 'good' : 'neutral'}
              label={t(`account.notifications.status.${status}`)}
            />
          }
          onPress={status === 'granted' ? undefined : turnOnNotifications}
        />
      )}
    </Group>
  );
}
