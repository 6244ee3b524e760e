import { Option, type Command } from 'commander';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { createUser, deactivateUser, setPassword } from '../../auth/users';
import { appraisals } from '../../database/schema';
import { APPRAISAL_STATUSES, USER_ROLES, type UserRole } from '../../domain/appraisal';
import { LANGUAGES, getCountryLocale } from '../../domain/countries';
import {
  MAX_PASSWORD_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/limits';
import { isApproved } from '../../domain/status';
import { createBank, getBankByCode } from '../banks';
import type { CommandContext } from '../commandContext';
import { getUserByEmail } from '../lookups';
import { createOptionParser, parseCountryCode, parseText } from './optionParsers';

interface CreateUserOptions {
  email: string;
  name: string;
  role: UserRole;
  bankCode?: string;
  locale?: string;
  licenseNumber?: string;
}

const DEFAULT_LOCALE = 'es';

const parseBankCode = createOptionParser(
  z
    .string()
    .regex(/^[\w.-]{1,40}$/, 'Expected up to 40 letters, digits, dots, hyphens or underscores'),
);
const parseEmail = createOptionParser(z.email().max(MAX_SHORT_TEXT_LENGTH));
const parseLocale = createOptionParser(
  z
    .string()
    .regex(
      new RegExp(`^(${LANGUAGES.join('|')})(-[A-Z]{2})?$`),
      `Expected one of ${LANGUAGES.join(', ')}, with an optional country as in es-CO`,
    ),
);

async function readValidPassword(context: CommandContext): Promise<string> {
  const password = await context.readPassword();
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    throw new Error(
      `The password on standard input has ${password.length} characters; expected ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH}.`,
    );
  }
  return password;
}

async function runCreateUser(context: CommandContext, options: CreateUserOptions): Promise<void> {
  const { email, name, role, bankCode } = options;
  if ((role === 'bank') !== (bankCode !== undefined)) {
    throw new Error('--bank-code is required with --role bank, and not allowed with other roles.');
  }
  const database = context.getDatabase();
  const bank = bankCode === undefined ? undefined : await getBankByCode(database, bankCode);
  const user = await createUser(database, {
    email,
    name,
    role,
    bankId: bank?.id ?? null,
    locale: options.locale ?? (bank ? getCountryLocale(bank.countryCode) : DEFAULT_LOCALE),
    licenseNumber: options.licenseNumber ?? null,
    password: await readValidPassword(context),
  });
  context.printResult(`Created ${role} user ${user.email}.`);
}

async function runDeactivateUser(context: CommandContext, email: string): Promise<void> {
  const database = context.getDatabase();
  const user = await getUserByEmail(database, email);
  await deactivateUser(database, user.id, context.getCurrentTime());
  context.printResult(`Deactivated ${user.email}.`);

  const unfinishedStatuses = APPRAISAL_STATUSES.filter((status) => !isApproved(status));
  const unfinishedRows = await database
    .select({ code: appraisals.code })
    .from(appraisals)
    .where(
      and(
        eq(appraisals.appraiserId, user.id),
        eq(appraisals.deleted, false),
        inArray(appraisals.status, unfinishedStatuses),
      ),
    )
    .orderBy(appraisals.code);
  if (unfinishedRows.length > 0) {
    const codes = unfinishedRows.map((row) => row.code).join(', ');
    context.printDiagnostic(
      `Use reassign-appraisal on this user's unfinished appraisals: ${codes}`,
    );
  }
}

export function addAccountCommands(program: Command, context: CommandContext): void {
  program
    .command('create-bank')
    .description("add a bank, and its country's default templates if they are missing")
    .requiredOption('--code <code>', 'the value of bank_code in spreadsheets', parseBankCode)
    .requiredOption('--name <name>', 'the name shown in the app', parseText)
    .requiredOption('--country <country>', 'ISO 3166-1 alpha-2 code, such as CO', parseCountryCode)
    .action(async ({ code, name, country }: Record<'code' | 'name' | 'country', string>) => {
      const bank = await createBank(context.getDatabase(), { code, name, countryCode: country });
      context.printResult(`Created bank ${bank.code}.`);
    });

  program
    .command('create-user')
    .description('add a user; reads the password from standard input')
    .requiredOption('--email <email>', 'the sign-in name', parseEmail)
    .requiredOption('--name <name>', 'the name shown in the app and in reports', parseText)
    .addOption(new Option('--role <role>').choices(USER_ROLES).makeOptionMandatory())
    .option('--bank-code <code>', 'the bank of a user with role bank')
    .option(
      '--locale <locale>',
      "language and country, such as es-CL (default: the bank's, or es)",
      parseLocale,
    )
    .option('--license-number <number>', 'professional license, printed in reports', parseText)
    .action((options: CreateUserOptions) => runCreateUser(context, options));

  program
    .command('reset-password')
    .description('set a password from standard input and sign the user out on every phone')
    .requiredOption('--email <email>', "the user's email")
    .action(async ({ email }: { email: string }) => {
      const user = await getUserByEmail(context.getDatabase(), email);
      await setPassword(context.getDatabase(), user.id, await readValidPassword(context));
      context.printResult(`Changed the password of ${user.email}.`);
    });

  program
    .command('deactivate-user')
    .description("block a user's sign-in; a specialist's open appraisals return to the queue")
    .requiredOption('--email <email>', "the user's email")
    .action(({ email }: { email: string }) => runDeactivateUser(context, email));
}
