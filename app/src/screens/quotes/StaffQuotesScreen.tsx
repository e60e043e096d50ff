import type { StaffQuote } from '@tuning/core/api/quotes';
import { formatHours } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useQuoteInbox } from '../../hooks/quotes/useQuotes';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { QuoteBadge, QuoteRow } from './QuoteRow';

const VIEWS = ['pending', 'answered'] as const;

function formatWait(minutes: number): string {
  const hours = Math.max(minutes, 1) / 60;
  if (hours >= 24) return t('quotes.inbox.days', { count: Math.floor(hours / 24) });
  return formatHours(hours < 1 ? hours : Math.floor(hours));
}

/** The time waited while a quote is pending, in red after an hour. Later, its status. */
export function InboxBadge({ quote: { status, waitedMinutes } }: { quote: StaffQuote }): ReactElement {
  if (status !== 'pending') return <QuoteBadge status={status} />;
  return (
    <Badge
      icon="clock"
      tone={waitedMinutes < 60 ? 'accent' : 'bad'}
      label={t('quotes.inbox.waited', { time: formatWait(waitedMinutes) })}
    />
  );
}

export function StaffQuotesScreen({ navigation }: ScreenProps<'StaffQuotes'>): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('pending');
  const query = useQuoteInbox(view);
  const options = VIEWS.map((value) => ({ value, label: t(`quotes.status.${value}`) }));
  return (
    <Screen
      title={t('quotes.inbox.title')}
      scroll={false}
      width="list"
      top={<Segmented label={t('quotes.inbox.filter')} options={options} value={view} onChange={setView} />}
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="inbox"
            title={t(`quotes.inbox.empty.${view}.title`)}
            message={t(`quotes.inbox.empty.${view}.message`)}
          />
        }
        renderItem={(quote) => (
          <QuoteRow
            quote={quote}
            badge={<InboxBadge quote={quote} />}
            byline={quote.customerName}
            onPress={() => navigation.navigate('StaffQuote', { quoteId: quote.id })}
          />
        )}
      />
    </Screen>
  );
}
