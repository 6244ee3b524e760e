import { Command } from 'commander';

import type { CommandContext } from './commandContext';
import { addAccountCommands } from './commands/accountCommands';
import { addAppraisalCommands } from './commands/appraisalCommands';
import { addExchangeRateCommands } from './commands/exchangeRateCommands';
import { addSpreadsheetCommands } from './commands/spreadsheetCommands';
import { addTemplateCommands } from './commands/templateCommands';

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
  addTemplateCommands(program, context);
  addExchangeRateCommands(program, context);
  return program;
}
