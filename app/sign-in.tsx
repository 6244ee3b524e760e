import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function SignInScreen(): ReactNode {
  return <Screen />;
}
