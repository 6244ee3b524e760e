import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { Option, type Command } from 'commander';
import { z } from 'zod';

import { PROPERTY_TYPES, type PropertyType } from '../../domain/appraisal';
import type { TemplateDefinition } from '../../domain/forms/template';
import { templateDefinitionSchema } from '../../templates/schemas';
import { listCurrentTemplates, publishTemplate } from '../../templates/service';
import { getBankByCode } from '../banks';
import type { CommandContext } from '../commandContext';
import { decodeText } from '../decodeText';
import { parseCountryCode } from './optionParsers';

interface PublishOptions {
  bankCode?: string;
  country?: string;
  dryRun?: boolean;
}

function parseJson(text: string, file: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${file} is not JSON: ${error instanceof Error ? error.message : ''}`);
  }
}

async function readDefinition(context: CommandContext, file: string): Promise<TemplateDefinition> {
  const bytes = await readFile(resolve(context.workingDirectory, file));
  const result = templateDefinitionSchema.safeParse(parseJson(decodeText(bytes, 'JSON'), file));
  if (result.success) return result.data;
  throw new Error(`${file} is not a valid template:\n${z.prettifyError(result.error)}`);
}

async function runPublishTemplate(
  context: CommandContext,
  file: string,
  { bankCode, country, dryRun }: PublishOptions,
): Promise<void> {
  if (bankCode === undefined && country === undefined) {
    throw new Error('Pass --bank-code, or --country for a country default.');
  }
  const definition = await readDefinition(context, file);
  const bank =
    bankCode === undefined ? undefined : await getBankByCode(context.getDatabase(), bankCode);
  const name = `the ${definition.propertyType} template of ${bank?.code ?? country}`;
  if (dryRun) {
    context.printResult(`${file} is valid as ${name}. Nothing was published.`);
    return;
  }
  const owner = { bankId: bank?.id, countryCode: country };
  const { version } = await publishTemplate(context.getDatabase(), definition, owner);
  context.printResult(`Published version ${version} of ${name}. New assignments use it.`);
}

async function runExportTemplate(
  context: CommandContext,
  file: string,
  { bankCode, propertyType }: { bankCode: string; propertyType: PropertyType },
): Promise<void> {
  const bank = await getBankByCode(context.getDatabase(), bankCode);
  const templates = await listCurrentTemplates(context.getDatabase(), bank);
  const template = templates.find((item) => item.propertyType === propertyType);
  if (!template) throw new Error(`Bank ${bank.code} has no ${propertyType} template.`);
  const { id, bankId, countryCode, version, ...definition } = template;
  // jsonb sorts keys by length; parsing restores the schema's order, which is the readable one.
  const json = JSON.stringify(templateDefinitionSchema.parse(definition), null, 2);
  await writeFile(resolve(context.workingDirectory, file), `${json}\n`, { flag: 'wx' });
  context.printResult(`Wrote the ${propertyType} template that ${bank.code} uses to ${file}.`);
}

export function addTemplateCommands(program: Command, context: CommandContext): void {
  program
    .command('publish-template')
    .description("publish the next version of a bank's or a country's form template")
    .argument('<file>', 'the template as JSON')
    .option('--bank-code <code>', 'the bank that owns the template')
    .addOption(
      new Option('--country <code>', "publish as the country's default")
        .argParser(parseCountryCode)
        .conflicts('bankCode'),
    )
    .option('--dry-run', 'check the file and publish nothing')
    .action((file: string, options) => runPublishTemplate(context, file, options));

  program
    .command('export-template')
    .description('write the template that a bank uses now, as a starting point for its own')
    .argument('<file>', 'the JSON file to create')
    .requiredOption('--bank-code <code>', "the bank's code")
    .addOption(new Option('--property-type <type>').choices(PROPERTY_TYPES).makeOptionMandatory())
    .action((file: string, options) => runExportTemplate(context, file, options));
}
