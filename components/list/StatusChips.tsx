import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { sumCounts, type StatusCounts } from '@/lib/database/appraisalList';
import { APPRAISAL_STATUSES, type AppraisalStatus } from '@domain/appraisal';

import { ChipRow } from './ChipRow';

interface StatusChipsProps {
  selectedStatus: AppraisalStatus | null;
  counts: StatusCounts | undefined;
  onSelect: (status: AppraisalStatus | null) => void;
}

/** Leaves part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_INSET = 96;

export function StatusChips({ selectedStatus, counts, onSelect }: StatusChipsProps): ReactNode {
  const { t } = useTranslation('list');
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<AppraisalStatus, number>>>({});
  const selectedOffset = (selectedStatus && chipOffsets[selectedStatus]) ?? 0;

  // A link from Home can select a chip that is off screen.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0) });
  }, [selectedOffset]);

  return (
    <View role="radiogroup" aria-label={t('statusFilter.label')}>
      <ChipRow ref={rowRef}>
        <Chip
          label={t('statusFilter.all')}
          count={counts && sumCounts(counts)}
          isSelected={selectedStatus === null}
          onPress={() => onSelect(null)}
        />
        {APPRAISAL_STATUSES.map((status) => (
          <View
            key={status}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [status]: layout.x }))
            }
          >
            <Chip
              label={t(`statusFilter.${status}`)}
              count={counts && (counts[status] ?? 0)}
              isSelected={selectedStatus === status}
              onPress={() => onSelect(selectedStatus === status ? null : status)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}
