import type { AppraisalStatus } from '../domain/appraisal';
import type { RejectionCode } from '../domain/change';
import type { Language } from '../domain/countries';
import type { Vocabulary } from '../domain/vocabulary';

export interface Phrases {
  newAssignment: string;
  statusTitles: Record<AppraisalStatus | 'cancelled' | 'reassigned', string>;
  formatReminderTitle: (startsAt: string) => string;
  formatQuote: (text: string) => string;
  conflictTitle: string;
  formatConflict: (label: string, keptValue: string, lostValue: string) => string;
  locationLabel: string;
  emptyValue: string;
  changeRejectedTitle: string;
  decisionRejectedTitle: string;
  rejectionReasons: Partial<Record<RejectionCode, string>>;
  otherRejectionReason: string;
}

function buildSpanishPhrases(terms: Vocabulary): Phrases {
  const { Appraisal, TheAppraisal, o } = terms;
  return {
    newAssignment: `Nuev${o} ${terms.appraisal} asignad${o}`,
    statusTitles: {
      assigned: 'Visita cancelada',
      scheduled: 'Visita agendada',
      visited: 'Visita realizada',
      in_review: `${Appraisal} en revisión`,
      returned: `${Appraisal} devuelt${o}`,
      approved: `${Appraisal} aprobad${o}`,
      delivered: `${Appraisal} entregad${o}`,
      cancelled: `${Appraisal} cancelad${o}`,
      reassigned: `${Appraisal} reasignad${o} a otra persona`,
    },
    formatReminderTitle: (startsAt) => `Próxima visita: ${startsAt}`,
    formatQuote: (text) => `«${text}»`,
    conflictTitle: 'Un dato se cambió en dos dispositivos',
    formatConflict: (label, keptValue, lostValue) =>
      `${label}: quedó ${keptValue} en lugar de ${lostValue}.`,
    locationLabel: 'Ubicación',
    emptyValue: 'sin respuesta',
    changeRejectedTitle: 'Un cambio no se aplicó',
    decisionRejectedTitle: 'Tu decisión no se aplicó',
    rejectionReasons: {
      appraisal_locked: `${TheAppraisal} ya no admitía cambios.`,
      appraisal_reassigned: `${TheAppraisal} pasó a otra persona.`,
      appraisal_cancelled: `${TheAppraisal} fue cancelad${o}.`,
      stale_transition: `${TheAppraisal} cambió de estado antes de que llegara.`,
      requirements_unmet: 'Faltaban requisitos para enviar a revisión.',
    },
    otherRejectionReason: 'Consulta el motivo en el estado de sincronización.',
  };
}

const PORTUGUESE_PHRASES: Phrases = {
  newAssignment: 'Nova avaliação atribuída',
  statusTitles: {
    assigned: 'Vistoria cancelada',
    scheduled: 'Vistoria agendada',
    visited: 'Vistoria realizada',
    in_review: 'Avaliação em revisão',
    returned: 'Avaliação devolvida',
    approved: 'Avaliação aprovada',
    delivered: 'Avaliação entregue',
    cancelled: 'Avaliação cancelada',
    reassigned: 'Avaliação transferida para outra pessoa',
  },
  formatReminderTitle: (startsAt) => `Próxima vistoria: ${startsAt}`,
  formatQuote: (text) => `“${text}”`,
  conflictTitle: 'Um dado foi alterado em dois aparelhos',
  formatConflict: (label, keptValue, lostValue) =>
    `${label}: ficou ${keptValue} em vez de ${lostValue}.`,
  locationLabel: 'Localização',
  emptyValue: 'sem resposta',
  changeRejectedTitle: 'Uma alteração não foi aplicada',
  decisionRejectedTitle: 'Sua decisão não foi aplicada',
  rejectionReasons: {
    appraisal_locked: 'A avaliação já não aceitava alterações.',
    appraisal_reassigned: 'A avaliação passou para outra pessoa.',
    appraisal_cancelled: 'A avaliação foi cancelada.',
    stale_transition: 'A avaliação mudou de status antes do envio.',
    requirements_unmet: 'Faltavam requisitos para enviar à revisão.',
  },
  otherRejectionReason: 'Veja o motivo no status da sincronização.',
};

const ENGLISH_PHRASES: Phrases = {
  newAssignment: 'New appraisal assigned',
  statusTitles: {
    assigned: 'Visit cancelled',
    scheduled: 'Visit scheduled',
    visited: 'Visit done',
    in_review: 'Appraisal in review',
    returned: 'Appraisal returned',
    approved: 'Appraisal approved',
    delivered: 'Appraisal delivered',
    cancelled: 'Appraisal cancelled',
    reassigned: 'Appraisal reassigned to someone else',
  },
  formatReminderTitle: (startsAt) => `Upcoming visit: ${startsAt}`,
  formatQuote: (text) => `“${text}”`,
  conflictTitle: 'A field was changed on two devices',
  formatConflict: (label, keptValue, lostValue) =>
    `${label}: kept ${keptValue} instead of ${lostValue}.`,
  locationLabel: 'Location',
  emptyValue: 'no answer',
  changeRejectedTitle: 'A change was not applied',
  decisionRejectedTitle: 'Your decision was not applied',
  rejectionReasons: {
    appraisal_locked: 'The appraisal could no longer be edited.',
    appraisal_reassigned: 'The appraisal had gone to someone else.',
    appraisal_cancelled: 'The appraisal had been cancelled.',
    stale_transition: 'The appraisal changed status before it arrived.',
    requirements_unmet: 'Some requirements for review were not met.',
  },
  otherRejectionReason: 'Sync status shows the reason.',
};

export function getPhrases(language: Language, vocabulary: Vocabulary): Phrases {
  if (language === 'es') return buildSpanishPhrases(vocabulary);
  return language === 'pt' ? PORTUGUESE_PHRASES : ENGLISH_PHRASES;
}
