import { createFormatter } from '@/lib/format/createFormatter';
import { createI18n } from '@/lib/i18n/createI18n';

function createFormatterFor(localeTag: string) {
  return createFormatter({
    numberLocaleTag: localeTag,
    dateLocaleTag: localeTag,
    t: createI18n('en', null).t,
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['es-CO', 3_250_586, '3,1 MB'],
  ['es-MX', 3_250_586, '3.1 MB'],
  ['en-US', 20_971_520, '20 MB'],
  ['en-US', 300, '1 KB'],
])('formats a file size in %s when it is %d bytes', (localeTag, sizeBytes, expectedText) => {
  expect(createFormatterFor(localeTag).formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-13', 'Jan 13'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s relative to January 11, 2027', (date, expectedText) => {
  expect(createFormatterFor('en-US').formatRelativeDate(date)).toBe(expectedText);
});

it.each([
  ['2027-04-03T13:00:00Z', '10:00'],
  ['2027-04-04T14:00:00Z', '10:00'],
])("formats %s with the offset on its side of Santiago's clock change", (instant, expectedText) => {
  expect(createFormatterFor('en-GB').formatTime(instant, 'America/Santiago')).toBe(expectedText);
});

it("formats a time in the device's zone when the requested zone is unknown", () => {
  expect(createFormatterFor('en-GB').formatTime(new Date(), 'America/Atlantis')).toBe('23:30');
});
