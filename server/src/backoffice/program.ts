import { Command } from 'commander';

import type { CommandContext } from './commandContext';
import { addAccountCommands } from './commands/accountCommands';
import { addAppraisalCommands } from './commands/appraisalCommands';
import { addSpreadsheetCommands } from './commands/spreadsheetCommands';

/** A usage error or --help makes parseAsync throw a CommanderError after printing. */
export function createProgram(context: CommandContext): Command {
  const program = new Command('backoffice')
    .description('Administers the Lindero database at DATABASE_URL.')
    .exitOverride()
    .showHelpAfterError('Add --help to see the options.')
    .configureOutput({
      writeOut: (text) => context.printResult(text.trimEnd()),
      writeErr: (text) => context.printDiagnostic(text.trimEnd()),
    });
  addAccountCommands(program, context);
  addSpreadsheetCommands(program, context);
  addAppraisalCommands(program, context);
  return program;
}
