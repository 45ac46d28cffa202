import {ADMIN_TOUR, NEW_USER_TOUR} from './accountTours';
import {ENGINEER_TOUR, SIGNING_TOUR} from './engineerTours';
import {MANAGER_TOUR} from './managerTour';

export {openScreen} from './actions';

/** Each tour starts signed out, on the sample firm. */
export const TOURS = {
  'new user': NEW_USER_TOUR,
  engineer: ENGINEER_TOUR,
  signing: SIGNING_TOUR,
  manager: MANAGER_TOUR,
  administrator: ADMIN_TOUR,
};
