export const APPRAISAL_TABS = ['form', 'photos', 'location', 'documents', 'history'] as const;
export type AppraisalTab = (typeof APPRAISAL_TABS)[number];
