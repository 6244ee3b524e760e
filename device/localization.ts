import { getCalendars, getLocales } from 'expo-localization';

import type { LocalizationService } from '@/lib/services';

export const localization: LocalizationService = {
  getLocaleTag() {
    // languageTag omits the Region setting, which is what decides number and date formats on iOS.
    const { languageCode, regionCode, languageTag } = getLocales()[0];
    return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  },
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
