import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import { PROPERTY_TYPE_ICONS } from '@/constants/statusAppearance';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listBankOptions } from '@/lib/database/appraisalList';
import { DEFAULT_SHEET_FILTERS, type ListFilters } from '@/lib/list/filters';
import { PROPERTY_TYPES } from '@domain/appraisal';
import { LIST_SORTS } from '@domain/appraisalList';

interface FilterProps {
  filters: ListFilters;
  onChange: (changes: Partial<ListFilters>) => void;
}

interface FilterSheetProps extends FilterProps {
  isVisible: boolean;
  resultCount: number;
  onClose: () => void;
}

function FilterGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="label" color="secondaryText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function BankFilter({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation('list');
  const banks =
    useLocalQuery({ key: ['bankOptions'], topics: ['summaries'], read: listBankOptions }).data ??
    [];
  if (banks.length < 2 && filters.bank === null) return null;
  return (
    <FilterGroup title={t('filters.bank')}>
      <View style={styles.chips}>
        <Chip
          label={t('filters.any')}
          isSelected={!filters.bank}
          onPress={() => onChange({ bank: null })}
        />
        {banks.map((bank) => (
          <Chip
            key={bank.id}
            label={bank.name}
            isSelected={filters.bank?.id === bank.id}
            onPress={() => onChange({ bank })}
          />
        ))}
      </View>
    </FilterGroup>
  );
}

/** Each choice applies at once, so the button can show how many appraisals remain. */
export function FilterSheet({
  isVisible,
  filters,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['list', 'common']);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('filters.title')}
      onClose={onClose}
      titleAccessory={
        <Button
          variant="text"
          isCompact
          label={t('filters.reset')}
          onPress={() => onChange(DEFAULT_SHEET_FILTERS)}
        />
      }
      footer={<Button label={t('filters.showResults', { count: resultCount })} onPress={onClose} />}
    >
      <FilterGroup title={t('filters.sort')}>
        <SegmentedControl
          accessibilityLabel={t('filters.sort')}
          options={LIST_SORTS.map((sort) => ({ value: sort, label: t(`filters.${sort}`) }))}
          value={filters.sort}
          onChange={(sort) => onChange({ sort })}
        />
      </FilterGroup>
      <FilterGroup title={t('filters.deadline')}>
        <View style={styles.chips}>
          <Chip
            role="checkbox"
            icon="alarm"
            label={t('filters.overdue')}
            isSelected={filters.isOverdue}
            onPress={() => onChange({ isOverdue: !filters.isOverdue })}
          />
        </View>
      </FilterGroup>
      <FilterGroup title={t('filters.propertyType')}>
        <View style={styles.chips}>
          <Chip
            label={t('filters.any')}
            isSelected={filters.propertyType === null}
            onPress={() => onChange({ propertyType: null })}
          />
          {PROPERTY_TYPES.map((propertyType) => (
            <Chip
              key={propertyType}
              icon={PROPERTY_TYPE_ICONS[propertyType]}
              label={t(`common:propertyType.${propertyType}`)}
              isSelected={filters.propertyType === propertyType}
              onPress={() => onChange({ propertyType })}
            />
          ))}
        </View>
      </FilterGroup>
      <BankFilter filters={filters} onChange={onChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
