import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '@domain/limits';

interface CaptionSheetProps {
  isVisible: boolean;
  caption: string;
  /** Resolves to false when nothing was saved. */
  onSave: (caption: string) => Promise<boolean>;
  onClose: () => void;
}

/** Closing the sheet in any way saves the text. After a failed save the text is kept for another try. */
export function CaptionSheet({
  isVisible,
  caption,
  onSave,
  onClose,
}: CaptionSheetProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const [typedText, setTypedText] = useState<string | null>(null);

  async function saveAndClose(): Promise<void> {
    onClose();
    const isUnchanged = typedText === null || typedText.trim() === caption;
    if (isUnchanged || (await onSave(typedText.trim()))) setTypedText(null);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('actions.caption')}
      onClose={saveAndClose}
      footer={<Button label={t('common:actions.save')} onPress={saveAndClose} />}
    >
      <TextField
        label={t('captionLabel')}
        isLabelHidden
        autoFocus
        placeholder={t('captionPlaceholder')}
        value={typedText ?? caption}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        enterKeyHint="done"
        onChangeText={setTypedText}
        onSubmitEditing={saveAndClose}
      />
    </Sheet>
  );
}
