import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { usePalette } from '../theme/useTheme';

/** Pull to refresh. It spins only for a pull, not for fetches made in the background. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const { accent, panel } = usePalette();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async (): Promise<void> => {
    setPulled(true);
    try {
      await onRefresh();
    } finally {
      setPulled(false);
    }
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={panel}
    />
  );
}
