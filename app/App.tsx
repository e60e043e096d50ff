import './global.css';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from './src/components/DataProvider';
import { DeviceRoot } from './src/components/DeviceRoot';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FetchAhead } from './src/components/FetchAhead';
import { useBoot } from './src/hooks/useBoot';
import { useSignedIn } from './src/hooks/useMe';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeRoot } from './src/theme/ThemeRoot';

export default function App(): ReactElement {
  const ready = useBoot();
  const signedIn = useSignedIn();
  return (
    <DataProvider>
      {ready && signedIn && <FetchAhead />}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceRoot>
          <ThemeRoot>
            <ErrorBoundary>{ready && <RootNavigator />}</ErrorBoundary>
          </ThemeRoot>
        </DeviceRoot>
      </SafeAreaProvider>
    </DataProvider>
  );
}
