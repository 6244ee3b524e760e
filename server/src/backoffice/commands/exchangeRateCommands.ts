import type { Command } from 'commander';
import { z } from 'zod';

import { getCountry } from '../../domain/countries';
import { getCurrencyLabel } from '../../domain/currencies';
import { parseNumberInput } from '../../domain/numbers/numberInput';
import { setExchangeRate } from '../../exchangeRates/service';
import { getLocalDate } from '../../localDate';
import type { CommandContext } from '../commandContext';
import { createOptionParser, parseCountryCode } from './optionParsers';

const parseDate = createOptionParser(z.iso.date('Expected YYYY-MM-DD'));

function parseRate(text: string, countryCode: string): string {
  const result = parseNumberInput(text, countryCode);
  if ('errorCode' in result || Number(result.value) <= 0) {
    throw new Error(`--rate ${text} is not a number above 0.`);
  }
  // A decimal point is safe where it is also the country's own separator.
  if (result.alternativeValue && Number(text) !== Number(result.value)) {
    throw new Error(
      `--rate ${text} can mean ${result.value} or ${result.alternativeValue}. Write it without a thousands separator, or with four decimals.`,
    );
  }
  return result.value;
}

async function runSetExchangeRate(
  context: CommandContext,
  options: { country: string; rate: string; date?: string },
): Promise<void> {
  const country = getCountry(options.country);
  const now = context.getCurrentTime();
  const today = getLocalDate(now.toISOString(), country.timeZone);
  const rateDate = options.date ?? today;
  // The latest date wins, so a mistyped year would hide every later rate.
  if (rateDate > today) throw new Error(`--date ${rateDate} is after today, ${today}.`);

  const input = {
    countryCode: options.country,
    rate: parseRate(options.rate, options.country),
    rateDate,
  };
  const { currencyCode, rate } = await setExchangeRate(context.getDatabase(), input, now);
  context.printResult(
    `Set 1 ${getCurrencyLabel(currencyCode)} = ${rate} ${country.currencyCode} on ${rateDate}.`,
  );
}

export function addExchangeRateCommands(program: Command, context: CommandContext): void {
  program
    .command('set-exchange-rate')
    .description('set the value of 1 UF in Chile, or of 1 USD in Peru or Argentina')
    .requiredOption('--country <code>', 'CL, PE or AR', parseCountryCode)
    .requiredOption('--rate <number>', "the value in the country's currency")
    .option('--date <date>', 'YYYY-MM-DD; today in that country by default', parseDate)
    .action((options) => runSetExchangeRate(context, options));
}
