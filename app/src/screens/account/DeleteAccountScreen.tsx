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

export function DeleteAccountScreen(): ReactElement {
  const { walletCents } = useMe();
  const deletion = useDeleteAccount(() => toast(t('account.deletion.done')));
  const credits =
    walletCents > 0
      ? t('account.deletion.credits', { amount: formatMoney(walletCents) })
      : t('account.deletion.noCredits');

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
        <LinkRow
          variant="row"
          tone="bad"
          icon="calendar-times"
          title={t('account.deletion.bookings')}
          subtitle={t('account.deletion.bookingsDetail')}
        />
        <LinkRow
          variant="row"
          tone="bad"
          icon="wallet"
          title={credits}
          subtitle={t('account.deletion.creditsDetail')}
        />
        <LinkRow
          variant="row"
          tone="bad"
          icon="eraser"
          title={t('account.deletion.erased')}
          subtitle={t('account.deletion.erasedDetail')}
        />
        <LinkRow
          variant="row"
          tone="neutral"
          icon="archive"
          title={t('account.deletion.kept')}
          subtitle={t('account.deletion.keptDetail')}
        />
      </Group>
    </Screen>
  );
}
