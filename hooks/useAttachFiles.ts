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

interface Selection {
  attachments: Attachment[];
  replacedDocumentId?: string;
}

export interface AttachFiles {
  isBusy: boolean;
  refusals: FileRefusal[];
  /** Checked files that wait for the user to confirm their types, or a duplicate. */
  attachments: Attachment[];
  pickFiles: (target: AttachTarget) => Promise<void>;
  setDocumentType: (attachmentId: string, docType: DocumentType) => void;
  removeAttachments: (attachments: Attachment[]) => void;
  confirmAttachments: () => Promise<void>;
  dismissRefusals: () => void;
}

export function useAttachFiles(appraisal: FullAppraisal): AttachFiles {
  const { t } = useTranslation('documents');
  const session = useSession();
  const services = useServices();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const { describeError } = useErrorText();
  const [isBusy, setIsBusy] = useState(false);
  const [refusals, setRefusals] = useState<FileRefusal[]>([]);
  const [selection, setSelection] = useState<Selection>({ attachments: [] });

  async function saveSelection({ attachments, replacedDocumentId }: Selection): Promise<void> {
    setSelection({ attachments: [] });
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
    const { files, refusals: newRefusals } = await stageFiles(
      services,
      session.user.id,
      pickedFiles,
      maxCount,
    );
    setRefusals(newRefusals);
    if (newRefusals.length > 0) services.haptics.play('warning');
    const attachments = files.map((file) => ({
      ...file,
      docType: docType ?? guessDocumentType(file.fileName) ?? 'other',
    }));
    const hasDuplicate = files.some(
      (file) => findDuplicateName(file, files, documents) !== undefined,
    );
    if (docType && files.length === 1 && !hasDuplicate)
      await saveSelection({ attachments, replacedDocumentId });
    else setSelection({ attachments, replacedDocumentId });
  }

  function updateAttachments(update: (attachments: Attachment[]) => Attachment[]): void {
    setSelection((current) => ({ ...current, attachments: update(current.attachments) }));
  }

  return {
    isBusy,
    refusals,
    attachments: selection.attachments,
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
    setDocumentType: (attachmentId, docType) =>
      updateAttachments((items) =>
        items.map((item) => (item.id === attachmentId ? { ...item, docType } : item)),
      ),
    removeAttachments(attachments) {
      updateAttachments((items) => items.filter((item) => !attachments.includes(item)));
      void reportAction(discardStagedFiles(session, attachments));
    },
    async confirmAttachments() {
      if (selection.attachments.length > 0) await saveSelection(selection);
    },
    dismissRefusals: () => setRefusals([]),
  };
}
