import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { DocumentReviewStatus } from '@domain/appraisal';
import { MAX_NOTE_LENGTH } from '@domain/limits';

// Below this width the two buttons fit one row only at the compact size.
const COMPACT_WINDOW_WIDTH = 360;

interface ReviewFormProps {
  note: string;
  hasNextDocument: boolean;
  onChangeNote: (note: string) => void;
  onSubmit: (reviewStatus: DocumentReviewStatus) => void;
}

export function ReviewForm({
  note,
  hasNextDocument,
  onChangeNote,
  onSubmit,
}: ReviewFormProps): ReactNode {
  const { t } = useTranslation('documents');
  const { haptics } = useServices();
  const [wasFlagRefused, setWasFlagRefused] = useState(false);
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const isNoteEmpty = note.trim() === '';

  function flagDocument(): void {
    setWasFlagRefused(isNoteEmpty);
    if (isNoteEmpty) haptics.play('warning');
    else onSubmit('flagged');
  }

  return (
    <>
      <TextField
        label={t('review.note')}
        isLabelHidden
        placeholder={t('review.notePlaceholder')}
        value={note}
        onChangeText={onChangeNote}
        error={wasFlagRefused && isNoteEmpty ? t('review.noteRequired') : undefined}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
      <View style={styles.buttons}>
        <Button
          label={t('review.flag')}
          icon="flag"
          isCompact={isCompact}
          variant="outline"
          onPress={flagDocument}
          style={styles.flagButton}
        />
        <Button
          label={hasNextDocument ? t('review.acceptAndNext') : t('review.accept')}
          icon="checkmark"
          isCompact={isCompact}
          onPress={() => onSubmit('reviewed')}
          style={styles.acceptButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  flagButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  acceptButton: { flexGrow: 2, paddingHorizontal: SPACING.sm },
});
