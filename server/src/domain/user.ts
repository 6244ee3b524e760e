import type { UserRole } from './appraisal';

export interface UserProfile {
  id: string;
  name: string;
  email: string;
  role: UserRole;
  bankId: string | null;
  bankName: string | null;
  /** BCP 47 tag, such as es-CO. */
  locale: string;
}

export type Actor = Pick<UserProfile, 'id' | 'name' | 'role' | 'bankId'>;
