import type { InterestedCustomer, TrackDay } from '@tuning/core/api/trackDays';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { GroupLabel } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/LinkRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useInterestedCustomers, useTrackDay } from '../../hooks/home/useTrackDays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { openPhone } from '../../services/otherApps';
import { confirm } from '../../store/confirm';
import { toast, toastError } from '../../store/toast';
import { TrackDayCard } from './TrackDayCard';

function Actions({ trackDay: { id, title } }: { trackDay: TrackDay }): ReactElement {
  const navigation = useAppNavigation();
  const removal = useWrite('DELETE /staff/track-days/:id', {
    onSuccess: () => {
      toast(t('home.trackDayEditor.deleted'));
      navigation.goBack();
    },
    onError: toastError,
  });
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('home.trackDayEditor.deleteTitle', { title }),
      message: t('home.trackDayEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) removal.mutate({ params: { id } });
  };
  return (
    <>
      <IconButton
        write
        icon="pen"
        label={t('home.trackDayEditor.edit')}
        onPress={() => navigation.navigate('StaffTrackDayForm', { trackDayId: id })}
      />
      <IconButton write icon="trash" tone="bad" label={t('home.trackDayEditor.delete')} onPress={remove} />
    </>
  );
}

function CustomerRow({ customer: { name, email, phone } }: { customer: InterestedCustomer }): ReactElement {
  return (
    <LinkRow
      icon="user"
      title={name}
      subtitle={[email, phone].filter(Boolean).join('\n')}
      trailing={
        phone && (
          <IconButton
            icon="phone-alt"
            tone="accent"
            label={t('home.trackDayEditor.call', { name })}
            onPress={() => openPhone(phone)}
          />
        )
      }
    />
  );
}

export function StaffTrackDayScreen({ route }: ScreenProps<'StaffTrackDay'>): ReactElement {
  const { trackDayId } = route.params;
  const trackDay = useTrackDay(trackDayId).data;
  return (
    <Screen
      title={t('home.trackDays.one')}
      scroll={false}
      actions={trackDay && <Actions trackDay={trackDay} />}
    >
      <PagedList
        query={useInterestedCustomers(trackDayId)}
        header={
          trackDay && (
            <>
              <TrackDayCard forStaff trackDay={trackDay} />
              <GroupLabel>{t('home.trackDayEditor.who')}</GroupLabel>
            </>
          )
        }
        renderItem={(customer) => <CustomerRow customer={customer} />}
        empty={
          <EmptyState
            icon="users"
            title={t('home.trackDayEditor.nobody')}
            message={t('home.trackDayEditor.nobodyDetail')}
          />
        }
      />
    </Screen>
  );
}
