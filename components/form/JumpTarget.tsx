import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The row of one field. It scrolls into view when the form jumps to `fieldKey`. */
export function JumpTarget({
  fieldKey,
  children,
}: PropsWithChildren<{ fieldKey: string }>): ReactNode {
  const styles = useStyles();
  const { isEditable } = useOpenForm();
  const scrollToView = useRequiredContext(ScrollToViewContext, 'ScrollToViewContext');
  const request = useFormState(({ jumpRequest }) =>
    jumpRequest?.fieldKey === fieldKey ? jumpRequest : null,
  );
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!request) return;
    // The next frame has the layout of the errors that the same jump reveals above this field.
    const frame = requestAnimationFrame(() => viewRef.current && scrollToView(viewRef.current));
    return () => cancelAnimationFrame(frame);
  }, [request, scrollToView]);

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
