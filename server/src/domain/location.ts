import type { AppraisalLocation, CapturedLocation } from './appraisal';

/** Returns null until a location has been confirmed. */
export function getCapturedLocation(appraisal: AppraisalLocation): CapturedLocation | null {
  const { lat, lng, gpsAccuracyM, locationCapturedAt, locationSource } = appraisal;
  if (lat === null || lng === null || locationCapturedAt === null || locationSource === null) {
    return null;
  }
  const locationMocked = appraisal.locationMocked ?? false;
  return { lat, lng, gpsAccuracyM, locationCapturedAt, locationSource, locationMocked };
}
