import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useOpenAppraisal } from '@/hooks/useOpenAppraisal';
import type { AppraisalSummary } from '@domain/appraisal';

interface AppraisalRowProps extends PropsWithChildren {
  appraisal: AppraisalSummary;
  /** Follows the code. */
  detail: string;
}

/** A row of a Home section that opens its appraisal. Children are badges. */
export function AppraisalRow({ appraisal, detail, children }: AppraisalRowProps): ReactNode {
  const openAppraisal = useOpenAppraisal();
  return (
    <Touchable onPress={() => openAppraisal(appraisal.id)} style={styles.row}>
      <AppraisalThumbnail appraisal={appraisal} size={52} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {appraisal.address}
        </AppText>
        <AppText variant="meta" color="secondaryText" numberOfLines={2}>
          {`${appraisal.code} · ${detail}`}
        </AppText>
        <View style={styles.badges}>{children}</View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
