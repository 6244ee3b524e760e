import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/spacing';
import { CAPTURE_TIMEOUT_MS } from '@/lib/location/watchBestReading';

const TIMEOUT_SECONDS = CAPTURE_TIMEOUT_MS / 1000;

interface CaptureProgressProps {
  hasReading: boolean;
  accuracyM: number | null;
  onStop: () => void;
}

/** Counts down from its mount, which is the start of the capture. */
export function CaptureProgress({
  hasReading,
  accuracyM,
  onStop,
}: CaptureProgressProps): ReactNode {
  const { t } = useTranslation(['location', 'common']);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const title = t(hasReading ? 'capturing.improving' : 'capturing.searching');

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds((seconds) => Math.min(seconds + 1, TIMEOUT_SECONDS)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="cardTitle" aria-live="polite" style={styles.title}>
          {hasReading && accuracyM !== null
            ? t('accuracy', { meters: Math.ceil(accuracyM) })
            : title}
        </AppText>
        <AppText variant="meta" color="secondaryText">
          {t('capturing.secondsLeft', { seconds: TIMEOUT_SECONDS - elapsedSeconds })}
        </AppText>
      </View>
      <ProgressBar
        tone="info"
        progress={elapsedSeconds / TIMEOUT_SECONDS}
        accessibilityLabel={title}
      />
      <Button
        variant={hasReading ? 'primary' : 'outline'}
        label={hasReading ? t('capturing.useReading') : t('common:actions.cancel')}
        onPress={onStop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
