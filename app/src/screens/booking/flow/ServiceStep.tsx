import { Fragment, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Group, GroupLabel } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../i18n';
import { haptics } from '../../../services/haptics';
import { choose } from '../../../store/bookingDraft';
import { ServiceDetails } from '../ServiceDetails';
import { groupServices } from '../serviceGroups';

export function ServiceStep({
  flow: { services, service, car, quote },
}: {
  flow: BookingFlow;
}): ReactElement {
  const navigation = useAppNavigation();
  const { tier } = useMe();
  const offered = (services.data ?? []).filter(
    ({ id, bookable, category }) => bookable && (category !== 'other' || id === service?.id),
  );

  function pick(priceItemId: string): void {
    haptics.select();
    choose({
      priceItemId,
      carId: car?.id,
      quoteId: priceItemId === quote?.priceItemId ? quote.id : undefined,
    });
  }

  return (
    <>
      {offered.length === 0 && (
        <EmptyState
          icon="tools"
          title={t('booking.service.noneTitle')}
          message={t('booking.service.noneMessage')}
        />
      )}
      {groupServices(offered).map(({ name, items }) => (
        <Fragment key={name}>
          <GroupLabel>{t(`booking.service.group.${name}`)}</GroupLabel>
          {items.map((item) => (
            <Card
              key={item.id}
              outline={item.id === service?.id ? 'accent' : 'neutral'}
              onPress={() => pick(item.id)}
            >
              <ServiceDetails item={item} tier={tier} />
            </Card>
          ))}
        </Fragment>
      ))}
      <Group label={t('booking.service.somethingElse')}>
        <LinkRow
          variant="row"
          icon="file-invoice"
          title={t('booking.service.quote')}
          subtitle={t('booking.service.quoteHint')}
          onPress={() => navigation.navigate('NewQuote', { carId: car?.id })}
        />
        <LinkRow
          variant="row"
          icon="tags"
          title={t('booking.service.allPrices')}
          onPress={() => navigation.navigate('PriceList')}
        />
      </Group>
    </>
  );
}
