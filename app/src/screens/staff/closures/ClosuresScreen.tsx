import type { Closure } from '@tuning/core/api/closures';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LinkRow } from '../../../components/LinkRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useClosures } from '../../../hooks/staff/useSettings';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { confirm } from '../../../store/confirm';
import { toast, toastError } from '../../../store/toast';
import { spanOfDays } from '../labels';

function ClosureRow({ closure: { from, to, reason } }: { closure: Closure }): ReactElement {
  const days = spanOfDays({ from, to });
  const action = t('staff.closures.reopen');
  const reopen = useWrite('DELETE /staff/closures', {
    onSuccess: () => toast(t('staff.closures.reopened')),
    onError: toastError,
  });

  async function ask(): Promise<void> {
    const question = {
      title: t('staff.closures.reopenQuestion', { days }),
      message: t('staff.closures.reopenDetail'),
    };
    if (await confirm({ ...question, confirmLabel: action })) reopen.mutate({ query: { from, to } });
  }

  return (
    <LinkRow
      icon="door-closed"
      title={days}
      subtitle={reason ?? undefined}
      trailing={
        <Button
          small
          write="quiet"
          variant="secondary"
          label={action}
          spokenLabel={t('staff.action', { action, subject: days })}
          loading={reopen.isPending}
          onPress={ask}
        />
      }
    />
  );
}

export function ClosuresScreen({ navigation }: ScreenProps<'StaffClosures'>): ReactElement {
  const query = useClosures();
  return (
    <Screen
      title={t('staff.closures.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          write
          icon="plus"
          label={t('staff.closures.add')}
          onPress={() => navigation.navigate('StaffNewClosure')}
        />
      }
    >
      <QueryView query={query}>
        {(closures) =>
          closures.length === 0 ? (
            <EmptyState
              icon="door-open"
              title={t('staff.closures.noneTitle')}
              message={t('staff.closures.noneMessage')}
            />
          ) : (
            closures.map((closure) => <ClosureRow key={closure.from} closure={closure} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
