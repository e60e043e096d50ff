import './global.css';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from './src/components/DataProvider';
import { DeviceRoot } from './src/components/DeviceRoot';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { useBoot } from './src/hooks/useBoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemeRoot } from './src/theme/ThemeRoot';

export default function App(): ReactElement {
  const ready = useBoot();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceRoot>
        <ThemeRoot>
          <ErrorBoundary>
            <DataProvider>{ready && <RootNavigator />}</DataProvider>
          </ErrorBoundary>
        </ThemeRoot>
      </DeviceRoot>
    </SafeAreaProvider>
  );
}
