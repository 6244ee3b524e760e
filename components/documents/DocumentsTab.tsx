import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { useAttachFiles, type AttachTarget } from '@/hooks/useAttachFiles';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useOpenScan } from '@/hooks/useOpenScan';
import { useScanDraft } from '@/hooks/useScanDraft';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { sortDocuments } from '@/lib/documents/documentList';
import type { AppraisalDocument } from '@domain/appraisal';
import { MAX_FILE_BYTES } from '@domain/limits';
import { listMissingDocumentTypes } from '@domain/submitRequirements';

import { AttachSheet } from './AttachSheet';
import { DocumentCard } from './DocumentCard';
import { DocumentOptions } from './DocumentOptions';
import { MissingDocumentRow } from './MissingDocumentRow';
import { OfflineDownloadRow } from './OfflineDownloadRow';
import { ReviewProgressCard } from './ReviewProgressCard';

export function DocumentsTab({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation('documents');
  const router = useRouter();
  const { appraisal, template, isEditable, isReviewable } = workspace;
  const isSpecialist = useSession().user.role === 'specialist';
  const limit = useFormatter().formatFileSize(MAX_FILE_BYTES);
  const getTypeName = useDocumentTypeName(appraisal.countryCode);
  const attachFiles = useAttachFiles(appraisal);
  const openScan = useOpenScan(appraisal.id);
  const scanDraft = useScanDraft(appraisal.id);
  const [options, setOptions] = useState<{ document: AppraisalDocument; openCount: number }>();
  const [source, setSource] = useState<{ target: AttachTarget; isVisible: boolean }>({
    target: {},
    isVisible: false,
  });

  const documents = sortDocuments(appraisal.documents);
  const missingTypes = listMissingDocumentTypes(appraisal, template);
  const chooseSource = (target: AttachTarget): void => setSource({ target, isVisible: true });

  function replaceDocument({ id, docType }: AppraisalDocument): void {
    chooseSource({ docType, replacedDocumentId: id });
  }

  function openDocument({ id }: AppraisalDocument): void {
    router.navigate({ pathname: '/documents/[id]', params: { id, appraisalId: appraisal.id } });
  }

  return (
    <ScrollContent>
      {scanDraft && scanDraft.pages.length > 0 && (
        <SectionCard layout="rows">
          <ListRow
            icon="scan"
            tone="warning"
            title={t('scan.draftTitle')}
            subtitle={`${getTypeName(scanDraft.docType)} · ${t('scan.pageCount', { count: scanDraft.pages.length })}`}
            onPress={() => void openScan({})}
          />
        </SectionCard>
      )}
      {documents.length > 0 && appraisal.reviewRound > 0 && (
        <ReviewProgressCard
          documents={documents}
          onReview={isReviewable ? openDocument : undefined}
        />
      )}
      {documents.map((document) => (
        <DocumentCard
          key={document.id}
          workspace={workspace}
          document={document}
          onOpen={() => openDocument(document)}
          onReplace={() => replaceDocument(document)}
          onShowOptions={() => setOptions({ document, openCount: (options?.openCount ?? 0) + 1 })}
        />
      ))}
      {missingTypes.map((docType) => (
        <MissingDocumentRow
          key={docType}
          docType={docType}
          typeName={getTypeName(docType)}
          onPress={isEditable ? () => chooseSource({ docType }) : undefined}
        />
      ))}
      {documents.length === 0 && missingTypes.length === 0 && (
        <EmptyState
          icon="documents"
          title={t('empty.title')}
          message={isEditable ? t('empty.editable', { limit }) : t('empty.readOnly')}
        />
      )}
      {isEditable && (
        <View style={styles.buttons}>
          <Button
            label={t('source.file')}
            icon="documents"
            variant="outline"
            isLoading={attachFiles.isBusy}
            onPress={() => void attachFiles.pickFiles({})}
            style={styles.button}
          />
          <Button
            label={t('source.camera')}
            icon="camera"
            variant="outline"
            onPress={() => void openScan({ docType: missingTypes[0] })}
            style={styles.button}
          />
        </View>
      )}
      {isSpecialist && <OfflineDownloadRow appraisal={appraisal} />}

      <ActionSheet
        isVisible={source.isVisible}
        title={getTypeName(source.target.docType ?? 'other')}
        onClose={() => setSource({ ...source, isVisible: false })}
        actions={[
          {
            label: t('source.chooseFile'),
            description: t('source.fileHint', { limit }),
            icon: 'documents',
            onPress: () => void attachFiles.pickFiles(source.target),
          },
          {
            label: t('source.scan'),
            description: t('source.scanHint'),
            icon: 'camera',
            onPress: () => void openScan(source.target),
          },
        ]}
      />
      <AttachSheet countryCode={appraisal.countryCode} attachFiles={attachFiles} />
      {options && (
        <DocumentOptions
          key={options.openCount}
          appraisal={appraisal}
          document={options.document}
          onReplace={() => replaceDocument(options.document)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
