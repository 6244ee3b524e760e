import type { ReactNode } from 'react';

import { AppStack } from '@/components/navigation/AppStack';

// Puts the tabs under a detail screen that is opened from a link.
export const unstable_settings = { anchor: '(tabs)' };

export default function BankLayout(): ReactNode {
  return <AppStack />;
}
