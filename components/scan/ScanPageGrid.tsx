import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import type { ScanPage } from '@/lib/documents/scanDraft';

import { ScanPageImage } from './ScanPageImage';

interface ScanPageGridProps {
  pages: ScanPage[];
  onSelect: (page: ScanPage) => void;
  onMove: (pageId: string, targetIndex: number) => void;
}

export function ScanPageGrid({ pages, onSelect, onMove }: ScanPageGridProps): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Sortable.Grid
      columns={3}
      rowGap={SPACING.sm}
      columnGap={SPACING.sm}
      data={pages}
      keyExtractor={(page) => page.id}
      onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
      renderItem={({ item: page, index }) => (
        <Touchable
          aria-label={t('scan.page', { number: index + 1 })}
          onPress={() => onSelect(page)}
        >
          <ScanPageImage page={page} />
          <View style={styles.number}>
            <AppText variant="caption" style={styles.numberText}>
              {index + 1}
            </AppText>
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    minWidth: 24,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.brandBackground,
  },
  numberText: { color: FIXED_COLORS.brandForeground, textAlign: 'center' },
});
