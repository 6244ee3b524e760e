import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';
import { useDocumentReview } from '@/hooks/useDocumentReview';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { sortDocuments } from '@/lib/documents/documentList';
import type { AppraisalDocument } from '@domain/appraisal';

import { DocumentContent } from './DocumentContent';
import { DocumentPager } from './DocumentPager';
import { ReviewPanel } from './ReviewPanel';

interface DocumentViewerProps {
  workspace: AppraisalWorkspace;
  document: AppraisalDocument;
}

export function DocumentViewer({ workspace, document }: DocumentViewerProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const router = useRouter();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { appraisal, isReviewable } = workspace;
  const showDocument = ({ id }: AppraisalDocument): void => router.setParams({ id });
  const review = useDocumentReview(appraisal, document, showDocument);
  const hasReviewPanel = useSession().user.role === 'specialist' || document.reviewedAt !== null;

  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isReviewable && review.hasUnsavedNote, ({ data }) => setExitAction(data.action));

  function discardNotes(): void {
    setExitAction(null);
    if (exitAction) navigation.dispatch(exitAction);
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <DocumentContent key={document.id} appraisal={appraisal} document={document}>
          <DocumentPager
            documents={sortDocuments(appraisal.documents)}
            document={document}
            onSelect={showDocument}
          />
        </DocumentContent>
        {hasReviewPanel ? (
          <ReviewPanel workspace={workspace} document={document} review={review} />
        ) : (
          <View style={{ height: insets.bottom }} />
        )}
      </KeyboardAvoidingView>
      <ConfirmSheet
        isVisible={exitAction !== null}
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('common:actions.keepEditing')}
        isDestructive
        onConfirm={discardNotes}
        onClose={() => setExitAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
