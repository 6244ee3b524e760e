import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/spacing';

export function ScheduleSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.group}>
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton width={64} height={36} />
          <Skeleton height={120} radius={RADII.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
});
