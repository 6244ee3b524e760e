import { execFileSync } from 'node:child_process';

import { APPRAISAL_STATUSES } from '@domain/appraisal';

let assignments: { status: string; countryCode: string; isInPast: boolean }[];

// The seed imports the server's ES modules, which Jest cannot load, so it runs in its own process.
beforeAll(() => {
  const scriptArguments = ['--import', 'tsx', 'test/seed/summarizeDemoData.ts'];
  assignments = JSON.parse(execFileSync(process.execPath, scriptArguments, { encoding: 'utf8' }));
});

it('gives the test appraiser 45 assignments', () => {
  expect(assignments).toHaveLength(45);
});

it('covers every status', () => {
  expect(new Set(assignments.map((item) => item.status))).toEqual(new Set(APPRAISAL_STATUSES));
});

it('covers six countries', () => {
  expect(new Set(assignments.map((item) => item.countryCode)).size).toBe(6);
});

it('dates every stage in the past', () => {
  expect(assignments.filter((item) => !item.isInPast)).toEqual([]);
});
