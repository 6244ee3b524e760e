import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useReturnDraft } from '@/hooks/useReturnDraft';
import type { FullAppraisal } from '@domain/appraisal';
import { countCommentCharacters } from '@domain/edits/transitions';
import { MAX_NOTE_LENGTH, MIN_RETURN_COMMENT_LENGTH } from '@domain/limits';

import type { Finding } from './useReviewFindings';

interface ReturnSheetProps {
  isVisible: boolean;
  appraisal: FullAppraisal;
  findings: Finding[];
  onReturn: (comment: string) => void;
  onClose: () => void;
}

export function ReturnSheet(props: ReturnSheetProps): ReactNode {
  const { isVisible, appraisal, findings, onReturn, onClose } = props;
  const { t } = useTranslation('review');
  const { haptics } = useServices();
  const getDocumentTypeName = useDocumentTypeName(appraisal.countryCode);
  const [comment, setComment] = useReturnDraft(appraisal);
  const [wasRefused, setWasRefused] = useState(false);
  const counter = {
    characterCount: countCommentCharacters(comment),
    minimum: MIN_RETURN_COMMENT_LENGTH,
  };
  const isTooShort = counter.characterCount < counter.minimum;

  const flaggedDocuments = appraisal.documents
    .filter((document) => document.flagged)
    .map(({ docType, reviewNote }) => ({
      title: getDocumentTypeName(docType),
      detail: reviewNote ?? '',
    }));
  const suggestions = [...flaggedDocuments, ...findings]
    .map(({ title, detail }) => {
      const line = `${title}. ${detail}`;
      return {
        title,
        detail,
        line,
        nextComment: [comment.trim(), line].filter(Boolean).join('\n'),
      };
    })
    .filter(
      ({ line, nextComment }) => !comment.includes(line) && nextComment.length <= MAX_NOTE_LENGTH,
    );

  function submitComment(): void {
    if (!isTooShort) return onReturn(comment.trim());
    haptics.play('warning');
    setWasRefused(true);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('decision.returnTitle', { code: appraisal.code })}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="arrow-undo"
          label={t('decision.returnConfirm')}
          onPress={submitComment}
        />
      }
    >
      <TextField
        label={t('decision.commentLabel', { name: appraisal.appraiserName })}
        multiline
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_NOTE_LENGTH}
        hint={t(isTooShort ? 'decision.commentCounter' : 'decision.commentLength', counter)}
        error={wasRefused && isTooShort ? t('decision.commentTooShort', counter) : null}
      />
      {suggestions.length > 0 && (
        <SectionCard title={t('decision.findings')} layout="rows">
          {suggestions.map(({ title, detail, nextComment }, index) => (
            <ListRow
              key={index}
              title={title}
              subtitle={detail}
              accessory={<Icon name="add-circle" size={24} />}
              onPress={() => setComment(nextComment)}
            />
          ))}
        </SectionCard>
      )}
    </Sheet>
  );
}
