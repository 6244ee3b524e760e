import type { FormValues } from '@domain/appraisal';
import { getMaxRowCount } from '@domain/forms/fieldValidation';
import { readRows } from '@domain/forms/formValues';
import type { TemplateField } from '@domain/forms/template';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useFieldViolationText } from '@/hooks/useFieldViolationText';
import { useTemplateText } from '@/hooks/useTemplateText';

import { RowCard } from './RowCard';

/** Building blocks or comparables: a list of cards, of which one is open at a time. */
export function RowsField({ field }: { field: TemplateField }): ReactNode {
  const { t } = useTranslation(['valuation', 'form', 'common']);
  const translateText = useTemplateText();
  const describeViolation = useFieldViolationText();
  const { store, isEditable } = useOpenForm();
  const fieldState = useFormState((state) => state.fields[field.key]);
  const areAllErrorsShown = useFormState((state) => state.areAllErrorsShown);
  // Opening or closing a card moves what is below it, so the form follows the latest one.
  const [toggledRow, setToggledRow] = useState<{ index: number; isOpen: boolean } | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const openIndex = toggledRow?.isOpen ? toggledRow.index : null;
  const rowType = field.type === 'building_blocks' ? 'building_blocks' : 'comparables';
  const rows = readRows(fieldState?.value);
  const violation = areAllErrorsShown && isEditable ? fieldState?.violation : null;
  const countHint =
    field.min && rows.length < field.min
      ? t('rowMinimum', { rowCount: rows.length, minimum: field.min })
      : undefined;
  const hint = field.hint ? translateText(field.hint) : countHint;

  function storeRows(nextRows: FormValues[]): void {
    store.setValue(field.key, nextRows.length > 0 ? nextRows : null);
  }

  function addRow(): void {
    storeRows([...rows, {}]);
    setToggledRow({ index: rows.length, isOpen: true });
  }

  function deleteOpenRow(): void {
    storeRows(rows.filter((_row, index) => index !== openIndex));
    setToggledRow({ index: Math.max((openIndex ?? 0) - 1, 0), isOpen: false });
    setIsConfirmingDelete(false);
  }

  return (
    <FieldFrame
      label={translateText(field.label)}
      isRequired={isEditable && field.required}
      hint={isEditable ? hint : undefined}
      error={violation && describeViolation(violation)}
    >
      {rows.map((row, rowIndex) => (
        <RowCard
          key={rowIndex}
          rowType={rowType}
          row={row}
          rowIndex={rowIndex}
          isOpen={rowIndex === openIndex}
          scrollRequest={toggledRow?.index === rowIndex ? toggledRow : null}
          onToggle={() => setToggledRow({ index: rowIndex, isOpen: rowIndex !== openIndex })}
          onChange={(nextRow) =>
            storeRows(rows.map((item, index) => (index === rowIndex ? nextRow : item)))
          }
          onDelete={
            Object.keys(row).length === 0 ? deleteOpenRow : () => setIsConfirmingDelete(true)
          }
        />
      ))}
      {!isEditable && rows.length === 0 && (
        <AppText variant="meta" color="placeholderText">
          {t('form:unanswered')}
        </AppText>
      )}
      {isEditable && rows.length < getMaxRowCount(field) && (
        <Button
          variant="outline"
          isCompact
          icon="add"
          label={t(`${rowType}.add`)}
          onPress={addRow}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        isDestructive
        title={t(`${rowType}.deleteTitle`)}
        message={t('deleteRowMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteOpenRow}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </FieldFrame>
  );
}
