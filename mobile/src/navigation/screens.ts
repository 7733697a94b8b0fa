import { bookingScreens } from '../screens/Booking/routes';
import { carShareScreens } from '../screens/CarShare/routes';
import { chatScreens } from '../screens/Chat/routes';
import { companyScreens } from '../screens/Company/routes';
import { driverScreens } from '../screens/Driver/routes';
import { inboxScreens } from '../screens/Inbox/routes';
import { parentScreens } from '../screens/Parent/routes';
import { partnerScreens } from '../screens/Partner/routes';
import { profileScreens } from '../screens/Profile/routes';
import { rentalScreens } from '../screens/Rentals/routes';
import { requestScreens } from '../screens/Requests/routes';
import { riderScreens } from '../screens/Rider/routes';
import { RoleTabs } from './RoleTabs';
import type { Screens } from './types';

/** Typed whole, so that a route declared without a screen does not compile. */
export const screens: Screens = {
  Tabs: RoleTabs,
  ...riderScreens,
  ...driverScreens,
  ...chatScreens,
  ...inboxScreens,
  ...bookingScreens,
  ...companyScreens,
  ...requestScreens,
  ...carShareScreens,
  ...rentalScreens,
  ...parentScreens,
  ...partnerScreens,
  ...profileScreens,
};
