import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

const MAX_BUTTON_SCALE = 3;

interface ZoomButtonProps {
  scale: number;
  onChange: (scale: number) => void;
}

/** The one-finger alternative to a pinch: each press enlarges, and the last returns to the whole page. */
export function ZoomButton({ scale, onChange }: ZoomButtonProps): ReactNode {
  const { t } = useTranslation('documents');
  return scale < MAX_BUTTON_SCALE ? (
    <IconButton icon="expand" label={t('viewer.zoomIn')} onPress={() => onChange(scale + 1)} />
  ) : (
    <IconButton icon="contract" label={t('viewer.zoomToFit')} onPress={() => onChange(1)} />
  );
}
