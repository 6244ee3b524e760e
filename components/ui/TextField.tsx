import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { FONTS } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

import { FieldFrame, type FieldFrameProps, useFieldBoxStyles } from './FieldFrame';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A unit, menu or button at the end of the box. */
  accessory?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  icon,
  accessory,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      error={error}
      hint={hint}
    >
      <View
        style={[
          boxStyles.box,
          boxStyle,
          isFocused && boxStyles.active,
          inputProps.editable === false && boxStyles.readOnly,
          Boolean(error) && boxStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholderText}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.primaryText },
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, maxHeight: 220, textAlignVertical: 'top' },
});
