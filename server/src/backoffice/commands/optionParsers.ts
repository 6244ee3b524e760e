import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { COUNTRY_CODES } from '../../domain/countries';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/limits';

/** Turns a schema into a commander parser, whose error names the option and the value. */
export function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

export const parseText = createOptionParser(
  z.string().normalize().min(1, 'It is empty').max(MAX_SHORT_TEXT_LENGTH),
);

export const parseCountryCode = createOptionParser(
  z
    .string()
    .toUpperCase()
    .pipe(z.enum(COUNTRY_CODES, `Expected one of ${COUNTRY_CODES.join(', ')}`)),
);
