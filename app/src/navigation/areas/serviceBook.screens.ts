import { EntryFormScreen } from '../../screens/serviceBook/EntryFormScreen';
import { ImportScreen } from '../../screens/serviceBook/ImportScreen';
import { ServiceBookScreen } from '../../screens/serviceBook/ServiceBookScreen';
import { StaffDynoScreen } from '../../screens/serviceBook/StaffDynoScreen';
import type { Screens } from '../types';
import type { ServiceBookRoutes } from './serviceBook';

export const serviceBookScreens: Screens<ServiceBookRoutes> = {
  ServiceBook: ServiceBookScreen,
  EntryForm: EntryFormScreen,
  ImportBook: ImportScreen,
  StaffDyno: StaffDynoScreen,
};
