import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/spacing';

import { CARD_THUMBNAIL_SIZE } from './AppraisalCard';

export function ListSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  return (
    <SkeletonGroup style={styles.group}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={styles.body}>
            <Skeleton width={CARD_THUMBNAIL_SIZE} height={CARD_THUMBNAIL_SIZE} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="85%" height={18} />
              <Skeleton width="60%" height={14} />
            </View>
          </View>
          <Skeleton width="55%" height={14} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg },
  body: { flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, justifyContent: 'space-around' },
});
