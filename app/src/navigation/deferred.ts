import { accountScreens } from './areas/account.screens';
import { bookingScreens } from './areas/booking.screens';
import { garageScreens } from './areas/garage.screens';
import { homeScreens } from './areas/home.screens';
import { jobsScreens } from './areas/jobs.screens';
import { quotesScreens } from './areas/quotes.screens';
import { serviceBookScreens } from './areas/serviceBook.screens';
import { staffScreens } from './areas/staff.screens';

export { OverlayHost } from '../components/OverlayHost';

/** Every screen but Home. On the web this file and all that it imports are the second download. */
export const screens = {
  ...accountScreens,
  ...bookingScreens,
  ...garageScreens,
  ...homeScreens,
  ...jobsScreens,
  ...quotesScreens,
  ...serviceBookScreens,
  ...staffScreens,
};
