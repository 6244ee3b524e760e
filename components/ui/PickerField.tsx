import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, useFieldBoxStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldFrameProps, PropsWithChildren {
  valueText: string | null;
  icon?: IconName;
  isOpen?: boolean;
  isReadOnly?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. Children render under the box. */
export function PickerField({
  valueText,
  icon,
  isOpen,
  isReadOnly,
  onPress,
  children,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const { t } = useTranslation();
  const shownText = valueText ?? (isReadOnly ? '—' : t('choose'));
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${shownText}`}
        aria-expanded={isOpen}
        aria-disabled={isReadOnly}
        onPress={isReadOnly ? undefined : onPress}
        style={[
          boxStyles.box,
          isOpen && boxStyles.active,
          isReadOnly && boxStyles.readOnly,
          Boolean(frameProps.error) && boxStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText
          color={valueText === null ? 'placeholderText' : 'primaryText'}
          style={styles.value}
        >
          {shownText}
        </AppText>
        {!isReadOnly && <Icon name="chevron-down" size={16} />}
      </Touchable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm, fontSize: 16 } });
