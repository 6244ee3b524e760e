import { resolve } from 'node:path';

import type { Command } from 'commander';

import { formatRowIssue } from '../assignments/assignment';
import { importAssignments } from '../assignments/importAssignments';
import { OPTIONAL_COLUMNS, REQUIRED_COLUMNS } from '../assignments/labels';
import { readAssignments } from '../assignments/readAssignments';
import { getBankByCode } from '../banks';
import type { CommandContext } from '../commandContext';
import { exportAppraisals } from '../exportAppraisals';

interface ImportCommandOptions {
  dryRun?: boolean;
  update?: boolean;
  sheet?: string;
}

const IMPORT_HELP = `
Required columns: ${REQUIRED_COLUMNS.join(', ')}
Optional columns: ${OPTIONAL_COLUMNS.join(', ')}
Headers and property types may be in Spanish, Portuguese or English. Dates are day-first or ISO.`;

async function runImportAssignments(
  context: CommandContext,
  filePath: string,
  options: ImportCommandOptions,
): Promise<void> {
  const database = context.getDatabase();
  const file = await readAssignments(resolve(context.workingDirectory, filePath), options.sheet);
  if (file.ignoredLabels.length > 0) {
    context.printDiagnostic(`Ignored columns: ${file.ignoredLabels.join(', ')}`);
  }
  const result = await importAssignments(database, file.assignments, {
    now: context.getCurrentTime(),
    isDryRun: options.dryRun,
    shouldUpdate: options.update,
    readErrors: file.errors,
    onProgress: (writtenCount, totalCount) =>
      context.printDiagnostic(`Writing ${writtenCount} of ${totalCount}`),
  });
  for (const warning of result.warnings) context.printDiagnostic(formatRowIssue(warning));
  const counts = `${result.createdCount} new, ${result.updatedCount} updated, ${result.unchangedCount} unchanged.`;
  context.printResult(
    options.dryRun ? `Dry run, nothing written: ${counts}` : `Imported: ${counts}`,
  );
}

export function addSpreadsheetCommands(program: Command, context: CommandContext): void {
  program
    .command('import-assignments')
    .description('create appraisals from a spreadsheet: all rows, or none if any has an error')
    .argument('<file>', '.csv or .xlsx')
    .option('--dry-run', 'validate and count the rows without writing')
    .option('--update', 'replace the address, client details and due date of existing appraisals')
    .option('--sheet <name>', 'the sheet to read, when several have a header')
    .addHelpText('after', IMPORT_HELP)
    .action((filePath, options) => runImportAssignments(context, filePath, options));

  program
    .command('export-appraisals')
    .description("write the status, stage dates and value of a bank's appraisals")
    .argument('<file>', '.csv or .xlsx; replaced if it exists')
    .requiredOption('--bank-code <code>', 'the bank to export')
    .action(async (filePath: string, { bankCode }: { bankCode: string }) => {
      const bank = await getBankByCode(context.getDatabase(), bankCode);
      const outputPath = resolve(context.workingDirectory, filePath);
      const rowCount = await exportAppraisals(context.getDatabase(), bank, outputPath);
      context.printResult(`Wrote ${outputPath}. Appraisals: ${rowCount}.`);
    });
}
