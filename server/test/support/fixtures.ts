import { randomUUID } from 'node:crypto';

import { desc, eq } from 'drizzle-orm';

import {
  cancelAppraisal,
  deliverAppraisal,
  reassignAppraisal,
} from '../../src/appraisals/lifecycle';
import { loadFullAppraisals } from '../../src/appraisals/records';
import { startSession } from '../../src/auth/service';
import { deleteUserSessions, type UserRow } from '../../src/auth/queries';
import { createUser, deactivateUser } from '../../src/auth/users';
import { importAssignments } from '../../src/backoffice/assignments/importAssignments';
import { getAppraisalByCode } from '../../src/backoffice/lookups';
import {
  appraisals,
  banks,
  formTemplates,
  notifications,
  stageEvents,
} from '../../src/database/schema';
import type { Dependencies } from '../../src/dependencies';
import type { AppraisalStatus, PropertyType, UserRole } from '../../src/domain/appraisal';
import { buildSearchText } from '../../src/domain/search/searchText';
import { createNotifications } from '../../src/notifications/createNotifications';
import { listRejectedChanges } from '../../src/sync/changeQueries';
import { publishDefaultTemplates } from '../../src/templates/service';
import { buildTestTemplate } from './testTemplate';
import { createWorkflowFixtures } from './workflowFixtures';

export type TestBank = typeof banks.$inferSelect;
export type TestUser = UserRow & { password: string };
type AppraisalColumns = Partial<typeof appraisals.$inferInsert>;
type AppraisalOptions = AppraisalColumns & { appraiser: TestUser; bank: TestBank };

const TEST_PASSWORD = 'a password for tests';

