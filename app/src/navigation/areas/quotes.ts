import type { Paths } from '../paths';

export type QuotesRoutes = {
  Quotes: undefined;
  NewQuote: { carId?: string } | undefined;
  Quote: { quoteId: string };
  StaffQuotes: undefined;
  StaffQuote: { quoteId: string };
};

export const quotesPaths: Paths<QuotesRoutes> = {
  Quotes: 'quotes',
  NewQuote: 'new-quote',
  Quote: 'quotes/:quoteId',
  StaffQuotes: 'staff/quotes',
  StaffQuote: 'staff/quotes/:quoteId',
};
