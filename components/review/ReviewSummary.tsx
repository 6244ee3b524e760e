import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { getResubmissionDiff } from '@domain/review/resubmission';

import { DocumentsRow } from './DocumentsRow';
import type { Evidence } from './evidence';
import { ResubmissionCard } from './ResubmissionCard';
import type { Finding } from './useReviewFindings';
import type { ValueText } from './useValueText';
import { ValuePanel } from './ValuePanel';

interface ReviewSummaryProps {
  workspace: AppraisalWorkspace;
  valueText: ValueText;
  findings: Finding[];
  onOpenEvidence: (evidence: Evidence) => void;
}

export function ReviewSummary(props: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation('review');
  const { workspace, valueText, findings, onOpenEvidence } = props;
  const diff = getResubmissionDiff(workspace.appraisal, workspace.template);
  const submission = workspace.appraisal.stageEvents.at(-1);
  return (
    <>
      <ValuePanel {...valueText} />
      {submission?.comment && (
        <Banner
          tone="neutral"
          icon="chatbubble"
          title={t('summary.note', { name: submission.byUserName })}
          message={submission.comment}
        />
      )}
      <SectionCard title={t('summary.checks')} icon="shield-checkmark" layout="rows">
        {findings.map(({ icon, title, detail, evidence }) => (
          <ListRow
            key={detail}
            icon={icon}
            tone="warning"
            title={title}
            subtitle={detail}
            onPress={() => onOpenEvidence(evidence)}
          />
        ))}
        {findings.length === 0 && (
          <ListRow
            icon="checkmark-circle"
            tone="success"
            title={t('summary.noWarnings')}
            subtitle={t('summary.noWarningsDetail')}
          />
        )}
        <DocumentsRow
          documents={workspace.appraisal.documents}
          onPress={() => onOpenEvidence({ tab: 'documents' })}
        />
      </SectionCard>
      {diff && (
        <ResubmissionCard workspace={workspace} diff={diff} onOpenEvidence={onOpenEvidence} />
      )}
    </>
  );
}
