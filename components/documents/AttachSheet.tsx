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

import { DocumentTypeChips } from './DocumentTypeChips';
import { RefusalBanner } from './RefusalBanner';

interface AttachSheetProps {
  countryCode: string;
  attachFiles: AttachFiles;
}

/** Explains each refused file, and confirms the type of each accepted one. */
export function AttachSheet({ countryCode, attachFiles }: AttachSheetProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { formatFileSize } = useFormatter();
  const { selection, setDocumentType, removeAttachment, confirmSelection, cancelSelection } =
    attachFiles;
  const { attachments, refusals } = selection;
  const count = attachments.length;

  return (
    <Sheet
      isVisible={selection.isOpen}
      title={
        count > 0 ? t('attach.title', { count }) : t('refusal.title', { count: refusals.length })
      }
      onClose={cancelSelection}
      footer={
        <>
          {count > 0 && (
            <Button
              label={t('attach.confirm', { count })}
              icon="attach"
              onPress={confirmSelection}
            />
          )}
          <Button
            label={count > 0 ? t('common:actions.cancel') : t('common:actions.close')}
            variant="outline"
            onPress={cancelSelection}
          />
        </>
      }
    >
      {refusals.map((refusal, index) => (
        <RefusalBanner key={index} refusal={refusal} />
      ))}
      {attachments.map((attachment) => {
        const { id, fileName, sizeBytes, docType, duplicateName } = attachment;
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
              {count > 1 && (
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('attach.remove', { fileName })}
                  onPress={() => removeAttachment(attachment)}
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
              countryCode={countryCode}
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
