import { and, eq, gte, lt } from 'drizzle-orm';

import { buildScopeCondition } from '../appraisals/scope';
import type { Database } from '../database/connection';
import { appraisals, banks, users, visits } from '../database/schema';
import type { ScheduledVisit } from '../domain/schedule';
import type { Actor } from '../domain/user';
import type { VisitRange } from './schemas';

export function listVisitsInRange(
  database: Database,
  user: Actor,
  { from, to, appraisalStatus }: VisitRange,
  limit: number,
): Promise<ScheduledVisit[]> {
  return database
    .select({
      id: visits.id,
      appraiserId: visits.appraiserId,
      startsAt: visits.startsAt,
      timeZone: visits.timeZone,
      durationMin: visits.durationMin,
      contactNote: visits.contactNote,
      status: visits.status,
      appraisal: {
        id: appraisals.id,
        code: appraisals.code,
        status: appraisals.status,
        propertyType: appraisals.propertyType,
        address: appraisals.address,
        locality: appraisals.locality,
        clientName: appraisals.clientName,
        clientPhone: appraisals.clientPhone,
        bankName: banks.name,
        countryCode: banks.countryCode,
        appraiserName: users.name,
        mainPhotoId: appraisals.mainPhotoId,
        mainPhotoRemoteKey: appraisals.mainPhotoRemoteKey,
      },
    })
    .from(visits)
    .innerJoin(appraisals, eq(appraisals.id, visits.appraisalId))
    .innerJoin(banks, eq(banks.id, appraisals.bankId))
    .innerJoin(users, eq(users.id, appraisals.appraiserId))
    .where(
      and(
        buildScopeCondition(user),
        gte(visits.startsAt, from),
        lt(visits.startsAt, to),
        appraisalStatus && eq(appraisals.status, appraisalStatus),
      ),
    )
    .orderBy(visits.startsAt, visits.id)
    .limit(limit);
}
