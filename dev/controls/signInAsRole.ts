import type { UserRole } from '@domain/appraisal';

export async function signInAsRole(role: UserRole): Promise<void> {
  throw new Error(`Signing in as ${role} needs the session module`);
}
