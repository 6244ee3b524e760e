import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useServices } from '@/context/ServicesContext';
import { useMovePhoto } from '@/hooks/useMovePhoto';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { Photo } from '@domain/appraisal';

import { calculateRowHeight, COLUMN_COUNT, DRAG_DELAY_MS, TILE_GAP } from './gridLayout';
import { PhotoTile } from './PhotoTile';

/**
 * Sortable.Grid mounts a gesture and animated styles for every item, so a long category is split
 * into grids of this many photos and only those near the viewport are mounted. A drag stays in its grid.
 */
const PHOTOS_PER_GRID = 10 * COLUMN_COUNT;
/** A grid this short is always mounted, which keeps its camera tile reachable by a screen reader. */
const ALWAYS_MOUNTED_ROW_COUNT = 3;

export interface PhotoGridViewport {
  /** Only these rows of the category mount their images; the others keep their size. */
  nearbyRows: { first: number; last: number };
  highlightedPhotoIds: string[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

interface PhotoGridProps extends PhotoGridViewport {
  workspace: AppraisalWorkspace;
  /** All photos of one category. */
  photos: Photo[];
  /** Follows the last photo while the appraisal is editable. */
  cameraTile: ReactElement;
}

type GridItem = Photo | 'camera';

export function PhotoGrid({
  workspace,
  photos,
  cameraTile,
  nearbyRows,
  highlightedPhotoIds,
  scrollRef,
}: PhotoGridProps): ReactNode {
  const { haptics } = useServices();
  const { appraisal, isEditable } = workspace;
  const movePhoto = useMovePhoto(appraisal);
  const rowHeight = calculateRowHeight(useWindowDimensions().width);

  function isNearViewport(firstRow: number, rowCount: number): boolean {
    return firstRow <= nearbyRows.last && firstRow + rowCount > nearbyRows.first;
  }

  function renderItem({ item }: { item: GridItem }): ReactNode {
    if (item === 'camera')
      return <Sortable.Handle mode="fixed-order">{cameraTile}</Sortable.Handle>;
    return (
      <Sortable.Handle>
        <View style={styles.cell}>
          {isNearViewport(Math.floor(item.order / COLUMN_COUNT), 1) && (
            <PhotoTile
              workspace={workspace}
              photo={item}
              categoryCount={photos.length}
              isHighlighted={highlightedPhotoIds.includes(item.id)}
              onMove={movePhoto}
            />
          )}
        </View>
      </Sortable.Handle>
    );
  }

  function renderGrid(firstIndex: number): ReactNode {
    const items: GridItem[] = photos.slice(firstIndex, firstIndex + PHOTOS_PER_GRID);
    if (isEditable && firstIndex + PHOTOS_PER_GRID >= photos.length) items.push('camera');
    const rowCount = Math.ceil(items.length / COLUMN_COUNT);
    const isMounted =
      rowCount <= ALWAYS_MOUNTED_ROW_COUNT || isNearViewport(firstIndex / COLUMN_COUNT, rowCount);
    return (
      <View key={firstIndex} style={{ minHeight: rowCount * rowHeight - TILE_GAP }}>
        {isMounted && (
          <Sortable.Grid
            data={items}
            keyExtractor={(item) => (item === 'camera' ? item : item.id)}
            renderItem={renderItem}
            columns={COLUMN_COUNT}
            rowGap={TILE_GAP}
            columnGap={TILE_GAP}
            customHandle
            sortEnabled={isEditable}
            dragActivationDelay={DRAG_DELAY_MS}
            overDrag="none"
            scrollableRef={scrollRef}
            onDragStart={() => haptics.play('selection')}
            onDragEnd={({ fromIndex, toIndex }) => {
              const photo = photos[firstIndex + fromIndex];
              if (photo) movePhoto(photo, firstIndex + toIndex);
            }}
          />
        )}
      </View>
    );
  }

  const gridCount = Math.ceil(photos.length / PHOTOS_PER_GRID);
  return (
    <View style={styles.grids}>
      {Array.from({ length: gridCount }, (_, gridIndex) => renderGrid(gridIndex * PHOTOS_PER_GRID))}
    </View>
  );
}

const styles = StyleSheet.create({
  grids: { gap: TILE_GAP },
  cell: { width: '100%', aspectRatio: 1 },
});
