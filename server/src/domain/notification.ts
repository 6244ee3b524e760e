import type { AppraisalStatus, JsonValue } from './appraisal';
import type { ChangeEntity, RejectionCode } from './change';

export const NOTIFICATION_KINDS = [
  'assigned',
  'visit_reminder',
  'returned',
  'approved',
  'status_changed',
  'conflict',
  'change_rejected',
] as const;

/** What happened, as values. Text is rendered from it in the reader's language. */
export type NotificationContent =
  | { kind: 'assigned' }
  | { kind: 'visit_reminder'; startsAt: string; timeZone: string }
  | { kind: 'returned'; comment: string }
  | { kind: 'approved' }
  | { kind: 'status_changed'; status: AppraisalStatus | 'cancelled' | 'reassigned' }
  | { kind: 'conflict'; fieldKey: string; keptValue: JsonValue; lostValue: JsonValue }
  | { kind: 'change_rejected'; entity: ChangeEntity; code: RejectionCode };
