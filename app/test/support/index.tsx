import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
// Before the app, whose HTTP client copies axios's defaults when it loads.
import { resetNetwork } from './network';
import App from '../../App';
import '../../index';
import { queryClient } from '../../src/api/queryClient';
import { openAccountStorage } from '../../src/store/accountStorage';
import { useQuestion } from '../../src/store/confirm';
import { setOnline } from '../../src/store/connection';
import { useSession } from '../../src/store/session';
import { hideToast } from '../../src/store/toast';
import { phone, resetPhone } from './phone';
import { closeShop, stopShopProcess, type Account } from './remoteShop';

export { fill, findButton, press } from './controls';
export { force, requestsTo, setConnected } from './network';
export { startShop, type Account, type RemoteShop } from './remoteShop';
export { phone };

/** Ends the app's process: what is in memory goes, and what is on the phone stays. */
export async function closeApp() {
  cleanup();
  // The stores write their reset state somewhere, and it must not be over the account's.
  await openAccountStorage('closed');
  useSession.setState({ token: null, user: null });
  useQuestion.setState({ asked: null });
  queryClient.clear();
  hideToast();
  setOnline(true);
}

/** Launches the whole app at one of its paths. `as` signs in; without it, the phone's stored session counts. */
export async function openApp(path = '/', { as }: { as?: Account } = {}) {
  await closeApp();
  if (as) {
    phone.keychain.set('session.token', as.token);
    await AsyncStorage.setItem('session.user', JSON.stringify(as.user));
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === '/' ? null : `tuningworkshop:/${path}`);
  render(<App />);
}

afterEach(async () => {
  await closeApp();
  await closeShop();
  await AsyncStorage.clear();
  resetPhone();
  resetNetwork();
  jest.clearAllMocks();
});

afterAll(stopShopProcess);
