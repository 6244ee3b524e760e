import type { CapturedLocation } from '@domain/appraisal';
import { calculateDistanceM, type Coordinates } from '@domain/distance';

import type { LocationReading } from '../services';

export const NUDGE_DISTANCE_M = 5;
/** How far past the accuracy circle a pin may move and still count as an adjusted GPS fix. */
const MAX_ADJUSTMENT_M = 100;
const METERS_PER_DEGREE = 111_320;

export interface PinDraft extends Omit<CapturedLocation, 'locationCapturedAt'> {
  /** The center of the accuracy circle; null for a pin that was placed by hand. */
  fix: Coordinates | null;
}

export function createReadingDraft({ lat, lng, accuracyM, isMocked }: LocationReading): PinDraft {
  return {
    lat,
    lng,
    gpsAccuracyM: accuracyM,
    locationSource: 'gps',
    locationMocked: isMocked,
    fix: { lat, lng },
  };
}

export function createManualDraft({ lat, lng }: Coordinates): PinDraft {
  return {
    lat,
    lng,
    gpsAccuracyM: null,
    locationSource: 'manual',
    locationMocked: false,
    fix: null,
  };
}

export function createSavedDraft(location: CapturedLocation): PinDraft {
  const { lat, lng, locationSource } = location;
  return { ...location, fix: locationSource === 'manual' ? null : { lat, lng } };
}

/** A pin moved far from its fix becomes manual, because the fix's accuracy no longer describes it. */
export function movePin(draft: PinDraft | null, { lat, lng }: Coordinates): PinDraft {
  const manualDraft = createManualDraft({ lat, lng });
  if (!draft?.fix) return manualDraft;
  const maxDistanceM = (draft.gpsAccuracyM ?? 0) + MAX_ADJUSTMENT_M;
  if (calculateDistanceM(draft.fix, { lat, lng }) > maxDistanceM) return manualDraft;
  return { ...draft, lat, lng, locationSource: 'adjusted' };
}

/** northSteps and eastSteps are multiples of NUDGE_DISTANCE_M, and may be negative. */
export function nudgeCoordinates(
  { lat, lng }: Coordinates,
  northSteps: number,
  eastSteps: number,
): Coordinates {
  const stepDegrees = NUDGE_DISTANCE_M / METERS_PER_DEGREE;
  const clampDegrees = (degrees: number, limit: number): number =>
    Math.max(-limit, Math.min(limit, degrees));
  return {
    lat: clampDegrees(lat + northSteps * stepDegrees, 90),
    lng: clampDegrees(lng + (eastSteps * stepDegrees) / Math.cos((lat * Math.PI) / 180), 180),
  };
}
