import { formatDate } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useQuotes } from '../../hooks/quotes/useQuotes';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { QuoteBadge, QuoteRow } from './QuoteRow';

export function QuotesScreen({ navigation }: ScreenProps<'Quotes'>): ReactElement {
  const query = useQuotes();
  return (
    <Screen
      title={t('quotes.title')}
      scroll={false}
      footer={
        <Button
          write
          icon="plus"
          label={t('quotes.form.title')}
          onPress={() => navigation.navigate('NewQuote')}
        />
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState icon="file-invoice" title={t('quotes.emptyTitle')} message={t('quotes.emptyMessage')} />
        }
        renderItem={(quote) => (
          <QuoteRow
            quote={quote}
            badge={<QuoteBadge status={quote.status} />}
            byline={formatDate(quote.createdAt)}
            onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
          />
        )}
      />
    </Screen>
  );
}
