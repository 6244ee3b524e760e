import type { Command } from 'commander';

import { cancelAppraisal, deliverAppraisal, reassignAppraisal } from '../../appraisals/lifecycle';
import { listRejectedChanges } from '../../sync/changeQueries';
import type { CommandContext } from '../commandContext';
import { getAppraisalByCode, getUserByEmail, type AppraisalReference } from '../lookups';

const BANK_CODE_DESCRIPTION = 'needed when several banks use the same appraisal code';

function addAppraisalCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .requiredOption('--code <code>', "the appraisal's code")
    .option('--bank-code <code>', BANK_CODE_DESCRIPTION);
}

async function getActiveAppraisalId(
  context: CommandContext,
  reference: AppraisalReference,
): Promise<string> {
  const appraisal = await getAppraisalByCode(context.getDatabase(), reference);
  if (appraisal.deleted) throw new Error(`Appraisal ${reference.code} is cancelled.`);
  return appraisal.id;
}

async function runReassignAppraisal(
  context: CommandContext,
  options: AppraisalReference & { appraiserEmail: string },
): Promise<void> {
  const appraisalId = await getActiveAppraisalId(context, options);
  const appraiser = await getUserByEmail(context.getDatabase(), options.appraiserEmail);
  if (appraiser.role !== 'appraiser' || !appraiser.active) {
    throw new Error(`${appraiser.email} is not an active appraiser.`);
  }
  const reassignment = { appraisalId, appraiserId: appraiser.id };
  await reassignAppraisal(context.getDatabase(), reassignment, context.getCurrentTime());
  context.printResult(`Assigned ${options.code} to ${appraiser.email}.`);
}

async function runListRejectedChanges(
  context: CommandContext,
  { code, bankCode }: Partial<AppraisalReference>,
): Promise<void> {
  if (code === undefined && bankCode !== undefined) throw new Error('--bank-code requires --code.');
  const database = context.getDatabase();
  const appraisal =
    code === undefined ? undefined : await getAppraisalByCode(database, { code, bankCode });
  const changes = await listRejectedChanges(database, appraisal?.id);
  for (const change of changes) context.printResult(JSON.stringify(change));
  context.printDiagnostic(`Rejected changes: ${changes.length}.`);
}

export function addAppraisalCommands(program: Command, context: CommandContext): void {
  addAppraisalCommand(program, 'reassign-appraisal', 'give an appraisal to another appraiser')
    .requiredOption('--appraiser-email <email>', "the new appraiser's email")
    .action((options) => runReassignAppraisal(context, options));

  addAppraisalCommand(
    program,
    'deliver-appraisal',
    "release an approved appraisal's value and report to its bank",
  ).action(async (reference: AppraisalReference) => {
    const appraisalId = await getActiveAppraisalId(context, reference);
    await deliverAppraisal(context.getDatabase(), appraisalId, context.getCurrentTime());
    context.printResult(`Delivered ${reference.code}.`);
  });

  addAppraisalCommand(
    program,
    'cancel-appraisal',
    "remove an undelivered appraisal from every user's list",
  ).action(async (reference: AppraisalReference) => {
    const appraisalId = await getActiveAppraisalId(context, reference);
    await cancelAppraisal(context.getDatabase(), appraisalId, context.getCurrentTime());
    context.printResult(`Cancelled ${reference.code}.`);
  });

  program
    .command('list-rejected-changes')
    .description('print the edits that the server refused, one JSON object per line')
    .option('--code <code>', 'only the edits to this appraisal')
    .option('--bank-code <code>', BANK_CODE_DESCRIPTION)
    .action((options) => runListRejectedChanges(context, options));
}
