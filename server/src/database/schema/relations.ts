import { relations } from 'drizzle-orm';

import { banks, users } from './accounts';
import {
  documents,
  overwrittenFields,
  photos,
  stageEvents,
  submissions,
  visits,
} from './appraisalChildren';
import { appraisals } from './appraisals';
import { exchangeRates } from './templates';

export const appraisalRelations = relations(appraisals, ({ one, many }) => ({
  bank: one(banks, { fields: [appraisals.bankId], references: [banks.id] }),
  appraiser: one(users, { fields: [appraisals.appraiserId], references: [users.id] }),
  photos: many(photos),
  documents: many(documents),
  visits: many(visits),
  stageEvents: many(stageEvents),
  submissions: many(submissions),
  overwrittenFields: many(overwrittenFields),
}));

export const bankRelations = relations(banks, ({ many }) => ({
  exchangeRates: many(exchangeRates),
}));

export const exchangeRateRelations = relations(exchangeRates, ({ one }) => ({
  bank: one(banks, { fields: [exchangeRates.countryCode], references: [banks.countryCode] }),
}));

function defineChildRelations<
  Child extends
    | typeof photos
    | typeof documents
    | typeof visits
    | typeof stageEvents
    | typeof submissions
    | typeof overwrittenFields,
>(child: Child) {
  return relations(child, ({ one }) => ({
    appraisal: one(appraisals, { fields: [child.appraisalId], references: [appraisals.id] }),
  }));
}

export const photoRelations = defineChildRelations(photos);
export const documentRelations = defineChildRelations(documents);
export const visitRelations = defineChildRelations(visits);
export const stageEventRelations = defineChildRelations(stageEvents);
export const submissionRelations = defineChildRelations(submissions);
export const overwrittenFieldRelations = defineChildRelations(overwrittenFields);
