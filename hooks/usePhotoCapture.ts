import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import {
  type CaptureContext,
  capturePhotos,
  resumeInterruptedCapture,
} from '@/lib/photos/capturePhotos';
import { EditRejectedError } from '@/lib/sync/errorCode';
import type { FullAppraisal, PhotoCategory, PhotoOrigin } from '@domain/appraisal';
import { MAX_PHOTO_COUNT } from '@domain/limits';

import { useReportedAction } from './useReportedAction';

export interface ImportProgress {
  category: PhotoCategory;
  number: number;
  total: number;
}

export interface PhotoCapture {
  progress: ImportProgress | null;
  /** Set after the camera permission was refused for that category, and the gallery opened instead. */
  deniedCategory: PhotoCategory | null;
  startCapture: (category: PhotoCategory, origin: PhotoOrigin) => void;
}

function useCaptureContext(): CaptureContext {
  const { imagePicker, imageProcessor, location } = useServices();
  return { ...useSession(), imagePicker, imageProcessor, location };
}

export function usePhotoCapture(appraisal: FullAppraisal): PhotoCapture {
  const { t } = useTranslation('photos');
  const context = useCaptureContext();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const isCapturing = useRef(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [deniedCategory, setDeniedCategory] = useState<PhotoCategory | null>(null);

  async function runCapture(category: PhotoCategory, origin: PhotoOrigin): Promise<void> {
    const maxCount = MAX_PHOTO_COUNT - appraisal.photos.length;
    if (maxCount <= 0) throw new EditRejectedError('too_many_photos');
    const result = await capturePhotos(
      context,
      { appraisalId: appraisal.id, category, origin },
      { maxCount, onProgress: (counts) => setProgress({ category, ...counts }) },
    );
    if (origin === 'camera') setDeniedCategory(result === 'denied' ? category : null);
    if (result === 'denied') return runCapture(category, 'gallery');
    if (result.unreadableCount > 0)
      showToast({ kind: 'error', message: t('unreadable', { count: result.unreadableCount }) });
    else if (result.addedCount > 0) haptics.play('success');
  }

  async function startCapture(category: PhotoCategory, origin: PhotoOrigin): Promise<void> {
    if (isCapturing.current) return;
    isCapturing.current = true;
    await reportAction(runCapture(category, origin));
    isCapturing.current = false;
    setProgress(null);
  }

  return { progress, deniedCategory, startCapture };
}

/** On launch, saves the photo that was being taken when Android killed the app, or asks for a retake. */
export function useInterruptedPhotoCapture(): void {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const context = useCaptureContext();
  const showToast = useShowToast();
  const reportAction = useReportedAction();

  async function resumeCapture(): Promise<void> {
    const outcome = await resumeInterruptedCapture(context);
    if (!outcome) return;
    showToast({
      kind: outcome.isSaved ? 'success' : 'error',
      message: t(outcome.isSaved ? 'interrupted.recovered' : 'interrupted.lost'),
      action: {
        label: t('interrupted.open'),
        onPress: () => router.push(`/appraisals/${outcome.appraisalId}?tab=photos`),
      },
    });
  }

  const handleLaunch = useEffectEvent(() => void reportAction(resumeCapture()));
  useEffect(() => handleLaunch(), []);
}
