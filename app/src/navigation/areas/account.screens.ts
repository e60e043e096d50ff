import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { InboxScreen } from '../../screens/account/InboxScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { WelcomeScreen } from '../../screens/account/WelcomeScreen';
import type { Screens } from '../types';
import type { AccountRoutes } from './account';

export const accountScreens: Screens<AccountRoutes> = {
  Welcome: WelcomeScreen,
  Profile: ProfileScreen,
  Inbox: InboxScreen,
  DeleteAccount: DeleteAccountScreen,
};
