import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { AppraisalDocument } from '@domain/appraisal';
import { normalizeFileName, removeFileExtension } from '@domain/files/fileName';
import { MAX_SHORT_TEXT_LENGTH } from '@domain/limits';

interface RenameSheetProps {
  document: AppraisalDocument;
  isVisible: boolean;
  onRename: (fileName: string) => void;
  onClose: () => void;
}

/** Edits the name without its extension, which follows the file's content. */
export function RenameSheet({
  document,
  isVisible,
  onRename,
  onClose,
}: RenameSheetProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const storedBaseName = removeFileExtension(document.fileName);
  const extension = document.fileName.slice(storedBaseName.length);
  const [baseName, setBaseName] = useState(storedBaseName);
  const isEmpty = baseName.trim() === '';

  function submitName(): void {
    if (!isEmpty)
      onRename(
        normalizeFileName(removeFileExtension(baseName.trim()) + extension, document.mimeType),
      );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('edit.rename')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={submitName} />}
    >
      <TextField
        label={t('edit.fileName')}
        value={baseName}
        onChangeText={setBaseName}
        error={isEmpty ? t('edit.nameRequired') : undefined}
        accessory={<AppText color="secondaryText">{extension}</AppText>}
        maxLength={MAX_SHORT_TEXT_LENGTH - extension.length}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
