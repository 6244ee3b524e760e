import { useRouter } from 'expo-router';

import { useSession } from '@/context/SessionContext';

/** Opens the detail screen of the user's role. `tab` applies to appraisers and specialists. */
export function useOpenAppraisal(): (id: string, tab?: 'history') => void {
  const router = useRouter();
  const { user } = useSession();
  return (id, tab) =>
    router.push(
      user.role === 'bank'
        ? { pathname: '/tracking/[id]', params: { id } }
        : { pathname: '/appraisals/[id]', params: { id, ...(tab && { tab }) } },
    );
}
