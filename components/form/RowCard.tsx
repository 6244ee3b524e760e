import type { FormValues } from '@domain/appraisal';
import { readText } from '@domain/forms/formValues';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { WorkingList } from '@/components/valuation/WorkingList';
import { RADII, SPACING } from '@/constants/spacing';
import { useOpenForm } from '@/context/FormContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { type RowType, useRowValuation } from '@/hooks/useRowValuation';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';

import { RowInputs, RowValues } from './RowColumns';

interface RowCardProps {
  rowType: RowType;
  row: FormValues;
  rowIndex: number;
  isOpen: boolean;
  /** A new object scrolls to this card. */
  scrollRequest: object | null;
  onToggle: () => void;
  onChange: (row: FormValues) => void;
  onDelete: () => void;
}

export function RowCard({
  rowType,
  row,
  rowIndex,
  isOpen,
  scrollRequest,
  onToggle,
  onChange,
  onDelete,
}: RowCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['valuation', 'common']);
  const { isEditable } = useOpenForm();
  const valuation = useRowValuation(rowType, rowIndex);
  const viewRef = useScrollIntoView(scrollRequest);
  const title = readText(row.name ?? row.address).trim() || t(`${rowType}.untitled`);

  return (
    <View ref={viewRef} collapsable={false} style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.header}>
        <View style={styles.number}>
          <AppText variant="caption">{rowIndex + 1}</AppText>
        </View>
        <View style={styles.flexible}>
          <AppText variant="bodyStrong" numberOfLines={isOpen && !isEditable ? undefined : 1}>
            {title}
          </AppText>
          <AppText variant="meta" color="secondaryText" tone={valuation ? undefined : 'warning'}>
            {valuation?.summary ?? t('incompleteRow')}
          </AppText>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isOpen && (
        <View style={styles.body}>
          {isEditable ? (
            <RowInputs rowType={rowType} row={row} onChange={onChange} />
          ) : (
            <RowValues rowType={rowType} row={row} />
          )}
          {valuation && <WorkingList steps={valuation.steps} />}
          {isEditable && (
            <View style={styles.actions}>
              <Button
                variant="text"
                isCompact
                icon="trash-outline"
                label={t('common:actions.delete')}
                onPress={onDelete}
              />
              <Button variant="tonal" isCompact label={t('done')} onPress={onToggle} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.input,
    backgroundColor: colors.cardBackground,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.insetBackground,
  },
  flexible: { flex: 1 },
  body: { gap: SPACING.md, padding: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
