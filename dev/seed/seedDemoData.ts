import { format, subDays } from 'date-fns';

import { loadFullAppraisals } from '../../server/src/appraisals/records';
import { importAssignments } from '../../server/src/backoffice/assignments/importAssignments';
import type { DatabasePool } from '../../server/src/database/connection';
import { createDependencies, type Dependencies } from '../../server/src/dependencies';
import type { FullAppraisal } from '../../server/src/domain/appraisal';
import { createLogger } from '../../server/src/logger';
import { getTemplate } from '../../server/src/templates/service';
import { createAccounts, type DemoUsers } from './accounts';
import { ASSIGNMENT_GROUPS } from './assignments';
import { runScenario } from './scenarios';
import { buildTimeline } from './timeline';

const UNREAD_NOTIFICATION_AGE_DAYS = 2;

/** Returns the rows with their dates, oldest assignment first. */
function listAssignments(now: Date) {
  const rows = ASSIGNMENT_GROUPS.flatMap((group) => group.rows.map((row) => ({ group, row })));
  return rows
    .map(({ group, row }, variant) => {
      const ordinal = rows.slice(0, variant).filter((other) => other.row[0] === row[0]).length;
      return { group, row, variant, timeline: buildTimeline(row[0], ordinal, now) };
    })
    .sort((left, right) => left.timeline.assign.getTime() - right.timeline.assign.getTime());
}

type DemoAssignment = ReturnType<typeof listAssignments>[number];

async function importAssignment(
  database: DatabasePool,
  { group, row, variant, timeline }: DemoAssignment,
  sequenceNumber: number,
  appraiserEmail: string,
): Promise<FullAppraisal> {
  const [, propertyType, address, neighborhood, clientName] = row;
  const code = `AV-${timeline.assign.getFullYear()}-${String(sequenceNumber).padStart(4, '0')}`;
  const assignment = {
    rowNumber: 1,
    code,
    bankCode: group.bank.code,
    appraiserEmail,
    propertyType,
    address,
    clientName,
    locality: neighborhood,
    region: group.city,
    clientPhone: `${group.phonePrefix} 01${String(variant).padStart(2, '0')}`,
    loanNumber: `7710-${2284 + variant * 37}`,
    dueDate: format(timeline.due, 'yyyy-MM-dd'),
  };
  await importAssignments(database, [assignment], { now: timeline.assign });
  const { rows } = await database.$client.query<{ id: string }>(
    'select id from appraisals where code = $1',
    [code],
  );
  const [record] = await loadFullAppraisals(
    database,
    rows.map(({ id }) => id),
  );
  if (!record) throw new Error(`The import did not create appraisal ${code}`);
  return record;
}

async function seedAppraisal(
  dependencies: Dependencies,
  users: DemoUsers,
  assignment: DemoAssignment,
  sequenceNumber: number,
): Promise<void> {
  const { database } = dependencies;
  const { group, row, variant, timeline } = assignment;
  const appraiser = group.isTestAppraiser ? users.testAppraiser : users.otherAppraiser;
  const record = await importAssignment(database, assignment, sequenceNumber, appraiser.email);
  const demo = {
    dependencies,
    record,
    template: await getTemplate(database, record.templateId),
    appraiser,
    specialist: users.specialist,
    variant,
    neighborhood: row[3],
    city: group.city,
    lat: Number((group.lat + Math.sin(variant) * 0.012).toFixed(6)),
    lng: Number((group.lng + Math.cos(variant * 3) * 0.012).toFixed(6)),
  };
  await runScenario(demo, row[0], timeline);
}

/** Fills an empty, migrated database through the server's own services. Dates are relative to `now`. */
export async function seedDemoData(database: DatabasePool, now: Date): Promise<void> {
  const dependencies = createDependencies({
    database,
    logger: createLogger('error'),
    jwtSecret: '',
  });
  const users = await createAccounts(database, now);
  const queue = listAssignments(now).entries();
  async function seedQueuedAppraisals(): Promise<void> {
    for (const [index, assignment] of queue) {
      await seedAppraisal(dependencies, users, assignment, 101 + index);
    }
  }
  await Promise.all(Array.from({ length: 4 }, seedQueuedAppraisals));
  await database.$client.query('update notifications set read = true where created_at < $1', [
    subDays(now, UNREAD_NOTIFICATION_AGE_DAYS),
  ]);
}
