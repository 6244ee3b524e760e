import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { listCategoryPhotos } from '@/lib/photos/photoOrder';
import { PHOTO_CATEGORIES, type PhotoCategory } from '@domain/appraisal';

import { FailedPhotosBanner } from './FailedPhotosBanner';
import { calculateRowHeight, COLUMN_COUNT } from './gridLayout';
import { PhotoProgress } from './PhotoProgress';
import { PhotoSection } from './PhotoSection';

/** The scroll offset is rounded to this step, so that scrolling rarely re-renders the grids. */
const SCROLL_STEP = 300;
const OVERSCAN_HEIGHT = 400;

export function PhotosTab({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation('photos');
  const { appraisal, isEditable } = workspace;
  const linkedPhotoIds = useLocalSearchParams<{ photoIds?: string }>().photoIds?.split(',') ?? [];
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const capture = usePhotoCapture(appraisal);
  const [scrollOffset, setScrollOffset] = useState(0);
  const [sectionOffsets, setSectionOffsets] = useState<Partial<Record<PhotoCategory, number>>>({});
  const rowHeight = calculateRowHeight(windowSize.width);

  const linkedPhoto = appraisal.photos.find((photo) => linkedPhotoIds.includes(photo.id));
  const linkedSectionOffset = linkedPhoto && sectionOffsets[linkedPhoto.category];
  const linkedOffset =
    linkedPhoto && linkedSectionOffset !== undefined
      ? linkedSectionOffset + Math.floor(linkedPhoto.order / COLUMN_COUNT) * rowHeight
      : null;

  useEffect(() => {
    if (linkedOffset !== null) scrollRef.current?.scrollTo({ y: linkedOffset - SPACING.lg });
  }, [linkedOffset, scrollRef]);

  if (!isEditable && appraisal.photos.length === 0) {
    return <EmptyState icon="images" title={t('empty.title')} message={t('empty.message')} />;
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrollOffset(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP);
  }

  function trackSection(category: PhotoCategory, { nativeEvent }: LayoutChangeEvent): void {
    setSectionOffsets((offsets) => ({ ...offsets, [category]: nativeEvent.layout.y }));
  }

  /** Until a section is measured, its offset is estimated from the photos before it. */
  function getNearbyRows(category: PhotoCategory): { first: number; last: number } {
    const earlierCount = appraisal.photos.findIndex((photo) => photo.category === category);
    const sectionOffset = sectionOffsets[category] ?? (earlierCount / COLUMN_COUNT) * rowHeight;
    const viewportTop = scrollOffset - sectionOffset;
    return {
      first: Math.floor((viewportTop - OVERSCAN_HEIGHT) / rowHeight),
      last: Math.floor((viewportTop + windowSize.height) / rowHeight),
    };
  }

  const categories = PHOTO_CATEGORIES.filter(
    (category) => isEditable || listCategoryPhotos(appraisal, category).length > 0,
  );
  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="photo-list"
      onScroll={trackScroll}
      scrollEventThrottle={100}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {isEditable && <PhotoProgress workspace={workspace} />}
      <FailedPhotosBanner workspace={workspace} />
      {categories.map((category) => (
        <View key={category} onLayout={(event) => trackSection(category, event)}>
          <PhotoSection
            workspace={workspace}
            category={category}
            capture={capture}
            nearbyRows={getNearbyRows(category)}
            highlightedPhotoIds={linkedPhotoIds}
            scrollRef={scrollRef}
          />
        </View>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.lg } });
