import { describe, expect, it } from 'vitest';

import { listIdentifierHighlights, listTextHighlights } from '../../src/domain/search/highlight';
import { splitQueryTerms } from '../../src/domain/search/searchQuery';
import { buildSearchText } from '../../src/domain/search/searchText';
import { buildVocabulary, suggestSpelling } from '../../src/domain/search/suggestion';

describe('listTextHighlights', () => {
  it.each([
    ['Carrera 35 # 72-35', 'cra 35', ['Carrera 35']],
    ['KR 35 B 84 215', 'carrera 35b', ['KR 35 B']],
    ['Calle 45 # 7-12', '45 12', ['45', '12']],
    ['Marta Núñez', 'nun', ['Núñez']],
    ['Marta Nu\u0301n\u0303ez', 'nunez', ['Nu\u0301n\u0303ez']],
    ['Calle 7 # 45-12', '45 7', []],
  ])('marks in "%s" what "%s" matches', (text, query, expectedParts) => {
    const ranges = listTextHighlights(text, splitQueryTerms(query), 'CO');

    expect(ranges.map((range) => text.slice(range.startIndex, range.endIndex))).toEqual(
      expectedParts,
    );
  });
});

describe('listIdentifierHighlights', () => {
  it.each([
    ['900.123.456-7', '900123', ['900.123']],
    ['AV-2027-0042', '42', ['0042']],
    ['AV-2027-0142', 'av20270142', ['AV-2027-0142']],
    ['AV-2027-0142', 'AV-2027-142', ['AV-2027-0142']],
    ['AV-2027-0142', 'calle 20', []],
  ])('marks in "%s" what "%s" matches', (text, query, expectedParts) => {
    const ranges = listIdentifierHighlights(text, splitQueryTerms(query));

    expect(ranges.map((range) => text.slice(range.startIndex, range.endIndex))).toEqual(
      expectedParts,
    );
  });
});

describe('suggestSpelling', () => {
  const searchTexts = ['Marta Ibáñez', 'Marta Peña', 'Marla Restrepo'].map((clientName) => {
    const fields = { code: 'A-1', address: 'Cra 35', locality: 'Barranquilla', clientName };
    const identifiers = { clientTaxId: null, loanNumber: null, countryCode: 'CO' };
    return buildSearchText({ ...fields, ...identifiers });
  });
  const vocabulary = buildVocabulary(searchTexts.join(''));

  it.each([
    ['ivanez', 'ibanez'],
    ['Carera 35 baranquila', 'carrera 35 barranquilla'],
    ['Peña retsrepo', 'Peña restrepo'],
    ['marka', 'marta'],
  ])('respells "%s" as "%s"', (query, expectedSuggestion) => {
    expect(suggestSpelling(query, vocabulary)).toBe(expectedSuggestion);
  });

  it.each(['barran', 'zipaquira', '36'])('suggests nothing for "%s"', (query) => {
    expect(suggestSpelling(query, vocabulary)).toBeNull();
  });
});
