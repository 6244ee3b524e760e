import type { FormValues, JsonValue } from '../domain/appraisal';
import { COUNTRY_CODES, LANGUAGES, type Language } from '../domain/countries';
import { formatFieldValue } from '../domain/forms/fieldFormat';
import { isRow } from '../domain/forms/formValues';
import { translateTemplateText, type TemplateDefinition } from '../domain/forms/template';
import type { NotificationContent } from '../domain/notification';
import type { Actor } from '../domain/user';
import { getVocabulary } from '../domain/vocabulary';
import { getPhrases, type Phrases } from './phrases';

export interface Reader {
  role: Actor['role'];
  language: Language;
  /** BCP 47 tag for numbers and dates. */
  locale: string;
  phrases: Phrases;
}

/** The form that gives a conflict its field label and currency. */
export interface ConflictForm {
  template: TemplateDefinition;
  formData: FormValues;
  countryCode: string;
}

type Conflict = Extract<NotificationContent, { kind: 'conflict' }>;

/** History keeps the whole of a longer value. */
const MAX_QUOTED_LENGTH = 160;
const COORDINATE_DIGIT_COUNT = 5;

/** `language` overrides the account's; the account's country always selects the vocabulary. */
export function createReader(
  user: Pick<Actor, 'role'> & { locale: string },
  requestedLanguage?: Language,
): Reader {
  const subtags = user.locale.split('-');
  const language = requestedLanguage ?? LANGUAGES.find((item) => item === subtags[0]) ?? 'es';
  const countryCode = COUNTRY_CODES.find((item) => subtags.includes(item)) ?? null;
  return {
    role: user.role,
    language,
    locale: countryCode ? `${language}-${countryCode}` : language,
    phrases: getPhrases(language, getVocabulary(countryCode)),
  };
}

function quoteText(text: string, { formatQuote, emptyValue }: Phrases): string {
  if (text === '') return emptyValue;
  const characters = Array.from(text.replace(/\s*\n\s*/g, ' '));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return formatQuote(characters.slice(0, MAX_QUOTED_LENGTH).join('') + ellipsis);
}

function formatCoordinates(value: JsonValue): string {
  if (!isRow(value) || typeof value.lat !== 'number' || typeof value.lng !== 'number') return '';
  return [value.lat, value.lng].map((item) => item.toFixed(COORDINATE_DIGIT_COUNT)).join(', ');
}

function describeConflict(conflict: Conflict, form: ConflictForm, reader: Reader): string {
  const { phrases, language, locale } = reader;
  const field = form.template.fields.find((item) => item.key === conflict.fieldKey);
  // The only key without a template field is LOCATION_FIELD_KEY.
  const isLocation = !field;
  const label = isLocation
    ? phrases.locationLabel
    : translateTemplateText(form.template, field.label, language);
  const formatValue = (value: JsonValue): string =>
    quoteText(
      isLocation
        ? formatCoordinates(value)
        : formatFieldValue(field, value, { ...form, language, locale }),
      phrases,
    );
  return phrases.formatConflict(
    label,
    formatValue(conflict.keptValue),
    formatValue(conflict.lostValue),
  );
}

function formatVisitTime(startsAt: string, timeZone: string, locale: string): string {
  return new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  }).format(new Date(startsAt));
}

/** `detail` is the second line of the body, below the appraisal's code and address. */
export async function renderNotification(
  content: NotificationContent,
  reader: Reader,
  loadConflictForm: () => Promise<ConflictForm>,
): Promise<{ title: string; detail?: string }> {
  const { phrases } = reader;
  switch (content.kind) {
    case 'assigned':
      return { title: phrases.newAssignment };
    case 'approved':
      return { title: phrases.statusTitles.approved };
    case 'returned':
      return { title: phrases.statusTitles.returned, detail: quoteText(content.comment, phrases) };
    case 'status_changed':
      return { title: phrases.statusTitles[content.status] };
    case 'visit_reminder': {
      const startsAt = formatVisitTime(content.startsAt, content.timeZone, reader.locale);
      return { title: phrases.formatReminderTitle(startsAt) };
    }
    case 'conflict':
      return {
        title: phrases.conflictTitle,
        detail: describeConflict(content, await loadConflictForm(), reader),
      };
    case 'change_rejected': {
      const isDecision = reader.role === 'specialist' && content.entity === 'statusTransition';
      return {
        title: isDecision ? phrases.decisionRejectedTitle : phrases.changeRejectedTitle,
        detail: phrases.rejectionReasons[content.code] ?? phrases.otherRejectionReason,
      };
    }
  }
}
