import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { parseDegrees, splitCoordinatePair } from '@/lib/location/coordinateText';
import type { Coordinates } from '@domain/distance';

const LIMITS = { lat: 90, lng: 180 };
const MAX_PAIR_LENGTH = 60;
// iOS's decimal pad has no minus sign, and Android has no numbers-and-punctuation keyboard.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinatesSheetProps {
  isVisible: boolean;
  onApply: (coordinates: Coordinates) => void;
  onClose: () => void;
}

export function CoordinatesSheet({
  isVisible,
  onApply,
  onClose,
}: CoordinatesSheetProps): ReactNode {
  const { t } = useTranslation('location');
  const [texts, setTexts] = useState({ lat: '', lng: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const degrees = {
    lat: parseDegrees(texts.lat, LIMITS.lat),
    lng: parseDegrees(texts.lng, LIMITS.lng),
  };

  function changeText(axis: keyof Coordinates, text: string): void {
    // Splitting a pair while it is being typed would cut its longitude short.
    const isPasted = Math.abs(text.length - texts[axis].length) > 1;
    setTexts((isPasted ? splitCoordinatePair(text) : null) ?? { ...texts, [axis]: text });
  }

  function applyCoordinates(): void {
    const { lat, lng } = degrees;
    setWasSubmitted(true);
    if (lat === null || lng === null) return;
    onApply({ lat, lng });
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('coordinates.title')}
      onClose={onClose}
      footer={<Button label={t('coordinates.apply')} onPress={applyCoordinates} />}
    >
      <AppText color="secondaryText">{t('coordinates.hint')}</AppText>
      {(['lat', 'lng'] as const).map((axis) => (
        <TextField
          key={axis}
          label={t(`coordinates.${axis}`)}
          value={texts[axis]}
          error={
            wasSubmitted && degrees[axis] === null
              ? t('coordinates.invalid', { limit: LIMITS[axis] })
              : null
          }
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
          maxLength={MAX_PAIR_LENGTH}
          onChangeText={(text) => changeText(axis, text)}
        />
      ))}
    </Sheet>
  );
}
