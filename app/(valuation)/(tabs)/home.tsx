import type { ReactNode } from 'react';

import { AppraiserHome } from '@/components/home/AppraiserHome';
import { SpecialistHome } from '@/components/review/SpecialistHome';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';

export default function HomeScreen(): ReactNode {
  const { role } = useSession().user;
  return <Screen>{role === 'specialist' ? <SpecialistHome /> : <AppraiserHome />}</Screen>;
}
