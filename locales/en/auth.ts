import type es from '../es/auth';

export default {
  tagline: 'Field appraisals',
  title: 'Sign in',
  email: 'Email',
  password: 'Password',
  submit: 'Sign in',
  emailInvalid: 'Enter a full email, such as name@company.com',
  passwordRequired: 'Enter your password',
  forgotPassword: 'Forgot your password?',
  forgotPasswordHelp:
    'Ask your firm’s administrator for a new password. Unsent work stays on this phone and is sent when you sign in again.',
  offline:
    'The server can’t be reached. You need internet to sign in; after that you can work without signal.',
  rateLimited_one: 'Too many attempts. Try again in {{count}} minute.',
  rateLimited_other: 'Too many attempts. Try again in {{count}} minutes.',
  sessionExpired: 'Your session expired. Sign in again; unsent work is still on this phone.',
} satisfies typeof es;
