import { tourAppraiserTabs, tourFieldWork, tourReturnedWork } from './appraiserTours';
import { tourFirstLaunch, tourLongText, tourSignIn } from './edgeTours';
import { tourBank, tourSpecialist } from './officeTours';

/** Together these reach every screen, in its ordinary, empty, failing and offline states. */
export const TOURS = {
  'sign-in': tourSignIn,
  'first-launch': tourFirstLaunch,
  appraiser: tourAppraiserTabs,
  'field-work': tourFieldWork,
  returned: tourReturnedWork,
  specialist: tourSpecialist,
  bank: tourBank,
  'long-text': tourLongText,
};
