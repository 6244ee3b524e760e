import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { DEFAULT_SHEET_FILTERS, type ListFilters } from '@/lib/list/filters';

import { ChipRow } from './ChipRow';

interface ActiveFilterChipsProps {
  filters: ListFilters;
  onChange: (changes: Partial<ListFilters>) => void;
}

/** Shows what the closed filter sheet holds; a tap removes that filter. */
export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps): ReactNode {
  const { t } = useTranslation(['list', 'common']);
  const { bank, propertyType, isOverdue, sort } = filters;
  const chips = [
    { name: 'isOverdue', label: isOverdue && t('filters.overdue') } as const,
    { name: 'bank', label: bank?.name } as const,
    {
      name: 'propertyType',
      label: propertyType && t(`common:propertyType.${propertyType}`),
    } as const,
    { name: 'sort', label: sort === 'due_date' && t('filters.sortedByDueDate') } as const,
  ].flatMap(({ name, label }) => (label ? [{ name, label }] : []));
  if (chips.length === 0) return null;

  return (
    <ChipRow>
      {chips.map(({ name, label }) => (
        <Chip
          key={name}
          role="checkbox"
          icon="close"
          label={label}
          isSelected
          onPress={() => onChange({ [name]: DEFAULT_SHEET_FILTERS[name] })}
        />
      ))}
    </ChipRow>
  );
}
