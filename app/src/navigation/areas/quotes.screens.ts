import { NewQuoteScreen } from '../../screens/quotes/NewQuoteScreen';
import { QuoteScreen } from '../../screens/quotes/QuoteScreen';
import { QuotesScreen } from '../../screens/quotes/QuotesScreen';
import { StaffQuoteScreen } from '../../screens/quotes/StaffQuoteScreen';
import { StaffQuotesScreen } from '../../screens/quotes/StaffQuotesScreen';
import type { Screens } from '../types';
import type { QuotesRoutes } from './quotes';

export const quotesScreens: Screens<QuotesRoutes> = {
  Quotes: QuotesScreen,
  NewQuote: NewQuoteScreen,
  Quote: QuoteScreen,
  StaffQuotes: StaffQuotesScreen,
  StaffQuote: StaffQuoteScreen,
};
