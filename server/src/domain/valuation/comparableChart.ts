import type { MarketApproach } from './marketApproach';

/** Positions along the value axis, from 0 to 1. Floats are exact enough for drawing. */
interface ComparableChart {
  points: { rowIndex: number; position: number; isOutsideBand: boolean }[];
  meanPosition: number;
  /** The mean plus and minus the variation limit; null without a limit. */
  band: { start: number; end: number } | null;
}

const AXIS_MARGIN = 1.25;
const MIN_HALF_RANGE = 0.05;

/** Centers the axis on the mean, wide enough for the band and every comparable. */
export function layOutComparableChart(market: MarketApproach): ComparableChart {
  const mean = Number(market.meanUnitValue);
  const limit = market.variationLimit === null ? null : Number(market.variationLimit);
  const offsets = market.comparables.map(({ rowIndex, unitValue }) => ({
    rowIndex,
    offset: mean > 0 ? Number(unitValue) / mean - 1 : 0,
  }));
  const halfRange =
    AXIS_MARGIN *
    Math.max(limit ?? MIN_HALF_RANGE, ...offsets.map(({ offset }) => Math.abs(offset)));
  const getPosition = (offset: number): number => 0.5 + offset / halfRange / 2;
  return {
    points: offsets.map(({ rowIndex, offset }) => ({
      rowIndex,
      position: getPosition(offset),
      isOutsideBand: limit !== null && Math.abs(offset) > limit,
    })),
    meanPosition: getPosition(0),
    band: limit === null ? null : { start: getPosition(-limit), end: getPosition(limit) },
  };
}
