import { useQueryClient } from '@tanstack/react-query';

/** For pulling down a screen that draws on several queries. Resolves when they have all answered. */
export function useRefreshAll(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}
