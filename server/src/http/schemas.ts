import { z } from 'zod';

import type { JsonValue } from '../domain/appraisal';

/** Lower case only, because ids are compared as strings and PostgreSQL returns lower case. */
export const idSchema = z.uuid().lowercase();

export const idParamsSchema = z.object({ id: idSchema });

/** Years 1900 to 2999, which PostgreSQL and JavaScript both represent exactly. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => /^(19|2\d)/.test(text), 'The year must be between 1900 and 2999')
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));

// PostgreSQL has no year 0.
export const dateSchema = z.iso.date().refine((date) => !date.startsWith('0000'), 'Invalid year');

/** Input comes from JSON.parse, so it needs no further check to be a JSON value. */
export const jsonValueSchema = z.custom<JsonValue>((value) => value !== undefined);

export const emptyResponseSchema = z.object({});
