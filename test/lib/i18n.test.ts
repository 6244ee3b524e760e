import { createI18n } from '@/lib/i18n/createI18n';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { pt } from '@/locales/pt';
import { getVocabulary } from '@domain/vocabulary';

function listStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

/** The variables that a caller must pass for each key. A singular form may spell out its count. */
function listVariablesByKey(translations: object) {
  const optionalNames = ['count', ...Object.keys(getVocabulary(null))];
  const entries = listStrings(translations).map(([key, text]) => {
    const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [key, new Set(names.filter((name) => !optionalNames.includes(name)))];
  });
  return Object.fromEntries(entries);
}

it.each(Object.entries({ pt, en }))(
  'uses the same variables in %s as in Spanish',
  (_language, translations) => {
    expect(listVariablesByKey(translations)).toEqual(listVariablesByKey(es));
  },
);

it('spells out no country term for "appraisal" in Spanish', () => {
  expect(listStrings(es).filter(([, text]) => /avalúo|tasaci[oó]n/i.test(text))).toEqual([]);
});

it.each([
  ['CO', 'Avalúos', 'Aprobado'],
  ['CL', 'Tasaciones', 'Aprobada'],
  [null, 'Avalúos', 'Aprobado'],
])('agrees with the gender of the term used in %s', (countryCode, expectedTerm, expectedStatus) => {
  const { t } = createI18n('es', countryCode);

  expect([t('navigation:tabs.appraisals'), t('status.approved')]).toEqual([
    expectedTerm,
    expectedStatus,
  ]);
});

it("uses the appraisal's country when its vocabulary is passed", () => {
  expect(createI18n('es', 'CO').t('propertyType.land', getVocabulary('CL'))).toBe('Sitio');
});

it.each([
  [0, '0 dias'],
  [1, '1 dia'],
  [2, '2 dias'],
  [1_000_000, '1000000 dias'],
])('inflects a Portuguese count of %d', (count, expectedText) => {
  expect(createI18n('pt', 'BR').t('dayCount', { count })).toBe(expectedText);
});
