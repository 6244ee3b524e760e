import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { useLocationCapture } from '@/hooks/useLocationCapture';
import { type TimedPinDraft, usePinDraft } from '@/hooks/usePinDraft';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import {
  createManualDraft,
  createReadingDraft,
  createSavedDraft,
  movePin,
} from '@/lib/location/pinDraft';
import type { FullAppraisal } from '@domain/appraisal';
import type { Coordinates } from '@domain/distance';
import { getCapturedLocation } from '@domain/location';

import { CaptureProblemBanner } from './CaptureProblemBanner';
import { CaptureProgress } from './CaptureProgress';
import { CoordinatesSheet } from './CoordinatesSheet';
import { LocationCard } from './LocationCard';
import { PinControls } from './PinControls';

export function LocationEditor({ appraisal }: { appraisal: FullAppraisal }): ReactNode {
  const { t } = useTranslation(['location', 'common']);
  const { PinMap } = useServices();
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  const [draft, setDraft] = usePinDraft(appraisal.id);
  const [isPlacing, setIsPlacing] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const capture = useLocationCapture((reading) => setDraft(createReadingDraft(reading)));
  const savedLocation = getCapturedLocation(appraisal);
  const pin = draft ?? (savedLocation && createSavedDraft(savedLocation));
  const changePin = (coordinates: Coordinates): void => setDraft(movePin(pin, coordinates));

  function startManualPlacement(): void {
    capture.clearProblem();
    if (PinMap) setIsPlacing(true);
    else setIsSheetVisible(true);
  }

  function discardDraft(): void {
    setDraft(null);
    setIsPlacing(false);
    capture.clearProblem();
  }

  async function confirmDraft({ fix, ...payload }: TimedPinDraft): Promise<void> {
    const isSaved = await saveEdit(appraisal.id, {
      entity: 'location',
      op: 'upsert',
      entityId: appraisal.id,
      payload,
    });
    if (!isSaved) return;
    discardDraft();
    showToast({ message: t('saved') });
  }

  function renderActions(): ReactNode {
    if (capture.isCapturing) return null;
    if (draft) {
      return (
        <View style={styles.row}>
          <Button
            variant="outline"
            isCompact
            icon="locate"
            label={t('recapture')}
            onPress={capture.startCapture}
            style={styles.rowButton}
          />
          <Button
            variant="outline"
            isCompact
            label={t('common:actions.discard')}
            onPress={discardDraft}
            style={styles.rowButton}
          />
        </View>
      );
    }
    if (pin)
      return (
        <Button
          variant="outline"
          icon="locate"
          label={t('recapture')}
          onPress={capture.startCapture}
        />
      );
    return (
      <>
        <Button icon="locate" label={t('capture')} onPress={capture.startCapture} />
        {!isPlacing && (
          <Button
            variant="outline"
            icon="pin"
            label={t('placeManually')}
            onPress={startManualPlacement}
          />
        )}
      </>
    );
  }

  const hasCard = pin !== null || isPlacing;
  return (
    <>
      <ScrollContent>
        {capture.problem && <CaptureProblemBanner problem={capture.problem} />}
        {hasCard && (
          <LocationCard
            pin={pin}
            confirmedAt={draft ? null : (savedLocation?.locationCapturedAt ?? null)}
            countryCode={appraisal.countryCode}
            onPinChange={capture.isCapturing ? undefined : changePin}
          >
            {!capture.isCapturing && (
              <PinControls
                pin={pin}
                onPinChange={changePin}
                onEnterCoordinates={() => setIsSheetVisible(true)}
              />
            )}
          </LocationCard>
        )}
        {!hasCard && !capture.problem && (
          <EmptyState icon="location" title={t('empty.title')} message={t('empty.message')} />
        )}
        {renderActions()}
        <CoordinatesSheet
          isVisible={isSheetVisible}
          onApply={(coordinates) => setDraft(createManualDraft(coordinates))}
          onClose={() => setIsSheetVisible(false)}
        />
      </ScrollContent>
      {/* Outside the scroll view, so that the next step is visible under the map on a small phone. */}
      {(capture.isCapturing || draft) && (
        <View style={styles.footer}>
          {capture.isCapturing ? (
            <CaptureProgress
              hasReading={draft?.locationSource === 'gps'}
              accuracyM={draft?.gpsAccuracyM ?? null}
              onStop={capture.stopCapture}
            />
          ) : (
            draft && (
              <Button icon="checkmark" label={t('confirm')} onPress={() => confirmDraft(draft)} />
            )
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flexGrow: 1, flexShrink: 1 },
});
