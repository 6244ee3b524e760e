import { and, eq, inArray, not, notInArray } from 'drizzle-orm';

import { createRevisionColumns } from '../appraisals/revision';
import { runTransaction, type DatabasePool } from '../database/connection';
import { appraisals, banks, exchangeRates } from '../database/schema';
import type { ExchangeRate } from '../domain/appraisal';
import { getCountry } from '../domain/countries';

interface ExchangeRateInput {
  countryCode: string;
  /** Decimal string: units of the country's currency per unit of its second unit. */
  rate: string;
  rateDate: string;
}

/** Stores or corrects one day's rate. Unapproved appraisals use the rate with the latest date. */
export async function setExchangeRate(
  database: DatabasePool,
  { countryCode, rate, rateDate }: ExchangeRateInput,
  now: Date,
): Promise<ExchangeRate> {
  const currencyCode = getCountry(countryCode).secondaryCurrencyCode;
  if (!currencyCode) throw new Error(`countryCode ${countryCode} has no second currency`);

  await runTransaction(database, async (transaction) => {
    await transaction
      .insert(exchangeRates)
      .values({ countryCode, currencyCode, rate, rateDate })
      .onConflictDoUpdate({
        target: [exchangeRates.countryCode, exchangeRates.rateDate],
        set: { rate },
      });

    // The rate is part of each record, so a new revision makes phones pull it.
    const bankIds = transaction
      .select({ id: banks.id })
      .from(banks)
      .where(eq(banks.countryCode, countryCode));
    await transaction
      .update(appraisals)
      .set(createRevisionColumns(now))
      .where(
        and(
          inArray(appraisals.bankId, bankIds),
          notInArray(appraisals.status, ['approved', 'delivered']),
          not(appraisals.deleted),
        ),
      );
  });
  return { currencyCode, rate, rateDate };
}
