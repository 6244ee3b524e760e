import type { ReactNode } from 'react';

import { AppStack } from '@/components/navigation/AppStack';

export default function AccountLayout(): ReactNode {
  return <AppStack />;
}
