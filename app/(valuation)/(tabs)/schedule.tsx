import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function ScheduleScreen(): ReactNode {
  return <Screen />;
}
