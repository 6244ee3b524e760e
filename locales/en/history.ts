import type es from '../es/history';

export default {
  stages: 'Stages',
  backOffice: 'Back office',
  visitCancelled: 'Visit cancelled',
  withRound: '{{title}} · round {{reviewRound}}',
  stage: {
    assigned: 'Assigned',
    scheduled: 'Visit scheduled',
    visited: 'Visit done',
    in_review: 'Submitted for review',
    returned: 'Returned',
    approved: 'Approved',
    delivered: 'Delivered to the bank',
  },
  overwritten: {
    title: 'Overwritten fields',
    explanation: 'These were edited on two devices. The newest edit was kept.',
    kept: 'Kept: {{value}}',
    lost: 'Replaced: {{value}}',
  },
} satisfies typeof es;
