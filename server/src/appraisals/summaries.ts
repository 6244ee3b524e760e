import { eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { appraisals, banks, users } from '../database/schema';

const SUMMARY_COLUMNS = {
  id: appraisals.id,
  code: appraisals.code,
  bankId: appraisals.bankId,
  bankName: banks.name,
  countryCode: banks.countryCode,
  appraiserId: appraisals.appraiserId,
  appraiserName: users.name,
  specialistId: appraisals.specialistId,
  propertyType: appraisals.propertyType,
  address: appraisals.address,
  locality: appraisals.locality,
  region: appraisals.region,
  clientName: appraisals.clientName,
  clientPhone: appraisals.clientPhone,
  clientTaxId: appraisals.clientTaxId,
  loanNumber: appraisals.loanNumber,
  dueDate: appraisals.dueDate,
  status: appraisals.status,
  statusChangedAt: appraisals.statusChangedAt,
  reviewRound: appraisals.reviewRound,
  mainPhotoId: appraisals.mainPhotoId,
  mainPhotoRemoteKey: appraisals.mainPhotoRemoteKey,
  visitStartsAt: appraisals.visitStartsAt,
  createdAt: appraisals.createdAt,
  updatedAt: appraisals.updatedAt,
  version: appraisals.version,
  revisionId: appraisals.revisionId,
};

function buildSummaryQuery(database: Database) {
  return database
    .select(SUMMARY_COLUMNS)
    .from(appraisals)
    .innerJoin(banks, eq(banks.id, appraisals.bankId))
    .innerJoin(users, eq(users.id, appraisals.appraiserId));
}

/** Starts a query whose rows are AppraisalSummary values. The caller adds the scope condition. */
export function selectSummaries(database: Database): ReturnType<typeof buildSummaryQuery> {
  return buildSummaryQuery(database);
}
