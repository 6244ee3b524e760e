import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewBar } from '@/components/review/ReviewBar';
import { PendingTransitionBar } from '@/components/submit/PendingTransitionBar';
import { SubmitBar } from '@/components/submit/SubmitBar';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { isApproved } from '@domain/status';

/** The next step for this user, if there is one. */
export function AppraisalActionBar({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation('appraisal');
  const router = useRouter();
  const { appraisal, pendingTransition, isEditable, isReviewable } = workspace;
  if (pendingTransition) return <PendingTransitionBar transition={pendingTransition} />;
  if (isEditable) return <SubmitBar workspace={workspace} />;
  if (isReviewable) return <ReviewBar key={appraisal.reviewRound} workspace={workspace} />;
  if (!isApproved(appraisal.status)) return null;
  return (
    <BottomBar>
      <Button
        label={t('actions.openReport')}
        icon="document-text"
        onPress={() => router.push(`/report/${appraisal.id}`)}
        style={{ flex: 1 }}
      />
    </BottomBar>
  );
}
