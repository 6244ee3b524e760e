import { getCountry } from '@domain/countries';
import { type AreaUnit, convertToSquareMeters } from '@domain/numbers/areaUnits';
import { formatArea } from '@domain/numbers/numberFormat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface AreaUnitButtonProps {
  unit: AreaUnit;
  onChange: (unit: AreaUnit) => void;
}

export function AreaUnitButton({ unit, onChange }: AreaUnitButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('form');
  const { deviceLocaleTag } = useLocale();
  const { localAreaUnit } = getCountry(useOpenForm().countryCode);
  const [isOpen, setIsOpen] = useState(false);
  const units: AreaUnit[] = ['squareMeter', 'hectare', ...(localAreaUnit ? [localAreaUnit] : [])];

  return (
    <>
      <Touchable
        aria-label={`${t('areaUnit')}: ${t(`unitNames.${unit}`)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.target}
      >
        <View style={styles.pill}>
          <AppText variant="metaStrong">{t(`unitSymbols.${unit}`)}</AppText>
          <Icon name="chevron-down" size={14} />
        </View>
      </Touchable>
      <ActionSheet
        isVisible={isOpen}
        title={t('areaUnit')}
        actions={units.map((option) => ({
          label: t(`unitNames.${option}`),
          description:
            option === 'squareMeter'
              ? undefined
              : formatArea(convertToSquareMeters('1', option), deviceLocaleTag),
          isSelected: option === unit,
          onPress: () => onChange(option),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceBackground,
  },
}));
