import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { FullAppraisal } from '@domain/appraisal';
import { countDocumentsByReviewStatus } from '@domain/documentReview';

import type { Finding } from './useReviewFindings';
import type { ValueText } from './useValueText';
import { ValuePanel } from './ValuePanel';

interface ApproveSheetProps {
  isVisible: boolean;
  appraisal: FullAppraisal;
  valueText: ValueText;
  findings: Finding[];
  onApprove: () => void;
  onClose: () => void;
}

export function ApproveSheet(props: ApproveSheetProps): ReactNode {
  const { isVisible, appraisal, valueText, findings, onApprove, onClose } = props;
  const { t } = useTranslation(['review', 'common']);
  const { unreviewed, flagged } = countDocumentsByReviewStatus(appraisal.documents);
  const openPoints = [
    flagged > 0 && t('decision.flaggedDocuments', { count: flagged }),
    unreviewed > 0 && t('decision.unreviewedDocuments', { count: unreviewed }),
    ...new Set(findings.map((finding) => finding.title)),
  ].filter(Boolean);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('decision.approveTitle', { code: appraisal.code })}
      onClose={onClose}
      footer={
        <>
          <Button icon="checkmark" label={t('decision.approveConfirm')} onPress={onApprove} />
          <Button variant="text" label={t('common:actions.cancel')} onPress={onClose} />
        </>
      }
    >
      <ValuePanel {...valueText} />
      {openPoints.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('decision.openPoints')}
          message={openPoints.join('\n')}
        />
      )}
      <AppText color="secondaryText">{t('decision.approveMessage')}</AppText>
    </Sheet>
  );
}
