import { lightFormat } from 'date-fns/lightFormat';
import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { DocumentTypeChips } from '@/components/documents/DocumentTypeChips';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { useScanActions } from '@/hooks/useScanActions';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { ScanDraft } from '@/lib/documents/scanDraft';
import { estimateScanBytes, splitScanPages } from '@/lib/documents/scanSize';
import { MAX_FILE_BYTES } from '@domain/limits';

import { ScanPages } from './ScanPages';

interface ScanEditorProps {
  workspace: AppraisalWorkspace;
  draft: ScanDraft;
}

/** Every change is stored in the draft at once, so leaving the screen needs no confirmation. */
export function ScanEditor({
  workspace: { appraisal, isEditable },
  draft,
}: ScanEditorProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const router = useRouter();
  const { linking } = useServices();
  const { formatFileSize } = useFormatter();
  const typeName = useDocumentTypeName(appraisal.countryCode)(draft.docType);
  const actions = useScanActions(draft);
  const [openSheet, setOpenSheet] = useState<'split' | 'discard' | null>(null);
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const { pages } = draft;
  const replacedDocument = appraisal.documents.find(({ id }) => id === draft.replacedDocumentId);
  const size = formatFileSize(estimateScanBytes(pages));
  const partCount = splitScanPages(pages).length;

  const takeFirstPage = useEffectEvent(() => {
    if (isEditable && pages.length === 0) void actions.capture('camera');
  });
  useEffect(() => takeFirstPage(), []);

  async function closeAfter(action: Promise<boolean>): Promise<void> {
    setOpenSheet(null);
    if (!(await action)) return;
    router.dismissTo({
      pathname: '/appraisals/[id]',
      params: { id: appraisal.id, tab: 'documents' },
    });
  }

  function savePdf(): void {
    void closeAfter(actions.save(`${typeName} ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm')}`));
  }

  return (
    <Screen>
      <Header title={t('scan.title')}>
        {pages.length > 0 && (
          <IconButton
            icon="trash-outline"
            label={t('common:actions.discard')}
            onPress={() => setOpenSheet('discard')}
          />
        )}
      </Header>
      <Animated.ScrollView ref={scrollableRef} contentContainerStyle={styles.content}>
        {!isEditable && <Banner tone="warning" icon="lock-closed" message={t('scan.locked')} />}
        {replacedDocument && (
          <Banner
            tone="info"
            icon="swap-horizontal"
            message={t('scan.replaces', { fileName: replacedDocument.fileName })}
          />
        )}
        {actions.isCameraDenied && (
          <Banner
            tone="warning"
            icon="camera"
            message={t('scan.cameraDenied')}
            action={{
              label: t('common:actions.openSettings'),
              onPress: () => void linking.openSettings(),
            }}
          />
        )}
        <SectionCard title={t('typeLabel')} icon="pricetag">
          <DocumentTypeChips
            countryCode={appraisal.countryCode}
            value={draft.docType}
            onChange={(docType) => void actions.update(() => ({ docType }))}
          />
        </SectionCard>
        {pages.length === 0 ? (
          <EmptyState icon="scan" title={t('scan.emptyTitle')} message={t('scan.emptyMessage')} />
        ) : (
          <SectionCard
            title={t('scan.pageCount', { count: pages.length })}
            icon="copy"
            accessory={size}
          >
            <ScanPages scrollableRef={scrollableRef} pages={pages} actions={actions} />
            <AppText variant="meta" color="secondaryText">
              {t('scan.hint')}
            </AppText>
          </SectionCard>
        )}
        {isEditable && (
          <Button
            label={t('scan.gallery')}
            icon="images"
            variant="text"
            onPress={() => void actions.capture('gallery')}
          />
        )}
      </Animated.ScrollView>
      {isEditable && (
        <BottomBar>
          <Button
            label={t('scan.takePage')}
            icon="camera"
            variant={pages.length === 0 ? 'primary' : 'outline'}
            isLoading={actions.runningAction === 'capture'}
            onPress={() => void actions.capture('camera')}
            style={styles.button}
          />
          {pages.length > 0 && (
            <Button
              label={t('scan.save')}
              icon="checkmark"
              isDisabled={actions.runningAction === 'capture'}
              isLoading={actions.runningAction === 'save'}
              onPress={partCount > 1 ? () => setOpenSheet('split') : savePdf}
              style={styles.button}
            />
          )}
        </BottomBar>
      )}
      <ConfirmSheet
        isVisible={openSheet === 'split'}
        title={t('scan.splitTitle')}
        message={t('scan.splitMessage', { size, limit: formatFileSize(MAX_FILE_BYTES), partCount })}
        confirmLabel={t('scan.split', { partCount })}
        cancelLabel={t('common:actions.keepEditing')}
        onConfirm={savePdf}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'discard'}
        title={t('scan.discardTitle')}
        message={t('scan.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        isDestructive
        onConfirm={() => void closeAfter(actions.update(() => ({ pages: [] })))}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
