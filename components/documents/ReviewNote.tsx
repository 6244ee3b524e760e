import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AppraisalDocument } from '@domain/appraisal';

/** The specialist's note, name and time. Renders nothing for an unreviewed document. */
export function ReviewNote({ document }: { document: AppraisalDocument }): ReactNode {
  const styles = useStyles();
  const { formatRelativeDateTime } = useFormatter();
  const { reviewNote, reviewedByName, reviewedAt, flagged } = document;
  if (reviewedAt === null) return null;
  return (
    <View style={reviewNote !== null && [styles.box, flagged && styles.flagged]}>
      {reviewNote !== null && <AppText>{reviewNote}</AppText>}
      <AppText variant="meta" color="secondaryText">
        {reviewedByName} · {formatRelativeDateTime(reviewedAt)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.pageBackground,
  },
  flagged: { backgroundColor: colors.tones.danger.tint },
}));
