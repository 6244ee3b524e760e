import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { DOCUMENT_TYPE_ICONS } from '@/constants/documentAppearance';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AppraisalDocument } from '@domain/appraisal';

const TEXT_LINE_WIDTHS = ['100%', '70%', '100%', '85%'] as const;

interface DocumentPreviewProps {
  appraisalId: string;
  document: AppraisalDocument;
}

/** An image's thumbnail, or a drawn page with the type's icon. */
export function DocumentPreview({ appraisalId, document }: DocumentPreviewProps): ReactNode {
  const styles = useStyles();
  const drawnPage = (
    <View style={[styles.frame, styles.page]}>
      <Icon name={DOCUMENT_TYPE_ICONS[document.docType]} size={16} color="secondaryText" />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.textLine, { width }]} />
      ))}
    </View>
  );
  if (document.mimeType === 'application/pdf') return drawnPage;
  return (
    <MediaImage
      appraisalId={appraisalId}
      entityId={document.id}
      remoteKey={document.remoteKey}
      fallback={drawnPage}
      style={styles.frame}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: 48, height: 62, borderRadius: 6 },
  page: {
    gap: SPACING.xs,
    padding: 7,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  textLine: { height: 2, borderRadius: 1, backgroundColor: colors.divider },
}));
