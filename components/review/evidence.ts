import type { AppraisalTab } from '@/components/appraisal/appraisalTabs';

/** The detail screen's route parameters that show what a finding is about. */
export interface Evidence {
  tab: AppraisalTab;
  field?: string;
  /** Comma-separated. */
  photoIds?: string;
}
