import type { ReactNode } from 'react';

import { AppStack } from '@/components/navigation/AppStack';
import { useInterruptedScan } from '@/hooks/useInterruptedScan';
import { useInterruptedPhotoCapture } from '@/hooks/usePhotoCapture';

// Puts the tabs under a detail screen that is opened from a link.
export const unstable_settings = { anchor: '(tabs)' };

export default function ValuationLayout(): ReactNode {
  useInterruptedScan();
  useInterruptedPhotoCapture();
  return <AppStack />;
}
