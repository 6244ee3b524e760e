import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';

/** The row of one field. It scrolls into view when the form jumps to `fieldKey`. */
export function JumpTarget({
  fieldKey,
  children,
}: PropsWithChildren<{ fieldKey: string }>): ReactNode {
  const styles = useStyles();
  const { isEditable } = useOpenForm();
  const request = useFormState(({ jumpRequest }) =>
    jumpRequest?.fieldKey === fieldKey ? jumpRequest : null,
  );
  const viewRef = useScrollIntoView(request);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[
        styles.row,
        !isEditable && styles.readOnly,
        !isEditable && request?.isHighlighted && styles.highlighted,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.sm },
  readOnly: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  highlighted: { backgroundColor: colors.tones.warning.tint },
}));
