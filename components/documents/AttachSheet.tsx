import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { DOCUMENT_TYPE_ICONS } from '@/constants/documentAppearance';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import type { AttachFiles } from '@/hooks/useAttachFiles';
import { findDuplicateName } from '@/lib/documents/documentList';
import type { FullAppraisal } from '@domain/appraisal';

import { DocumentTypeChips } from './DocumentTypeChips';
import { RefusalBanner } from './RefusalBanner';

interface AttachSheetProps {
  appraisal: FullAppraisal;
  attachFiles: AttachFiles;
}

/** Confirms the type of each picked file, and warns about a file that is already attached. */
export function AttachSheet({ appraisal, attachFiles }: AttachSheetProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { formatFileSize } = useFormatter();
  const { attachments, refusals, setDocumentType, removeAttachments, confirmAttachments } =
    attachFiles;
  const count = Math.max(attachments.length, 1);
  const cancelSelection = (): void => removeAttachments(attachments);

  return (
    <Sheet
      isVisible={attachments.length > 0}
      title={t('attach.title', { count })}
      onClose={cancelSelection}
      footer={
        <>
          <Button
            label={t('attach.confirm', { count })}
            icon="attach"
            onPress={() => void confirmAttachments()}
          />
          <Button label={t('common:actions.cancel')} variant="outline" onPress={cancelSelection} />
        </>
      }
    >
      <RefusalBanner refusals={refusals} />
      {attachments.map((attachment) => {
        const { id, fileName, sizeBytes, docType } = attachment;
        const duplicateName = findDuplicateName(attachment, attachments, appraisal.documents);
        return (
          <Card key={id} style={styles.card}>
            <View style={styles.header}>
              <IconTile icon={DOCUMENT_TYPE_ICONS[docType]} />
              <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {fileName}
                </AppText>
                <AppText variant="meta" color="secondaryText">
                  {formatFileSize(sizeBytes)}
                </AppText>
              </View>
              {attachments.length > 1 && (
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('attach.remove', { fileName })}
                  onPress={() => removeAttachments([attachment])}
                />
              )}
            </View>
            {duplicateName !== undefined && (
              <Banner
                tone="warning"
                icon="copy"
                message={t('attach.duplicate', { fileName: duplicateName })}
              />
            )}
            <DocumentTypeChips
              countryCode={appraisal.countryCode}
              value={docType}
              onChange={(value) => setDocumentType(id, value)}
            />
          </Card>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
