import { QUOTE_EXPIRY_DAYS, type Quote } from '@tuning/core/api/quotes';
import { formatMoney } from '@tuning/core/format';
import { priceWork } from '@tuning/core/pricing';
import { TIER_TERMS } from '@tuning/core/tiers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { KeyValue } from '../../components/KeyValue';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useQuote } from '../../hooks/quotes/useQuotes';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { confirm } from '../../store/confirm';
import { toastError } from '../../store/toast';
import { ReplyCard, RequestCard } from './QuoteParts';
import { QuoteBadge } from './QuoteRow';

function Decision({ quote: { id, carId, priceItemId } }: { quote: Quote }): ReactElement {
  const openTab = useOpenTab();
  const decline = useWrite('PATCH /quotes/:id/decline', { onError: toastError });
  async function askToDecline(): Promise<void> {
    const agreed = await confirm({
      title: t('quotes.detail.declineTitle'),
      message: t('quotes.detail.declineMessage'),
      confirmLabel: t('quotes.detail.declineConfirm'),
      danger: true,
    });
    if (agreed) decline.mutate({ params: { id } });
  }

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <Button
        write="quiet"
        variant="secondary"
        label={t('quotes.detail.decline')}
        loading={decline.isPending}
        className="grow"
        onPress={askToDecline}
      />
      <Button
        write
        icon="calendar-check"
        label={t('quotes.detail.book')}
        className="grow-[2] basis-[10rem]"
        onPress={() => openTab('Book', { quoteId: id, carId, priceItemId: priceItemId ?? undefined })}
      />
    </View>
  );
}

function NextStep({ quote }: { quote: Quote }): ReactElement {
  const navigation = useAppNavigation();
  const { status, bookingId, carId } = quote;
  if (status === 'answered') return <Decision quote={quote} />;
  if (bookingId !== null) {
    return (
      <Button
        label={t('quotes.detail.openBooking')}
        onPress={() => navigation.navigate('Booking', { bookingId })}
      />
    );
  }
  return (
    <Button
      write
      variant="secondary"
      label={t('quotes.detail.askAgain')}
      onPress={() => navigation.navigate('NewQuote', { carId })}
    />
  );
}

function OwnPrice({ quote: { status, priceCents } }: { quote: Quote }): ReactElement | null {
  const { discountPct } = TIER_TERMS[useMe().tier];
  if (status !== 'answered' || priceCents === null || discountPct === 0) return null;
  const { dueCents } = priceWork({ workCents: priceCents, discountPct });
  return (
    <KeyValue
      tone="good"
      label={t('quotes.detail.yourPrice', { pct: discountPct })}
      value={formatMoney(dueCents)}
    />
  );
}

export function QuoteScreen({ route }: ScreenProps<'Quote'>): ReactElement {
  const query = useQuote(route.params.quoteId);
  const { data } = query;
  return (
    <Screen
      title={t('quotes.one')}
      onRefresh={query.refetch}
      footer={data && data.status !== 'pending' && <NextStep quote={data} />}
    >
      <QueryView query={query}>
        {(quote) => (
          <>
            <LinkRow
              icon="car"
              title={quote.carName}
              subtitle={quote.carPlate}
              trailing={<QuoteBadge status={quote.status} />}
            />
            {quote.status === 'pending' && (
              <Notice icon="hourglass-half" message={t('quotes.detail.pending')} />
            )}
            {quote.status === 'expired' && (
              <Notice tone="neutral" message={t('quotes.detail.expired', { days: QUOTE_EXPIRY_DAYS })} />
            )}
            <ReplyCard quote={quote}>
              <OwnPrice quote={quote} />
            </ReplyCard>
            <RequestCard quote={quote} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
