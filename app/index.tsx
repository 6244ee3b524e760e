import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuth } from '@/context/SessionContext';

export default function IndexScreen(): ReactNode {
  const { user } = useAuth();
  if (!user) return <Redirect href="/sign-in" />;
  return <Redirect href={user.role === 'bank' ? '/overview' : '/home'} />;
}
