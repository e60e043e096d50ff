import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { queryClient } from '../api/queryClient';
import { useConnectionWatch } from '../hooks/useConnectionWatch';

export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  useConnectionWatch();
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
