import type { DueItem } from '@tuning/core/api/dueItems';
import { formatDue } from '@tuning/core/dueText';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { t } from '../../i18n';
import { toast } from '../../store/toast';

export function DueNotice({ item }: { item: DueItem }): ReactElement {
  const openTab = useOpenTab();
  const overdue = item.state === 'overdue';
  return (
    <Notice
      icon="oil-can"
      tone={overdue ? 'bad' : 'accent'}
      title={t(overdue ? 'home.due.overdue' : 'home.due.next')}
      message={`${item.title} · ${formatDue(item)}`}
      onPress={() => openTab('Book', item.booking)}
    />
  );
}

export function UpdatesHint(): ReactElement | null {
  const { status, enable } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  const ask = async (): Promise<void> => {
    if (!(await enable())) toast(t('account.notifications.useSiteSettings'), { tone: 'info' });
  };
  return (
    <LinkRow
      icon="bell"
      tone="info"
      title={t('home.updates.action')}
      subtitle={t('home.updates.message')}
      onPress={ask}
    />
  );
}
