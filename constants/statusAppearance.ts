import type Ionicons from '@expo/vector-icons/Ionicons';

import type { AppraisalStatus, PhotoCategory, PropertyType, VisitStatus } from '@domain/appraisal';

import type { Tone } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<AppraisalStatus, Appearance> = {
  assigned: { tone: 'neutral', icon: 'clipboard' },
  scheduled: { tone: 'info', icon: 'calendar' },
  visited: { tone: 'progress', icon: 'footsteps' },
  in_review: { tone: 'review', icon: 'eye' },
  returned: { tone: 'danger', icon: 'arrow-undo' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  delivered: { tone: 'solid', icon: 'ribbon' },
};

export const SYNC_APPEARANCE = {
  pending: { tone: 'warning', icon: 'time' },
  uploading: { tone: 'info', icon: 'cloud-upload' },
  synced: { tone: 'success', icon: 'cloud-done' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} satisfies Record<string, Appearance>;

export const PROPERTY_TYPE_ICONS: Record<PropertyType, IconName> = {
  house: 'home',
  apartment: 'business',
  land: 'map',
  commercial: 'storefront',
  warehouse: 'cube',
};

export const VISIT_APPEARANCE: Record<VisitStatus, Appearance> = {
  planned: { tone: 'info', icon: 'calendar' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export const PHOTO_CATEGORY_ICONS: Record<PhotoCategory, IconName> = {
  facade: 'home',
  interior: 'bed',
  kitchen: 'restaurant',
  bathrooms: 'water',
  surroundings: 'trail-sign',
  other: 'apps',
};
