import type es from '../es/schedule';

export default {
  view: {
    label: 'Schedule view',
    day: 'Day',
    week: 'Week',
    list: 'List',
  },
  previousPeriod: 'Earlier dates',
  nextPeriod: 'Later dates',
  visitCount_one: '{{count}} visit',
  visitCount_other: '{{count}} visits',
  minutes: '{{minutes}} min',
  timeInZone: '{{time}} in {{city}}',
  status: {
    planned: 'Planned',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  overlap: 'Overlaps another visit',
  empty: {
    title: 'No visits scheduled',
    message: 'These dates are free.',
  },
  deliveredMissing: 'Visits of delivered appraisals are missing: they need a connection.',
  deliveredTruncated:
    'There are too many visits of delivered appraisals. Only the earliest are shown.',
  scheduleVisit: 'Schedule visit',
  call: 'Call',
  callClient: 'Call {{clientName}}',
  callFailed: 'This device can’t make calls. The number is {{phone}}.',
  shareConfirmation: 'Send confirmation',
  confirmationMessage:
    'Hello, {{clientName}}. This is {{appraiserName}}, about the appraisal that {{bankName}} requested. I’m confirming the visit to {{address}}.\n\n{{date}}, {{time}}\n\nIt takes about {{minutes}} minutes. If you need another time, reply to this message.',
  options: 'Visit options',
  markDone: {
    action: 'Mark as done',
    message: 'A visit that is done can no longer be cancelled.',
    movedToToday: 'It’s scheduled for a later day, so it will be recorded as today’s.',
  },
  cancel: {
    action: 'Cancel visit',
    title: 'Cancel this visit?',
    message:
      'Lindero doesn’t tell the client. If no other visit remains, the appraisal needs scheduling again.',
    keep: 'Keep visit',
  },
  saved: {
    planned: 'Visit scheduled',
    done: 'Visit done',
    cancelled: 'Visit cancelled',
  },
  editor: {
    editTitle: 'Edit visit',
    appraisal: 'Appraisal',
    appraisalRequired: 'Choose the appraisal you will visit',
    search: 'Code, address or client',
    noAppraisals: 'No open appraisal matches.',
    searchForMore: 'Type to search the rest.',
    date: 'Date',
    time: 'Time',
    duration: 'Duration',
    contactNote: 'Contact note',
    contactNotePlaceholder: 'Who meets you, doorbell, front desk',
    status: 'Status',
    inPast: 'This time has already passed.',
    save: 'Save visit',
    discardTitle: 'Discard your changes?',
    discardMessage: 'This visit has changes that aren’t saved.',
  },
} satisfies typeof es;
