import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import type { AppraisalStatus } from '@domain/appraisal';

import { Badge } from './Badge';

export function StatusBadge({ status }: { status: AppraisalStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCE[status]} label={t(`status.${status}`)} />;
}
