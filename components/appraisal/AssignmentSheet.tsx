import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/context/LocaleContext';
import type { AppraisalSummary } from '@domain/appraisal';

interface AssignmentSheetProps {
  isVisible: boolean;
  appraisal: AppraisalSummary;
  onClose: () => void;
}

/** What the bank sent with the assignment. */
export function AssignmentSheet({ appraisal, ...sheetProps }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation('appraisal');
  const { formatFullDate } = useFormatter();
  const address = [appraisal.address, appraisal.locality, appraisal.region]
    .filter(Boolean)
    .join(', ');
  const rows = [
    { name: 'address', icon: 'location', value: address },
    { name: 'client', icon: 'person', value: appraisal.clientName },
    { name: 'phone', icon: 'call', value: appraisal.clientPhone },
    { name: 'taxId', icon: 'id-card', value: appraisal.clientTaxId },
    { name: 'bank', icon: 'business', value: appraisal.bankName },
    { name: 'loanNumber', icon: 'cash', value: appraisal.loanNumber },
    {
      name: 'dueDate',
      icon: 'time',
      value: appraisal.dueDate && formatFullDate(appraisal.dueDate),
    },
    { name: 'appraiser', icon: 'clipboard', value: appraisal.appraiserName },
  ] as const;
  return (
    <Sheet title={t('assignment.title')} {...sheetProps}>
      <SectionCard layout="rows">
        {rows.map(({ name, icon, value }) =>
          value ? (
            <ListRow key={name} icon={icon} title={value} subtitle={t(`assignment.${name}`)} />
          ) : null,
        )}
      </SectionCard>
    </Sheet>
  );
}
