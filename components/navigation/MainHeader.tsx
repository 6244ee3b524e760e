import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';

export function MainHeader({ title }: { title: string }): ReactNode {
  return <Header title={title} />;
}
