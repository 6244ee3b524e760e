import type es from '../es/home';

export default {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  nextVisit: {
    label: 'Next visit',
    inMinutes: 'Next visit · in {{minutes}} min',
    inProgress: 'Visit in progress',
    open: 'Open appraisal',
  },
  counts: {
    assigned: 'To schedule',
    visited: 'To submit',
    returned: 'Returned',
  },
  todayVisits: 'Today’s visits',
  attention: {
    title: 'Needs your attention',
    comment: '“{{comment}}”',
    needsVisit: 'The visit isn’t scheduled',
    visitOn: 'Visit: {{date}}',
    needsSubmit: 'Not submitted yet',
    visitUnmarked: 'Visit not marked',
    showMore: 'Show more',
  },
  lastSynced: 'Last sync: {{time}}',
  empty: {
    title: 'No appraisals assigned',
    message: 'They appear here when your office assigns you work.',
    action: 'Check for new work',
  },
} satisfies typeof es;
