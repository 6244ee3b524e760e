import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DOCUMENT_TYPE_ICONS } from '@/constants/documentAppearance';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import { DOCUMENT_TYPES, type AppraisalDocument, type FullAppraisal } from '@domain/appraisal';
import type { ChangeOf } from '@domain/change';

import { RenameSheet } from './RenameSheet';

interface DocumentOptionsProps {
  appraisal: FullAppraisal;
  document: AppraisalDocument;
  onReplace: () => void;
}

/** Opens on the options menu when it mounts; change its `key` to open it again. */
export function DocumentOptions({
  appraisal,
  document,
  onReplace,
}: DocumentOptionsProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const getTypeName = useDocumentTypeName(appraisal.countryCode);
  const saveEdit = useSaveEdit();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'retype' | 'delete' | null>(
    'menu',
  );
  const closeSheet = (): void => setOpenSheet(null);

  function saveDetails(payload: ChangeOf<'documentDetails'>['payload']): void {
    closeSheet();
    void saveEdit(appraisal.id, {
      entity: 'documentDetails',
      op: 'upsert',
      entityId: document.id,
      payload,
    });
  }

  function deleteDocument(): void {
    closeSheet();
    void saveEdit(appraisal.id, {
      entity: 'document',
      op: 'delete',
      entityId: document.id,
      payload: null,
    });
  }

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={getTypeName(document.docType)}
        onClose={closeSheet}
        actions={[
          {
            label: t('edit.rename'),
            description: document.fileName,
            icon: 'pencil',
            onPress: () => setOpenSheet('rename'),
          },
          { label: t('edit.retype'), icon: 'pricetag', onPress: () => setOpenSheet('retype') },
          {
            label: t('edit.replace'),
            description: t('edit.replaceHint'),
            icon: 'swap-horizontal',
            onPress: onReplace,
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <RenameSheet
        document={document}
        isVisible={openSheet === 'rename'}
        onRename={(fileName) => saveDetails({ fileName })}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'retype'}
        title={t('typeLabel')}
        onClose={closeSheet}
        actions={DOCUMENT_TYPES.map((docType) => ({
          label: getTypeName(docType),
          icon: DOCUMENT_TYPE_ICONS[docType],
          isSelected: docType === document.docType,
          onPress: () => saveDetails({ docType }),
        }))}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={t('edit.deleteTitle')}
        message={t('edit.deleteMessage', { fileName: document.fileName })}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={deleteDocument}
        onClose={closeSheet}
      />
    </>
  );
}
