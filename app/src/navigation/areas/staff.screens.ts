import { BoardScreen } from '../../screens/staff/board/BoardScreen';
import { StaffBookingScreen } from '../../screens/staff/booking/StaffBookingScreen';
import { ClosuresScreen } from '../../screens/staff/closures/ClosuresScreen';
import { NewClosureScreen } from '../../screens/staff/closures/NewClosureScreen';
import { ConsoleScreen } from '../../screens/staff/console/ConsoleScreen';
import { CustomerScreen } from '../../screens/staff/customers/CustomerScreen';
import { NewBookingScreen } from '../../screens/staff/customers/NewBookingScreen';
import { SearchScreen } from '../../screens/staff/customers/SearchScreen';
import { PricesScreen } from '../../screens/staff/settings/PricesScreen';
import { SettingsScreen } from '../../screens/staff/settings/SettingsScreen';
import { SlotsScreen } from '../../screens/staff/settings/SlotsScreen';
import { TeamScreen } from '../../screens/staff/settings/TeamScreen';
import type { Screens } from '../types';
import type { StaffRoutes } from './staff';

export const staffScreens: Screens<StaffRoutes> = {
  StaffConsole: ConsoleScreen,
  StaffBooking: StaffBookingScreen,
  StaffBoard: BoardScreen,
  StaffSearch: SearchScreen,
  StaffCustomer: CustomerScreen,
  StaffNewBooking: NewBookingScreen,
  StaffSettings: SettingsScreen,
  StaffSlots: SlotsScreen,
  StaffPrices: PricesScreen,
  StaffClosures: ClosuresScreen,
  StaffNewClosure: NewClosureScreen,
  StaffTeam: TeamScreen,
};
