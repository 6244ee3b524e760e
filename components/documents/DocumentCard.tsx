import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SyncBadge } from '@/components/ui/SyncBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useEntitySyncState } from '@/hooks/useEntitySyncState';
import { useErrorText } from '@/hooks/useErrorText';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { AppraisalDocument } from '@domain/appraisal';

import { DocumentPreview } from './DocumentPreview';
import { ReviewBadge } from './ReviewBadge';
import { ReviewNote } from './ReviewNote';

interface DocumentCardProps {
  workspace: AppraisalWorkspace;
  document: AppraisalDocument;
  onOpen: () => void;
  onShowOptions: () => void;
  onReplace: () => void;
}

export function DocumentCard({
  workspace,
  document,
  onOpen,
  onShowOptions,
  onReplace,
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { formatFileSize } = useFormatter();
  const { describeErrorCode } = useErrorText();
  const { appraisal, isEditable } = workspace;
  const { fileName } = document;
  const typeName = useDocumentTypeName(appraisal.countryCode)(document.docType);
  const { syncState, progress, errorCode, retry } = useEntitySyncState(workspace, document.id);
  const hasReviewBadge = document.reviewedAt !== null || appraisal.status === 'in_review';

  return (
    <Card>
      <View style={styles.row}>
        <Touchable onPress={onOpen} style={styles.summary}>
          <DocumentPreview appraisalId={appraisal.id} document={document} />
          <View style={styles.text}>
            <AppText variant="cardTitle">{typeName}</AppText>
            <View style={styles.row}>
              <AppText
                variant="meta"
                color="secondaryText"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.fileName}
              >
                {fileName}
              </AppText>
              <AppText variant="meta" color="secondaryText" style={styles.fileSize}>
                {`\u00a0· ${formatFileSize(document.sizeBytes)}`}
              </AppText>
            </View>
            <View style={styles.badges}>
              {hasReviewBadge && <ReviewBadge document={document} />}
              {(!hasReviewBadge || syncState !== 'synced') && (
                <SyncBadge syncState={syncState} progress={progress} />
              )}
            </View>
          </View>
        </Touchable>
        {isEditable && (
          <View style={styles.options}>
            <IconButton
              icon="ellipsis-vertical"
              variant="plain"
              label={t('card.options', { fileName })}
              onPress={onShowOptions}
            />
          </View>
        )}
      </View>
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          tone="info"
          accessibilityLabel={t('card.uploadProgress')}
        />
      )}
      {syncState === 'failed' && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={describeErrorCode(errorCode ?? '')}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      )}
      {document.reviewNote !== null && <ReviewNote document={document} />}
      {isEditable && document.flagged && (
        <Button
          label={t('edit.replace')}
          icon="swap-horizontal"
          variant="outline"
          isCompact
          onPress={onReplace}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  fileName: { flexShrink: 1 },
  fileSize: { flexShrink: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  options: { marginTop: -SPACING.sm, marginRight: -SPACING.md },
});
