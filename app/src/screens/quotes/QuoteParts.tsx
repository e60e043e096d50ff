import type { Quote } from '@tuning/core/api/quotes';
import { formatHours, formatMoment, formatMoney } from '@tuning/core/format';
import type { PropsWithChildren, ReactElement } from 'react';
import { SectionCard } from '../../components/Card';
import { KeyValue } from '../../components/KeyValue';
import { MediaStrip } from '../../components/media/MediaStrip';
import { StatTile, TileRow } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export function RequestCard({ quote }: { quote: Quote }): ReactElement {
  return (
    <SectionCard title={t('quotes.detail.request')}>
      <Text selectable>{quote.description}</Text>
      <MediaStrip media={quote.photos} />
      <Text variant="secondary">{t('quotes.detail.asked', { when: formatMoment(quote.createdAt) })}</Text>
    </SectionCard>
  );
}

export function ReplyCard({ quote, children }: PropsWithChildren<{ quote: Quote }>): ReactElement | null {
  const { priceCents, durationHours, serviceName, answeredAt } = quote;
  if (priceCents === null || durationHours === null || serviceName === null || answeredAt === null)
    return null;
  return (
    <SectionCard title={t('quotes.detail.reply')}>
      <TileRow>
        <StatTile inset tone="accent" label={t('quotes.detail.price')} value={formatMoney(priceCents)} />
        <StatTile inset label={t('quotes.detail.duration')} value={formatHours(durationHours)} />
      </TileRow>
      {children}
      <KeyValue label={t('quotes.detail.service')} value={serviceName} />
      <KeyValue label={t('quotes.detail.answeredAt')} value={formatMoment(answeredAt)} />
    </SectionCard>
  );
}
