import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/spacing';

export function HomeSkeleton({ hasFeatureCard = true }: { hasFeatureCard?: boolean }): ReactNode {
  return (
    <SkeletonGroup>
      {hasFeatureCard && <Skeleton height={186} radius={RADII.section} />}
      <View style={styles.tiles}>
        <Skeleton height={118} radius={RADII.card} />
        <Skeleton height={118} radius={RADII.card} />
        <Skeleton height={118} radius={RADII.card} />
      </View>
      <Skeleton height={hasFeatureCard ? 180 : 320} radius={RADII.section} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: SPACING.sm } });
