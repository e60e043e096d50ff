import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '../api/http';
import { setOnline } from '../store/connection';
import { useOnline } from './useOnline';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Keeps the connection's state true. The device's word is only a hint, since it calls a Wi-Fi without
 * internet connected, and a computer that runs the server itself offline; the server's answer decides.
 */
export function useConnectionWatch(): void {
  const online = useOnline();

  useEffect(() => {
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else void probeServer();
    });
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      network.remove();
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    onlineManager.setOnline(online);
    if (online) return;
    const timer = setInterval(() => focusManager.isFocused() && void probeServer(), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [online]);
}
