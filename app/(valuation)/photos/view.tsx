import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableAppraisal } from '@/components/appraisal/UnavailableAppraisal';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Screen } from '@/components/ui/Screen';
import { useAppraisalWorkspace } from '@/hooks/useStoredAppraisal';

export default function PhotoViewerScreen(): ReactNode {
  const { appraisalId, photoId } = useLocalSearchParams<{ appraisalId: string; photoId: string }>();
  const workspace = useAppraisalWorkspace(appraisalId);
  if (workspace.status !== 'ready') return <UnavailableAppraisal state={workspace} />;
  return (
    <Screen>
      <PhotoViewer workspace={workspace.data} initialPhotoId={photoId} />
    </Screen>
  );
}
