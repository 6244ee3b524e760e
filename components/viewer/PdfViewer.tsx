import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FIXED_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { PdfErrorCode } from '@/lib/services';

import { PdfPasswordPrompt } from './PdfPasswordPrompt';
import { CorruptFileMessage } from './ViewerMessage';
import { ViewerStage } from './ViewerStage';

/** Shows a local PDF with a page counter. Give it a `key` that changes with the file. */
export function PdfViewer({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation('documents');
  const { PdfView } = useServices();
  const [password, setPassword] = useState<string>();
  const [errorCode, setErrorCode] = useState<PdfErrorCode | null>(null);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);

  function submitPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setErrorCode(null);
  }

  if (errorCode === 'unreadable') return <CorruptFileMessage />;
  if (errorCode === 'password_required') {
    return <PdfPasswordPrompt wasRejected={password !== undefined} onSubmit={submitPassword} />;
  }
  const pageCounter = pageCount !== null && (
    <View style={styles.counter}>
      <AppText variant="caption" aria-live="polite" style={styles.counterText}>
        {t('viewer.page', { number: pageNumber, total: pageCount })}
      </AppText>
    </View>
  );
  return (
    <ViewerStage overlay={pageCounter}>
      <PdfView
        uri={uri}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={setErrorCode}
      />
    </ViewerStage>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.brandBackground,
  },
  counterText: { color: FIXED_COLORS.brandForeground },
});
