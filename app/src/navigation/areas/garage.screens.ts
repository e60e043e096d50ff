import { CarScreen } from '../../screens/garage/car/CarScreen';
import { DueFormScreen } from '../../screens/garage/due/DueFormScreen';
import { CarFormScreen } from '../../screens/garage/form/CarFormScreen';
import { ArchiveScreen } from '../../screens/garage/list/ArchiveScreen';
import { GarageScreen } from '../../screens/garage/list/GarageScreen';
import { MileageScreen } from '../../screens/garage/mileage/MileageScreen';
import { HandOverScreen } from '../../screens/garage/selling/HandOverScreen';
import { TakeOverScreen } from '../../screens/garage/selling/TakeOverScreen';
import type { Screens } from '../types';
import type { GarageRoutes } from './garage';

export const garageScreens: Screens<GarageRoutes> = {
  Garage: GarageScreen,
  Car: CarScreen,
  CarForm: CarFormScreen,
  Mileage: MileageScreen,
  DueForm: DueFormScreen,
  HandOver: HandOverScreen,
  TakeOver: TakeOverScreen,
  CarArchive: ArchiveScreen,
};
