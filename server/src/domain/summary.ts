import type { AppraisalSummary } from './appraisal';

/** Copies the summary fields by name, so that no other field of a whole record can leak. */
export function pickSummary(record: AppraisalSummary): AppraisalSummary {
  return {
    id: record.id,
    code: record.code,
    bankId: record.bankId,
    bankName: record.bankName,
    countryCode: record.countryCode,
    appraiserId: record.appraiserId,
    appraiserName: record.appraiserName,
    specialistId: record.specialistId,
    propertyType: record.propertyType,
    address: record.address,
    locality: record.locality,
    region: record.region,
    clientName: record.clientName,
    clientPhone: record.clientPhone,
    clientTaxId: record.clientTaxId,
    loanNumber: record.loanNumber,
    dueDate: record.dueDate,
    status: record.status,
    statusChangedAt: record.statusChangedAt,
    reviewRound: record.reviewRound,
    mainPhotoId: record.mainPhotoId,
    mainPhotoRemoteKey: record.mainPhotoRemoteKey,
    visitStartsAt: record.visitStartsAt,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    version: record.version,
    revisionId: record.revisionId,
  };
}
