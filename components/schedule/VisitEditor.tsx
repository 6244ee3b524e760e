import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readWorkspace } from '@/lib/database/appraisals';

import { ScheduleSkeleton } from './ScheduleSkeleton';
import { VisitForm } from './VisitForm';

export type VisitEditorParams = Partial<Record<'appraisalId' | 'visitId' | 'date', string>>;

/** With visitId it edits that visit. `date` (YYYY-MM-DD) suggests the day of a new one. */
export function VisitEditor({ appraisalId, visitId, date }: VisitEditorParams): ReactNode {
  const { t } = useTranslation('schedule');
  const { user } = useSession();
  const { describeError, describeErrorCode } = useErrorText();
  const {
    data: workspace,
    error,
    refetch,
  } = useLocalQuery({
    key: ['visitEditor', appraisalId],
    // Read once, so that a sync cannot replace the form while it is being filled in.
    topics: [],
    read: async (reader) => (appraisalId ? readWorkspace(reader, user, appraisalId) : null),
  });
  const title = t(visitId ? 'editor.editTitle' : 'scheduleVisit');
  const visit = workspace?.appraisal.visits.find(({ id }) => id === visitId) ?? null;

  function findRefusalCode(): string | null {
    if (user.role !== 'appraiser') return 'forbidden_change';
    if ((appraisalId && !workspace) || (visitId && !visit)) return 'not_found';
    return workspace && !workspace.isEditable ? 'appraisal_locked' : null;
  }

  const refusalCode = findRefusalCode();
  if (workspace !== undefined && refusalCode === null) {
    const day = date && isValid(parseISO(date)) ? parseISO(date) : null;
    return (
      <VisitForm
        title={title}
        fixedAppraisal={workspace?.appraisal ?? null}
        visit={visit}
        suggestedDay={day}
      />
    );
  }
  return (
    <>
      <Header title={title} />
      {error && <ErrorState message={describeError(error)} onRetry={refetch} />}
      {!error && workspace === undefined && <ScheduleSkeleton />}
      {workspace !== undefined && refusalCode && (
        <EmptyState icon="lock-closed" title={describeErrorCode(refusalCode)} />
      )}
    </>
  );
}
