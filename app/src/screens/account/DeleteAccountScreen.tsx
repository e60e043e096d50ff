import { formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import { confirm } from '../../store/confirm';
import { toast } from '../../store/toast';

const consequences = [
  { key: 'bookings', icon: 'calendar-times', tone: 'bad' },
  { key: 'credits', icon: 'wallet', tone: 'bad' },
  { key: 'erased', icon: 'eraser', tone: 'bad' },
  { key: 'kept', icon: 'archive', tone: 'neutral' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { walletCents } = useMe();
  const deletion = useDeleteAccount(() => toast(t('account.deletion.done')));

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          {deletion.error && <Notice tone="bad" message={deletion.error.message} />}
          <Button
            write
            variant="danger"
            icon="trash"
            label={t('account.deletion.submit')}
            loading={deletion.isPending}
            onPress={askToDelete}
          />
        </>
      }
    >
      <Notice icon="exclamation-triangle" message={t('account.deletion.warning')} />
      <Group label={t('account.deletion.whatHappens')}>
        {consequences.map(({ key, icon, tone }) => (
          <LinkRow
            key={key}
            variant="row"
            icon={icon}
            tone={tone}
            title={t(`account.deletion.${key}.title`, {
              count: walletCents,
              amount: formatMoney(walletCents),
            })}
            subtitle={t(`account.deletion.${key}.detail`)}
          />
        ))}
      </Group>
    </Screen>
  );
}
