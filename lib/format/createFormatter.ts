import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** A Date, an ISO 8601 instant, or a YYYY-MM-DD date, which is read as local midnight. */
type DateInput = Date | string;

export interface Formatter {
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** 0.62 gives "62 %". */
  formatPercent(fraction: number, maximumFractionDigits?: number): string;
  /** "3,1 MB", in units of 1024. */
  formatFileSize(sizeBytes: number): string;
  /** "11 ene", with the year when it is not the current one. */
  formatDate(value: DateInput): string;
  /** "11 de enero de 2027". */
  formatFullDate(value: DateInput): string;
  /** "Lunes, 11 de enero". */
  formatWeekdayDate(value: DateInput, timeZone?: string): string;
  /** 15 gives "3 p. m." or "15". */
  formatHour(hour: number): string;
  /** "lun". */
  formatWeekday(value: DateInput): string;
  /** "Enero de 2027". */
  formatMonth(value: DateInput): string;
  /** "10:30", in timeZone or else in the device's zone. */
  formatTime(value: DateInput, timeZone?: string): string;
  /** "11 ene, 10:30". */
  formatDateTime(value: DateInput): string;
  /** "Hoy", "Mañana", "Ayer", or else as formatDate. */
  formatRelativeDate(value: DateInput): string;
  /** "Hoy, 10:30". */
  formatRelativeDateTime(value: DateInput): string;
}

interface FormatterOptions {
  numberLocaleTag: string;
  dateLocaleTag: string;
  t: TFunction;
}

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Constructing an Intl formatter costs far more than using one, so each is built once. */
function cacheByOptions<Options, Format>(
  create: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? create(options);
    formats.set(key, format);
    return format;
  };
}

/** Uses the device's zone when its time zone database lacks options.timeZone, as an older phone's may. */
function createDateFormat(
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(localeTag, options);
  } catch {
    return new Intl.DateTimeFormat(localeTag, { ...options, timeZone: undefined });
  }
}

export function createFormatter({
  numberLocaleTag,
  dateLocaleTag,
  t,
}: FormatterOptions): Formatter {
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(numberLocaleTag, options),
  );
  const getDateFormat = cacheByOptions((options: Intl.DateTimeFormatOptions) =>
    createDateFormat(dateLocaleTag, options),
  );

  function formatWithOptions(value: DateInput, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(parseDate(value));
  }

  function formatNumber(value: number, maximumFractionDigits = 2): string {
    return getNumberFormat({ maximumFractionDigits }).format(value);
  }

  function formatDate(value: DateInput): string {
    const year = isThisYear(parseDate(value)) ? undefined : 'numeric';
    return formatWithOptions(value, { day: 'numeric', month: 'short', year });
  }

  function formatTime(value: DateInput, timeZone?: string): string {
    const text = formatWithOptions(value, { hour: 'numeric', minute: '2-digit', timeZone });
    // A no-break space keeps "p. m." on one line.
    return text.replace('. ', '.\u00a0');
  }

  function formatRelativeDate(value: DateInput): string {
    const dayOffset = differenceInCalendarDays(parseDate(value), new Date());
    if (dayOffset === 0) return t('today');
    if (dayOffset === 1) return t('tomorrow');
    if (dayOffset === -1) return t('yesterday');
    return formatDate(value);
  }

  return {
    formatNumber,
    formatDate,
    formatTime,
    formatRelativeDate,
    formatPercent: (fraction, maximumFractionDigits = 0) =>
      getNumberFormat({ style: 'percent', maximumFractionDigits }).format(fraction),
    formatFileSize: (sizeBytes) =>
      sizeBytes < BYTES_PER_MB
        ? `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KB))} KB`
        : `${formatNumber(sizeBytes / BYTES_PER_MB, 1)} MB`,
    formatFullDate: (value) =>
      formatWithOptions(value, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatHour: (hour) =>
      formatWithOptions(new Date(Date.UTC(2000, 0, 1, hour)), { hour: 'numeric', timeZone: 'UTC' }),
    formatWeekdayDate: (value, timeZone) =>
      capitalizeText(
        formatWithOptions(value, { weekday: 'long', day: 'numeric', month: 'long', timeZone }),
      ),
    formatWeekday: (value) => formatWithOptions(value, { weekday: 'short' }).replace('.', ''),
    formatMonth: (value) =>
      capitalizeText(formatWithOptions(value, { month: 'long', year: 'numeric' })),
    formatDateTime: (value) => `${formatDate(value)}, ${formatTime(value)}`,
    formatRelativeDateTime: (value) => `${formatRelativeDate(value)}, ${formatTime(value)}`,
  };
}
