import type { ActiveJob, Home } from '@tuning/core/api/home';
import { formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Hero, type HeroAction, type HeroProps } from '../../components/Hero';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';

type Item = Omit<HeroProps, 'actions'> & { id: string };

function latestOf({ latestUpdate, startedAt }: ActiveJob): string {
  if (!latestUpdate) return t('home.job.started', { when: formatMoment(startedAt) });
  return latestUpdate.text;
}

/** Running jobs, then the next booking. The first is the hero; with none, the hero offers to book. */
export function Activity({
  home: { activeJobs, nextBooking },
  carId,
}: {
  home: Home;
  carId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  const items = [...activeJobs]
    .sort((a, b) => Number(b.carId === carId) - Number(a.carId === carId))
    .map((job): Item => ({
      id: job.id,
      gradient: 'violet',
      icon: 'tools',
      eyebrow: t('home.hero.live'),
      title: job.serviceName,
      subtitle: `${job.carName}\n${latestOf(job)}`,
      onPress: () => navigation.navigate('Job', { jobId: job.id }),
    }));
  if (nextBooking) {
    items.push({
      id: nextBooking.id,
      icon: 'calendar-check',
      eyebrow: t('home.hero.next', { status: t(`booking.status.${nextBooking.status}`) }),
      title: formatMoment(nextBooking.start),
      subtitle: `${nextBooking.serviceName} · ${nextBooking.carName}`,
      onPress: () => navigation.navigate('Booking', { bookingId: nextBooking.id }),
    });
  }
  const [first, ...others] = items;

  const actions: HeroAction[] = [
    { icon: 'calendar-alt', label: t('home.hero.bookings'), onPress: () => navigation.navigate('Bookings') },
    {
      icon: 'camera',
      label: t('home.hero.quote'),
      onPress: () => navigation.navigate('NewQuote', { carId }),
    },
    { icon: 'tags', label: t('home.hero.prices'), onPress: () => navigation.navigate('PriceList') },
  ];

  return (
    <>
      {first ? (
        <Hero {...first} actions={actions} />
      ) : (
        <Hero
          icon="tachometer-alt"
          title={t('home.hero.book')}
          subtitle={t('home.hero.bookDetail')}
          onPress={() => openTab('Book', carId ? { carId } : undefined)}
          actions={actions}
        />
      )}
      {others.map(({ id, icon, gradient, eyebrow, title, subtitle, onPress }) => (
        <LinkRow key={id} icon={icon} tone={gradient ? 'live' : 'info'} title={title} onPress={onPress}>
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
          <Text variant="badge" tone={gradient ? 'live' : 'info'}>
            {eyebrow}
          </Text>
        </LinkRow>
      ))}
    </>
  );
}
