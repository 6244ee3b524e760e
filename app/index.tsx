import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function IndexScreen(): ReactNode {
  return <Screen />;
}
