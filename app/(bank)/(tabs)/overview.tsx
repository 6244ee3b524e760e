import type { ReactNode } from 'react';

import { BankHome } from '@/components/overview/BankHome';
import { Screen } from '@/components/ui/Screen';

export default function OverviewScreen(): ReactNode {
  return (
    <Screen>
      <BankHome />
    </Screen>
  );
}
