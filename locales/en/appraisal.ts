import type es from '../es/appraisal';

export default {
  title: 'Appraisal',
  emptyValue: '(empty)',
  notOnPhone: 'You need a connection to open it',
  notFound: {
    title: 'No longer available',
    message: 'This appraisal was cancelled or passed to someone else.',
    action: 'Go to Home',
  },
  tabs: {
    form: 'Form',
    photos: 'Photos',
    location: 'Location',
    documents: 'Documents',
    history: 'History',
  },
  stageDate: {
    assigned: 'No visit since {{date}}',
    scheduled: 'Visit on {{date}}',
    visited: 'Visit done on {{date}}',
    in_review: 'In review since {{date}}',
    returned: 'Returned on {{date}}',
    approved: 'Approved on {{date}}',
    delivered: 'Delivered on {{date}}',
  },
  actions: {
    scheduleVisit: 'Schedule visit',
    editVisit: 'Edit visit',
    openReport: 'View report',
  },
  notice: {
    unsent_one: '{{count}} change was not sent',
    unsent_other: '{{count}} changes were not sent',
    returnedBy: 'Returned by {{name}}',
    in_review: 'Read-only while it is in review.',
    approved: 'Read-only: it has been approved.',
    delivered: 'Read-only: it has been delivered to the bank.',
    notSubmitted: 'Read-only: field work is still under way.',
    offline: 'Working offline · everything is saved on this phone',
  },
  assignment: {
    title: 'Assignment details',
    address: 'Address',
    client: 'Client',
    phone: 'Phone',
    taxId: 'Tax ID',
    bank: 'Bank',
    loanNumber: 'Loan number',
    dueDate: 'Due date',
    appraiser: 'Appraiser',
  },
} satisfies typeof es;
