import { ClubScreen } from '../../screens/club/ClubScreen';
import { InviteScreen } from '../../screens/club/InviteScreen';
import { WalletScreen } from '../../screens/club/WalletScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { StaffTrackDayFormScreen } from '../../screens/trackDays/StaffTrackDayFormScreen';
import { StaffTrackDayScreen } from '../../screens/trackDays/StaffTrackDayScreen';
import { StaffTrackDaysScreen } from '../../screens/trackDays/StaffTrackDaysScreen';
import { TrackDayScreen } from '../../screens/trackDays/TrackDayScreen';
import { TrackDaysScreen } from '../../screens/trackDays/TrackDaysScreen';
import type { Screens } from '../types';
import type { HomeRoutes } from './home';

export const homeScreens: Screens<Omit<HomeRoutes, 'Home'>> = {
  Club: ClubScreen,
  More: MoreScreen,
  Wallet: WalletScreen,
  Invite: InviteScreen,
  TrackDays: TrackDaysScreen,
  TrackDay: TrackDayScreen,
  StaffTrackDays: StaffTrackDaysScreen,
  StaffTrackDay: StaffTrackDayScreen,
  StaffTrackDayForm: StaffTrackDayFormScreen,
};
