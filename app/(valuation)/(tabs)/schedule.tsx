import type { ReactNode } from 'react';

import { Schedule } from '@/components/schedule/Schedule';
import { Screen } from '@/components/ui/Screen';

export default function ScheduleScreen(): ReactNode {
  return (
    <Screen>
      <Schedule />
    </Screen>
  );
}
