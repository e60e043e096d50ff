import { useState, type ReactElement } from 'react';
import { WorkshopTimeNote } from '../../components/booking/WorkshopTimeNote';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useAvailability } from '../../hooks/booking/useAvailability';
import { useBookings } from '../../hooks/booking/useBookings';
import { useWaitlist } from '../../hooks/booking/useWaitlist';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { BookingCard } from './BookingCard';
import { WaitingList } from './WaitingList';

const VIEWS = ['upcoming', 'past', 'waiting'] as const;

export function BookingsScreen(): ReactElement {
  const openTab = useOpenTab();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const lists = { upcoming: useBookings('upcoming'), past: useBookings('past') };
  const waitlist = useWaitlist();
  // Fetched ahead for "Book again".
  useAvailability();

  return (
    <Screen
      title={t('booking.list.title')}
      scroll={view === 'waiting'}
      onRefresh={waitlist.refetch}
      top={
        <>
          <Segmented
            label={t('booking.list.title')}
            options={VIEWS.map((value) => ({ value, label: t(`booking.list.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <WorkshopTimeNote at={lists.upcoming.data?.items[0]?.start} />
        </>
      }
    >
      {view === 'waiting' ? (
        <WaitingList query={waitlist} />
      ) : (
        <PagedList
          key={view}
          query={lists[view]}
          renderItem={(booking) => <BookingCard booking={booking} />}
          empty={
            <EmptyState
              icon="calendar-alt"
              title={t(`booking.list.none.${view}`)}
              message={t(`booking.list.hint.${view}`)}
              action={{ label: t('booking.flow.title'), write: true, onPress: () => openTab('Book') }}
            />
          }
        />
      )}
    </Screen>
  );
}