/** Arguments and results are JSON values, so that the app's tests can call these over HTTP. */
export function createFixtures(dependencies: Dependencies, baseUrl: string) {
  const { database, getCurrentTime } = dependencies;
  let sequence = 0;

  async function createBank(overrides: Partial<TestBank> = {}) {
    const bank = {
      code: `BANK${++sequence}`,
      name: 'Banco del Litoral',
      countryCode: 'CO',
      ...overrides,
    };
    return (await database.insert(banks).values(bank).returning())[0]!;
  }

  async function createTestUser(
    role: UserRole,
    overrides: Partial<UserRow> = {},
  ): Promise<TestUser> {
    const user = await createUser(database, {
      email: `${role}-${randomUUID()}@lindero.test`,
      name: `Test ${role} ${++sequence}`,
      bankId: null,
      locale: 'en',
      licenseNumber: null,
      ...overrides,
      role,
      password: TEST_PASSWORD,
    });
    return { ...user, password: TEST_PASSWORD };
  }

  /** Publishes a bank's template: four simple fields unless `overrides` has others. */
  async function createTemplate(
    bank: TestBank,
    propertyType: PropertyType = 'house',
    overrides = {},
  ) {
    const definition = buildTestTemplate(propertyType, overrides);
    const row = { bankId: bank.id, propertyType, version: ++sequence, definition };
    return (await database.insert(formTemplates).values(row).returning())[0]!;
  }

  /** Inserts one assigned appraisal per item of `rows`, each newer than the last. Returns the ids. */
  async function createAppraisals(
    { appraiser, bank, ...shared }: AppraisalOptions,
    rows: AppraisalColumns[],
  ) {
    const templateId = shared.templateId ?? (await createTemplate(bank, shared.propertyType)).id;
    const values = rows.map((columns, index) => {
      const createdAt = new Date(Date.now() - (rows.length - index) * 10).toISOString();
      const row = {
        id: randomUUID(),
        code: `AV-2027-${String(++sequence).padStart(4, '0')}`,
        bankId: bank.id,
        appraiserId: appraiser.id,
        templateId,
        propertyType: 'house' as const,
        address: `Calle ${sequence} # 72-35`,
        locality: null,
        clientName: 'Marta Núñez',
        clientTaxId: null,
        loanNumber: null,
        createdAt,
        statusChangedAt: columns.createdAt ?? shared.createdAt ?? createdAt,
        ...shared,
        ...columns,
      };
      return { ...row, searchText: buildSearchText({ ...row, countryCode: bank.countryCode }) };
    });
    for (let index = 0; index < values.length; index += 1000) {
      const batch = values.slice(index, index + 1000);
      await database.insert(appraisals).values(batch);
      await database.insert(stageEvents).values(
        batch.map((row) => ({
          appraisalId: row.id,
          stage: 'assigned' as const,
          at: row.createdAt,
        })),
      );
    }
    return values.map((row) => row.id);
  }

  async function getAppraisal(id: string) {
    return (await loadFullAppraisals(database, [id]))[0]!;
  }

  async function createAppraisal(options: AppraisalOptions) {
    return getAppraisal((await createAppraisals(options, [{}]))[0]!);
  }

  /** Assigns through the back office's import, which selects the template. Returns the id. */
  async function importAssignment(bank: TestBank, appraiser: TestUser, propertyType: PropertyType) {
    await publishDefaultTemplates(database, bank.countryCode);
    const code = `IMPORT-${++sequence}`;
    const parties = {
      bankCode: bank.code,
      appraiserEmail: appraiser.email,
      clientName: 'Marta Núñez',
    };
    const assignment = { ...parties, rowNumber: 2, code, propertyType, address: 'Calle 1 # 72-35' };
    await importAssignments(database, [assignment], { now: getCurrentTime() });
    return (await getAppraisalByCode(database, { code })).id;
  }

  const workflow = createWorkflowFixtures(dependencies, baseUrl);

  /** A bank, one user per role and an appraisal carried to `status` through the real services. */
  async function createScenario({
    status = 'assigned',
    countryCode = 'CO',
    template = {},
    ...columns
  }: Omit<AppraisalColumns, 'status'> & {
    status?: AppraisalStatus;
    countryCode?: string;
    template?: object;
  } = {}) {
    const bank = await createBank({ countryCode });
    const appraiser = await createTestUser('appraiser');
    const specialist = await createTestUser('specialist');
    const bankUser = await createTestUser('bank', { bankId: bank.id });
    const templateId = (await createTemplate(bank, columns.propertyType, template)).id;
    const { id } = await createAppraisal({ appraiser, bank, templateId, ...columns });
    const appraisal = await workflow.advanceAppraisal(id, status, { appraiser, specialist });
    return { bank, appraiser, specialist, bankUser, appraisal };
  }

  return {
    ...workflow,
    createBank,
    createUser: createTestUser,
    createTemplate,
    createAppraisal,
    createAppraisals,
    createScenario,
    importAssignment,
    getAppraisal,
    createTokens: (user: TestUser) => startSession(dependencies, user),
    revokeTokens: (userId: string) => deleteUserSessions(database, userId),
    deactivateUser: (userId: string) => deactivateUser(database, userId, getCurrentTime()),
    deliverAppraisal: (id: string) => deliverAppraisal(database, id, getCurrentTime()),
    cancelAppraisal: (id: string) => cancelAppraisal(database, id, getCurrentTime()),
    reassignAppraisal: (appraisalId: string, appraiserId: string) =>
      reassignAppraisal(database, { appraisalId, appraiserId }, getCurrentTime()),
    listRejectedChanges: (appraisalId: string) => listRejectedChanges(database, appraisalId),
    createNotifications: (userId: string, appraisalId: string, length: number) =>
      createNotifications(
        database,
        Array.from({ length }, () => ({ userId, appraisalId, content: { kind: 'assigned' } })),
        getCurrentTime(),
      ),
    listNotifications: async (userId: string) =>
      database
        .select()
        .from(notifications)
        .where(eq(notifications.userId, userId))
        .orderBy(desc(notifications.createdAt)),
  };
}

export type Fixtures = ReturnType<typeof createFixtures>;
