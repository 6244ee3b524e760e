import type es from '../es/profile';

export default {
  title: 'Profile',
  account: 'Account',
  email: 'Email',
  bank: 'Bank',
  language: 'Language',
  appearance: 'Appearance',
  preferences: 'Preferences',
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  version: 'Lindero {{version}}',
  password: {
    title: 'Change password',
    intro: 'Changing it signs you out on your other devices. You stay signed in here.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    confirmation: 'Repeat the new password',
    hint: 'At least {{minimum}} characters. A phrase is easy to remember.',
    save: 'Save password',
    saved: 'Password changed',
    errors: {
      required: 'Enter your current password.',
      tooShort: 'Use at least {{minimum}} characters.',
      tooLong: 'Use {{maximum}} characters or fewer.',
      unchanged: 'Choose one that differs from the current one.',
      mismatch: 'The passwords don’t match.',
    },
  },
  privacy: {
    title: 'Privacy',
    intro:
      'Lindero is a work tool of the valuation firm that created your account. That firm is responsible for the data.',
    data: {
      title: 'What is stored',
      text: 'Your name, email and role; and for each property, the form, photos, documents, visits and client details. Each change of stage records who made it and when. The server logs the requests that it receives, for security and support.',
    },
    location: {
      title: 'Location',
      text: 'It is read when you capture a property’s location and, if you have already allowed it, when you take a photo. A gallery photo keeps the date and place that it carries. It is never read in the background.',
    },
    camera: {
      title: 'Camera and files',
      text: 'The app receives only the photos that you take and the files that you choose. It uses neither the microphone nor your contacts.',
    },
    access: {
      title: 'Who sees what',
      text: 'Appraisers see only their own assignments. Specialists see their own and those that have no specialist yet. A bank sees the progress and main photo of its requests and, after delivery, the value and the report.',
    },
    device: {
      title: 'On this phone',
      text: 'A copy is kept so that you can work without signal. Signing out deletes it, except for unsent work, which waits until you sign in again.',
    },
    thirdParties: {
      title: 'Third parties',
      text: 'There is no advertising or analytics. Google Maps serves the map, and receives the area that you are viewing.',
    },
    rights: {
      title: 'Your rights',
      text: 'To see, correct or delete your data, or to learn how long it is kept, write to whoever manages Lindero at the valuation firm.',
    },
  },
} satisfies typeof es;
