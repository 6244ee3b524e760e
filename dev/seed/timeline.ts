import { addDays, addMinutes, startOfDay } from 'date-fns';

import type { Scenario } from './assignments';

type Step = 'assign' | 'schedule' | 'visit' | 'submit' | 'decide' | 'resubmit' | 'deliver';

export type Timeline = Record<Step | 'due', Date>;

const LAST_STEPS: Record<Scenario, Step> = {
  assigned: 'assign',
  scheduled: 'schedule',
  visited: 'visit',
  ready_to_submit: 'visit',
  in_review: 'submit',
  returned: 'decide',
  resubmitted: 'resubmit',
  approved: 'decide',
  delivered: 'deliver',
};

/** Days from today and the hour of each planned visit, in the order of the scheduled rows. */
const PLANNED_VISITS = [
  [0, 10.5],
  [0, 15],
  [1, 9],
  [1, 14.5],
  [3, 8.5],
  [3, 11],
  [7, 10],
  [9, 16],
  [2, 9.5],
] as const;

function getLocalTime(now: Date, dayOffset: number, hour: number): Date {
  return addMinutes(startOfDay(addDays(now, dayOffset)), Math.round(hour * 60));
}

function countDaysSinceLastStep(scenario: Scenario, ordinal: number): number {
  if (scenario === 'delivered') return 3 + ordinal * 5;
  if (scenario === 'assigned') return 2 + ordinal;
  return 1 + (ordinal % 5);
}

/**
 * Dates the steps so that the scenario's last one lies a day or more before `now`, within working
 * hours. `ordinal` counts the earlier assignments of the same scenario.
 */
export function buildTimeline(scenario: Scenario, ordinal: number, now: Date): Timeline {
  const submitDay = 3 + (ordinal % 3) + (ordinal % 2);
  const decisionDay = submitDay + 1 + (ordinal % 2);
  const days: Record<Step, number> = {
    assign: 0,
    schedule: ordinal % 2,
    visit: 2 + (ordinal % 3),
    submit: submitDay,
    decide: decisionDay,
    resubmit: decisionDay + 1,
    deliver: decisionDay + 1 + (ordinal % 3),
  };
  const firstDay = -days[LAST_STEPS[scenario]] - countDaysSinceLastStep(scenario, ordinal);
  const getStepTime = (step: Step, hour: number): Date =>
    getLocalTime(now, firstDay + days[step], hour + ((ordinal * 17 + 12) % 55) / 60);
  const [visitDay, visitHour] = PLANNED_VISITS[ordinal % PLANNED_VISITS.length] ?? [0, 9];
  const isVisitPlanned = scenario === 'scheduled';
  return {
    assign: getStepTime('assign', 8),
    schedule: getStepTime('schedule', 11),
    visit: isVisitPlanned
      ? getLocalTime(now, visitDay, visitHour)
      : getLocalTime(now, firstDay + days.visit, 9 + (ordinal % 4) * 1.5),
    submit: getStepTime('submit', 16),
    decide: getStepTime('decide', 10),
    resubmit: getStepTime('resubmit', 15),
    deliver: getStepTime('deliver', 9),
    due: getLocalTime(now, isVisitPlanned ? visitDay + 4 : firstDay + 10, 12),
  };
}
