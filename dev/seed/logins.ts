import type { UserRole } from '../../server/src/domain/appraisal';

export interface TestLogin {
  name: string;
  email: string;
  password: string;
}

export const TEST_PASSWORD = 'lindero-demo-2027';

export const TEST_LOGINS: Record<UserRole, TestLogin> = {
  appraiser: {
    name: 'Camila Restrepo',
    email: 'camila@avaluoscaribe.example',
    password: TEST_PASSWORD,
  },
  specialist: {
    name: 'Andrés Villalba',
    email: 'andres@avaluoscaribe.example',
    password: TEST_PASSWORD,
  },
  bank: {
    name: 'Lucía Ferrer',
    email: 'lucia@bancodellitoral.example',
    password: TEST_PASSWORD,
  },
};
