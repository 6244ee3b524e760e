import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import {
  attachDocuments,
  discardStagedFiles,
  type Attachment,
} from '@/lib/documents/attachDocuments';
import { findDuplicateName } from '@/lib/documents/documentList';
import { guessDocumentType } from '@/lib/documents/guessDocumentType';
import { stageFiles, type FileRefusal } from '@/lib/documents/stageFile';
import { getErrorCode } from '@/lib/sync/errorCode';
import type { DocumentType, FullAppraisal } from '@domain/appraisal';
import { MAX_DOCUMENT_COUNT } from '@domain/limits';

import { useErrorText } from './useErrorText';
import { useReportedAction } from './useReportedAction';

/** What is known about a document before its file is chosen. */
export interface AttachTarget {
  docType?: DocumentType;
  replacedDocumentId?: string;
}

/** The outcome of one use of the picker. */
interface Selection {
  attachments: (Attachment & { duplicateName: string | undefined })[];
  refusals: FileRefusal[];
  replacedDocumentId?: string;
  /** True while it waits for the user to confirm the types, or to read a warning or a refusal. */
  isOpen: boolean;
}

export interface AttachFiles {
  isBusy: boolean;
  selection: Selection;
  pickFiles: (target: AttachTarget) => Promise<void>;
  setDocumentType: (attachmentId: string, docType: DocumentType) => void;
  removeAttachment: (attachment: Attachment) => void;
  confirmSelection: () => void;
  cancelSelection: () => void;
}

export function useAttachFiles(appraisal: FullAppraisal): AttachFiles {
  const { t } = useTranslation('documents');
  const session = useSession();
  const services = useServices();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const { describeError } = useErrorText();
  const [isBusy, setIsBusy] = useState(false);
  const [selection, setSelection] = useState<Selection>({
    attachments: [],
    refusals: [],
    isOpen: false,
  });

  async function saveSelection({ attachments, replacedDocumentId }: Selection): Promise<void> {
    if (
      await reportAction(
        attachDocuments(session, appraisal.id, attachments, { replacedDocumentId }),
      )
    ) {
      showToast({
        message: replacedDocumentId
          ? t('attach.replaced')
          : t('attach.done', { count: attachments.length }),
      });
    } else {
      await reportAction(discardStagedFiles(session, attachments));
    }
  }

  async function stagePickedFiles({ docType, replacedDocumentId }: AttachTarget): Promise<void> {
    const { documents } = appraisal;
    const pickedFiles = await services.documentPicker.pickFiles();
    if (pickedFiles.length === 0) return;
    const maxCount = MAX_DOCUMENT_COUNT - documents.length + (replacedDocumentId ? 1 : 0);
    const { files, refusals } = await stageFiles(services, session.user.id, pickedFiles, maxCount);
    if (refusals.length > 0) services.haptics.play('warning');
    const attachments = files.map((file) => ({
      ...file,
      docType: docType ?? guessDocumentType(file.fileName) ?? 'other',
      duplicateName: findDuplicateName(file, files, documents),
    }));
    const newSelection = { attachments, refusals, replacedDocumentId, isOpen: true };
    const hasWarning = refusals.length > 0 || attachments.some((item) => item.duplicateName);
    if (docType && files.length === 1 && !hasWarning) await saveSelection(newSelection);
    else setSelection(newSelection);
  }

  /** The content stays, so that the sheet does not empty while it fades out. */
  function closeSelection(finish: () => Promise<unknown>): void {
    if (!selection.isOpen) return;
    setSelection({ ...selection, isOpen: false });
    void finish();
  }

  return {
    isBusy,
    selection,
    async pickFiles(target) {
      setIsBusy(true);
      try {
        await stagePickedFiles(target);
      } catch (error) {
        const isStorageFull = getErrorCode(error) === 'storage_full';
        showToast({
          kind: 'error',
          message: isStorageFull ? describeError(error) : t('attach.pickerFailed'),
        });
      }
      setIsBusy(false);
    },
    setDocumentType(attachmentId, docType) {
      const attachments = selection.attachments.map((item) =>
        item.id === attachmentId ? { ...item, docType } : item,
      );
      setSelection({ ...selection, attachments });
    },
    removeAttachment(attachment) {
      if (!selection.isOpen) return;
      setSelection({
        ...selection,
        attachments: selection.attachments.filter((item) => item.id !== attachment.id),
      });
      void reportAction(discardStagedFiles(session, [attachment]));
    },
    confirmSelection: () => closeSelection(() => saveSelection(selection)),
    cancelSelection: () =>
      closeSelection(() => reportAction(discardStagedFiles(session, selection.attachments))),
  };
}
