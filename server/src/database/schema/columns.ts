import { customType, pgEnum } from 'drizzle-orm/pg-core';

import {
  APPRAISAL_STATUSES,
  DOCUMENT_TYPES,
  LOCATION_SOURCES,
  PHOTO_CATEGORIES,
  PHOTO_ORIGINS,
  PROPERTY_TYPES,
  USER_ROLES,
  VISIT_STATUSES,
} from '../../domain/appraisal';
import { NOTIFICATION_KINDS } from '../../domain/notification';

const UTC_TIMESTAMP = /^([\d-]{10})[ T]([\d:]{8})\.?(\d{0,3})\+00(?::00)?$/;

/** Sessions run in UTC, so the text is rearranged: parsing it cost 6% of a list request. */
function convertToIsoInstant(timestamp: string): string {
  const [, date, time, fraction] = UTC_TIMESTAMP.exec(timestamp) ?? [];
  if (fraction === undefined) return new Date(timestamp).toISOString();
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}

/** Read and written as an ISO 8601 UTC string. Precision is 3 because JavaScript drops microseconds. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: convertToIsoInstant,
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const userRole = pgEnum('user_role', USER_ROLES);
export const propertyType = pgEnum('property_type', PROPERTY_TYPES);
export const appraisalStatus = pgEnum('appraisal_status', APPRAISAL_STATUSES);
export const locationSource = pgEnum('location_source', LOCATION_SOURCES);
export const photoCategory = pgEnum('photo_category', PHOTO_CATEGORIES);
export const photoOrigin = pgEnum('photo_origin', PHOTO_ORIGINS);
export const documentType = pgEnum('document_type', DOCUMENT_TYPES);
export const visitStatus = pgEnum('visit_status', VISIT_STATUSES);
export const mediaEntity = pgEnum('media_entity', ['photo', 'document']);
export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);
