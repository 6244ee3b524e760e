import { describe, expect, it } from 'vitest';

import { PROPERTY_TYPES } from '../../src/domain/appraisal';
import { getCountry, LANGUAGES } from '../../src/domain/countries';
import {
  buildDefaultTemplate,
  TEMPLATE_COUNTRY_CODES,
} from '../../src/templates/defaults/defaultTemplates';
import { templateDefinitionSchema } from '../../src/templates/schemas';
import { fixtures } from '../support/testServer';

const COMBINATIONS = [...TEMPLATE_COUNTRY_CODES, 'EC'].flatMap((countryCode) =>
  PROPERTY_TYPES.map((propertyType) => ({ countryCode, propertyType })),
);

const appraiser = await fixtures.createUser('appraiser');

describe.each(COMBINATIONS)(
  'the default $propertyType template in $countryCode',
  ({ countryCode, propertyType }) => {
    const definition = buildDefaultTemplate(propertyType, countryCode);

    it('passes the checks that a bank template must pass', () => {
      expect(templateDefinitionSchema.parse(definition)).toEqual(definition);
    });

    it('translates every text to the two other languages', () => {
      const texts = [
        ...definition.sections.map((section) => section.label),
        ...definition.fields.flatMap(({ label, hint, options }) => [
          label,
          hint ?? label,
          ...(options ?? []),
        ]),
      ];
      const languages = LANGUAGES.filter(
        (language) => language !== getCountry(countryCode).language,
      );

      const missingTexts = languages.flatMap((language) =>
        texts.filter((text) => !definition.translations[language]?.[text]),
      );

      expect(missingTexts).toEqual([]);
    });

    it('can be completed and submitted', async () => {
      const bank = await fixtures.createBank({ countryCode });
      const id = await fixtures.importAssignment(bank, appraiser, propertyType);

      await fixtures.completeFieldWork(appraiser, id);
      const appraisal = await fixtures.applyTransition(appraiser, id, 'submit');

      expect(appraisal.status).toBe('in_review');
    });
  },
);

it.each(TEMPLATE_COUNTRY_CODES)('asks for no building data on land in %s', (countryCode) => {
  const { fields } = buildDefaultTemplate('land', countryCode);

  expect(
    fields.filter(
      ({ sectionKey, type }) => sectionKey === 'building' || type === 'building_blocks',
    ),
  ).toEqual([]);
});
