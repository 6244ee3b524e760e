import { findSemanticField } from '../../domain/forms/template';
import {
  formatDecimal,
  formatFractionAsPercent,
  formatMoney,
} from '../../domain/numbers/numberFormat';
import { listAmountTexts } from '../../domain/valuation/amountFormat';
import { convertAmount, type ConvertedAmount } from '../../domain/valuation/exchangeRate';
import type { ValuationWarning } from '../../domain/valuation/valuationWarnings';
import {
  describeLandValue,
  describeUnitValue,
  listBlockSteps,
  listMarketSteps,
  type WorkingStep,
} from '../../domain/valuation/working';
import type { Canvas } from '../pdf/canvas';
import { joinLines } from '../pdf/fonts';
import type { Block } from '../pdf/pagination';
import { TEXT_STYLES } from '../pdf/styles';
import { createTableBlocks, type TableColumn, type TableRow } from '../pdf/tableBlocks';
import { createEntryBlocks, createHeading, createNote } from '../pdf/textBlocks';
import type { ReportContent } from '../reportContent';
import { createComparableChart } from './comparableChart';
import { listConclusionEntries } from './formParts';
import { createValuePanel } from './valuePanel';

function createWorkingColumns(...titles: [string, string, string]): TableColumn[] {
  return [
    { title: titles[0], share: 0.3 },
    { title: titles[1], share: 0.5 },
    { title: titles[2], share: 0.2, isNumeric: true },
  ];
}

function createStepRow(step: WorkingStep, { text }: ReportContent): TableRow {
  const row = { cells: [text.valuation.steps[step.code], step.formula, step.result] };
  if (step.code === 'marketValue') return { ...row, kind: 'total' };
  return step.code === 'blockValue' || step.code === 'landValue'
    ? { ...row, kind: 'subtotal' }
    : { ...row, kind: 'step' };
}

export function* createCostBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  const {
    locale,
    valuation: { cost, currencyCode },
  } = content;
  if (!cost) return;
  const labels = content.text.valuation;
  const format = { currencyCode, locale };
  const rows = cost.land ? [createStepRow(describeLandValue(cost.land, format), content)] : [];
  for (const block of cost.blocks) {
    const title = labels.formatBlockTitle(
      joinLines(block.name),
      formatDecimal(block.ageYears, locale),
      formatDecimal(block.conditionClass, locale),
    );
    rows.push({ cells: [title], kind: 'group' });
    rows.push(...listBlockSteps(block, format).map((step) => createStepRow(step, content)));
  }
  if (cost.improvementsValue) {
    const improvements = formatMoney(cost.improvementsValue, currencyCode, locale);
    rows.push({ cells: [labels.improvements, '', improvements], kind: 'subtotal' });
  }
  rows.push({
    cells: [labels.costValue, '', formatMoney(cost.value, currencyCode, locale)],
    kind: 'total',
  });
  yield createHeading(canvas, labels.cost);
  yield* createTableBlocks(
    canvas,
    createWorkingColumns(labels.concept, labels.formula, labels.result),
    rows,
  );
}

/** The comparison of the concluded value with the approaches is a typing aid and is not printed. */
function formatWarning(warning: ValuationWarning, { text, locale }: ReportContent): string | null {
  if (warning.code === 'variation_above_limit') {
    return text.valuation.formatVariationWarning(
      formatFractionAsPercent(warning.variation, locale),
      formatFractionAsPercent(warning.limit, locale),
    );
  }
  if (warning.code !== 'factor_out_of_range') return null;
  return text.valuation.formatFactorWarning(
    warning.rowIndex + 1,
    formatDecimal(warning.factor, locale),
    formatDecimal(warning.min, locale),
    formatDecimal(warning.max, locale),
  );
}

export function* createMarketBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  const {
    locale,
    template,
    valuation: { market, currencyCode, warnings },
  } = content;
  if (!market) return;
  const labels = content.text.valuation;
  const format = { currencyCode, locale };
  const comparableRows = market.comparables.map((comparable) => {
    const { formula, result } = describeUnitValue(comparable, format);
    const factors = template.valuation.adjustmentFactors.flatMap((key, index) => {
      const factor = comparable.adjustmentFactors[index] ?? '1';
      return factor === '1' ? [] : `${labels.factors[key]} ${formatDecimal(factor, locale)}`;
    });
    const title = `${comparable.rowIndex + 1}. ${joinLines(comparable.address)}`;
    return {
      cells: [
        `${title}\n${joinLines(comparable.source)}`.trim(),
        `${formula}\n${factors.join(', ')}`.trim(),
        result,
      ],
    };
  });
  const stepRows = listMarketSteps(market, format).map((step) => createStepRow(step, content));
  yield createHeading(canvas, labels.market);
  yield* createTableBlocks(
    canvas,
    createWorkingColumns(labels.comparable, labels.factorOrder, labels.steps.unitValue),
    [...comparableRows, ...stepRows],
  );
  for (const warning of warnings) {
    const message = formatWarning(warning, content);
    if (message) yield createNote(canvas, message, TEXT_STYLES.warning);
  }
  if (market.comparables.length > 1) yield createComparableChart(canvas, market, content);
}

export function* createConclusionBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  if (!findSemanticField(content.template, 'concludedValue')) return;
  const labels = content.text.valuation;
  const { cost, market, realization, currencyCode, exchangeRate } = content.valuation;
  const formatAmounts = (amount: ConvertedAmount): string =>
    listAmountTexts(amount, content.countryCode, content.locale).join(' · ');
  const formatApproach = (value: string | null | undefined): string =>
    value
      ? formatAmounts(convertAmount(value, currencyCode, content.countryCode, exchangeRate))
      : '';
  const approachBlocks = createEntryBlocks(canvas, [
    { label: labels.costValue, value: formatApproach(cost?.value) },
    { label: labels.steps.marketValue, value: formatApproach(market?.value) },
    {
      label: labels.realizationValue,
      value: realization ? formatAmounts(realization) : '',
    },
  ]);
  yield createHeading(canvas, labels.conclusion);
  for (const block of approachBlocks) yield { ...block, keepWithNext: true };
  yield createValuePanel(canvas, content);
  yield* createEntryBlocks(canvas, listConclusionEntries(content));
}
