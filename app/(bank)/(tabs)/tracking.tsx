import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function TrackingScreen(): ReactNode {
  return <Screen />;
}
