/** The YYYY-MM-DD date of an instant in `timeZone`. */
export function getLocalDate(instant: string, timeZone: string): string {
  // The Swedish short date is the ISO 8601 one.
  return new Intl.DateTimeFormat('sv', { timeZone }).format(new Date(instant));
}
