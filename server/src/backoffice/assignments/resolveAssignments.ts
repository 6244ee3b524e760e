import type { Database } from '../../database/connection';
import { banks, formTemplates, users } from '../../database/schema';
import type { UserRole } from '../../domain/appraisal';
import { selectTemplate } from '../../domain/forms/templateSelection';
import { normalizeBankCode } from '../banks';
import type { Assignment, RowIssue } from './assignment';
import type { ColumnName } from './labels';

export interface ResolvedAssignment {
  assignment: Assignment;
  bankId: string;
  countryCode: string;
  /** These three are undefined when the row names none, or one that does not exist. */
  appraiserId: string | undefined;
  specialistId: string | undefined;
  templateId: string | undefined;
  /** Errors that matter only if the row creates an appraisal, such as a deactivated appraiser. */
  creationErrors: RowIssue[];
}

type ReferencedUser = Pick<typeof users.$inferSelect, 'id' | 'role' | 'active'>;

function describeUserFault(
  user: ReferencedUser | undefined,
  expectedRole: UserRole,
): string | null {
  if (!user) return 'is not a user; add the user with create-user';
  if (user.role !== expectedRole) return `has role ${user.role}; expected ${expectedRole}`;
  return user.active ? null : 'is deactivated';
}

async function loadReferences(database: Database) {
  const bankRows = await database.select().from(banks);
  const userRows = await database
    .select({ id: users.id, email: users.email, role: users.role, active: users.active })
    .from(users);
  const { id, propertyType, bankId, countryCode, version } = formTemplates;
  return {
    banksByCode: new Map(bankRows.map((bank) => [bank.code, bank])),
    usersByEmail: new Map(userRows.map((user) => [user.email, user])),
    templates: await database
      .select({ id, propertyType, bankId, countryCode, version })
      .from(formTemplates),
  };
}

/** Looks up each row's bank, users and template, and finds codes that the file repeats. */
export async function resolveAssignments(
  database: Database,
  assignments: Assignment[],
): Promise<{ rows: ResolvedAssignment[]; errors: RowIssue[] }> {
  const { banksByCode, usersByEmail, templates } = await loadReferences(database);
  const rowNumbersByKey = new Map<string, number>();
  const rows: ResolvedAssignment[] = [];
  const errors: RowIssue[] = [];

  for (const assignment of assignments) {
    const { rowNumber, code, bankCode, propertyType, specialistEmail } = assignment;
    const bank = banksByCode.get(normalizeBankCode(bankCode));
    if (!bank) {
      const message = `no bank has code "${bankCode}"; add it with create-bank`;
      errors.push({ rowNumber, column: 'bank_code', message });
      continue;
    }

    const key = `${bank.code} ${code.toUpperCase()}`;
    if (rowNumbersByKey.has(key)) {
      const message = `"${code}" is also in row ${rowNumbersByKey.get(key)}`;
      errors.push({ rowNumber, column: 'code', message });
      continue;
    }
    rowNumbersByKey.set(key, rowNumber);

    const creationErrors: RowIssue[] = [];
    const findUserId = (email: string, role: UserRole, column: ColumnName): string | undefined => {
      const user = usersByEmail.get(email);
      const fault = describeUserFault(user, role);
      if (fault) creationErrors.push({ rowNumber, column, message: `"${email}" ${fault}` });
      return user?.id;
    };
    const appraiserId = findUserId(assignment.appraiserEmail, 'appraiser', 'appraiser_email');
    const specialistId = specialistEmail
      ? findUserId(specialistEmail, 'specialist', 'specialist_email')
      : undefined;
    const templateId = selectTemplate(templates, propertyType, bank)?.id;
    if (!templateId) {
      const message = `no template exists for ${propertyType}; add one with publish-template`;
      creationErrors.push({ rowNumber, column: 'property_type', message });
    }
    const { id: bankId, countryCode } = bank;
    rows.push({
      assignment,
      bankId,
      countryCode,
      appraiserId,
      specialistId,
      templateId,
      creationErrors,
    });
  }
  return { rows, errors };
}
