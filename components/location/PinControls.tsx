import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/ServicesContext';
import { NUDGE_DISTANCE_M, nudgeCoordinates } from '@/lib/location/pinDraft';
import type { Coordinates } from '@domain/distance';

const DIRECTIONS = [
  { name: 'west', icon: 'arrow-back', northSteps: 0, eastSteps: -1 },
  { name: 'north', icon: 'arrow-up', northSteps: 1, eastSteps: 0 },
  { name: 'south', icon: 'arrow-down', northSteps: -1, eastSteps: 0 },
  { name: 'east', icon: 'arrow-forward', northSteps: 0, eastSteps: 1 },
] as const;

interface PinControlsProps {
  pin: Coordinates | null;
  onPinChange: (coordinates: Coordinates) => void;
  onEnterCoordinates: () => void;
}

/** Adjusts the pin without the map: when there is no key, no tiles, or a screen reader is in use. */
export function PinControls({ pin, onPinChange, onEnterCoordinates }: PinControlsProps): ReactNode {
  const { t } = useTranslation('location');
  const { PinMap } = useServices();

  if (!pin) {
    return (
      <>
        <AppText variant="bodyStrong">{t('placeHint')}</AppText>
        <Button
          variant="tonal"
          isCompact
          icon="keypad"
          label={t('coordinates.title')}
          onPress={onEnterCoordinates}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, northSteps, eastSteps }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`nudge.${name}`)}
            onPress={() => onPinChange(nudgeCoordinates(pin, northSteps, eastSteps))}
          />
        ))}
        <View style={styles.spacer} />
        <IconButton icon="keypad" label={t('coordinates.title')} onPress={onEnterCoordinates} />
      </View>
      <AppText variant="meta" color="secondaryText">
        {t(PinMap ? 'adjustHint' : 'adjustHintWithoutMap', { meters: NUDGE_DISTANCE_M })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, spacer: { flex: 1 } });
