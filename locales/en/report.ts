import type es from '../es/report';

export default {
  titleWithCode: 'Report {{code}}',
  open: 'View PDF report',
  preparing: 'Preparing the report',
  draft: 'This is a draft until it is approved.',
  unsentChanges: 'It does not include your unsent changes yet.',
  outdatedCopy: 'Offline. This copy is older than the latest changes.',
  offlineTitle: 'The report needs a connection',
  offlineMessage: 'Once it is downloaded, it opens without signal.',
  unavailableTitle: 'The report is not available',
  unavailableMessage:
    'It has not been delivered yet, or you no longer have access to this appraisal.',
} satisfies typeof es;
