import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AppraisalDocument } from '@domain/appraisal';

interface DocumentPagerProps {
  documents: AppraisalDocument[];
  document: AppraisalDocument;
  onSelect: (document: AppraisalDocument) => void;
}

/** The open document's name and position, between the buttons for its neighbors. */
export function DocumentPager({ documents, document, onSelect }: DocumentPagerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('documents');
  const index = documents.indexOf(document);
  const previousDocument = documents[index - 1];
  const nextDocument = documents[index + 1];
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        variant="plain"
        label={t('viewer.previous')}
        isDisabled={!previousDocument}
        onPress={() => previousDocument && onSelect(previousDocument)}
      />
      <View style={styles.labels}>
        <AppText variant="meta" color="secondaryText" numberOfLines={1} style={styles.fileName}>
          {document.fileName}
        </AppText>
        <AppText variant="metaStrong" aria-live="polite" style={styles.position}>
          {t('viewer.position', { number: index + 1, total: documents.length })}
        </AppText>
      </View>
      <IconButton
        icon="arrow-forward"
        variant="plain"
        label={t('viewer.next')}
        isDisabled={!nextDocument}
        onPress={() => nextDocument && onSelect(nextDocument)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceBackground,
  },
  labels: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  fileName: { flexShrink: 1 },
  position: { flexShrink: 0 },
}));
