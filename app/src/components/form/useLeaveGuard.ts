import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '../../store/confirm';

/** Asks before the screen, or the browser's tab, is closed while `hasUnsaved` says yes. */
export function useLeaveGuard(hasUnsaved: () => boolean): void {
  const navigation = use(NavigationContext);
  const mustAsk = useEffectEvent(hasUnsaved);

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', async (event) => {
        if (!mustAsk()) return;
        event.preventDefault();
        if (await confirmDiscard()) navigation.dispatch(event.data.action);
      }),
    [navigation],
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => {
      if (mustAsk()) event.preventDefault();
    };
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, []);
}
