import { useRouter } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { MAX_NOTE_LENGTH } from '@domain/limits';
import type { SubmitViolation } from '@domain/submitRequirements';

import { useChecklist, type UnmetItem } from './useChecklist';

interface SubmitSheetProps {
  isVisible: boolean;
  workspace: AppraisalWorkspace;
  violations: SubmitViolation[];
  onFixVisit: () => void;
  onClose: () => void;
}

export function SubmitSheet({
  isVisible,
  workspace,
  violations,
  onFixVisit,
  onClose,
}: SubmitSheetProps): ReactNode {
  const { t } = useTranslation('submit');
  const { haptics } = useServices();
  const router = useRouter();
  const saveEdit = useSaveEdit();
  const [comment, setComment] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const chosenTarget = useRef<UnmetItem['target'] | null>(null);
  const { unmetItems, metTitles } = useChecklist(workspace, violations);
  const { id, status, reviewRound } = workspace.appraisal;
  const isReady = violations.length === 0;

  function chooseTarget(target: UnmetItem['target']): void {
    chosenTarget.current = target;
    onClose();
  }

  function openChosenTarget(): void {
    const target = chosenTarget.current;
    chosenTarget.current = null;
    if (target === 'visit') onFixVisit();
    else if (target) router.setParams(target);
  }

  async function submitAppraisal(): Promise<void> {
    setIsSaving(true);
    const payload = { action: 'submit' as const, expectedStatus: status, reviewRound, comment };
    const isSaved = await saveEdit(id, {
      entity: 'statusTransition',
      op: 'upsert',
      entityId: id,
      payload,
    });
    if (isSaved) haptics.play('success');
    setIsSaving(false);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(isReady ? 'readyTitle' : 'title')}
      onClose={onClose}
      onDismissed={openChosenTarget}
      footer={
        isReady && (
          <Button
            label={t('confirm')}
            icon="paper-plane"
            isLoading={isSaving}
            onPress={() => void submitAppraisal()}
          />
        )
      }
    >
      {isReady && <AppText color="secondaryText">{t('lockWarning')}</AppText>}
      {isReady && status === 'returned' && (
        <TextField
          label={t('commentLabel')}
          value={comment}
          onChangeText={setComment}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      )}
      <SectionCard layout="rows">
        {unmetItems.map(({ target, ...text }) => (
          <ListRow
            key={text.title}
            {...text}
            leading={<Icon name="alert-circle" size={24} tone="danger" />}
            onPress={() => chooseTarget(target)}
          />
        ))}
        {metTitles.map((title) => (
          <ListRow
            key={title}
            title={title}
            leading={<Icon name="checkmark-circle" size={24} tone="success" />}
          />
        ))}
      </SectionCard>
    </Sheet>
  );
}
