import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useFieldText } from '@/hooks/useFieldText';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { FileDifference, ResubmissionDiff } from '@domain/review/resubmission';

import type { Evidence } from './evidence';

interface ResubmissionCardProps {
  workspace: AppraisalWorkspace;
  diff: ResubmissionDiff;
  onOpenEvidence: (evidence: Evidence) => void;
}

export function ResubmissionCard({
  workspace,
  diff,
  onOpenEvidence,
}: ResubmissionCardProps): ReactNode {
  const { t } = useTranslation('review');
  const { appraisal, template } = workspace;
  const currentText = useFieldText(template, appraisal);
  const previousText = useFieldText(template, { ...appraisal, formData: diff.previousFormData });

  const describeFiles = ({ addedIds, removedCount }: FileDifference, names?: string): string =>
    [
      addedIds.length > 0 && t('changes.added', { list: names ?? addedIds.length }),
      removedCount > 0 && t('changes.removed', { removedCount }),
    ]
      .filter(Boolean)
      .join('\n');
  const addedDocuments = appraisal.documents.filter(({ id }) =>
    diff.documents.addedIds.includes(id),
  );
  const photoText = describeFiles(diff.photos);
  const documentText = describeFiles(
    diff.documents,
    addedDocuments.map((document) => document.fileName).join(', '),
  );
  const hasChanges = diff.fields.length > 0 || diff.isLocationChanged || photoText || documentText;

  return (
    <SectionCard title={t('changes.title')} icon="git-compare" layout="rows">
      <View accessible style={styles.comment}>
        <AppText variant="meta" color="secondaryText">
          {t('changes.requested')}
        </AppText>
        <AppText>{diff.returnComment}</AppText>
      </View>
      {diff.fields.map(({ field: { key }, previousValue, currentValue }) => (
        <FieldChangeRow
          key={key}
          label={currentText.getFieldLabel(key)}
          previousText={previousText.formatValue(key, previousValue)}
          currentText={currentText.formatValue(key, currentValue)}
          onPress={() => onOpenEvidence({ tab: 'form', field: key })}
        />
      ))}
      {diff.isLocationChanged && (
        <ListRow
          icon="location"
          title={t('changes.location')}
          subtitle={t('changes.locationChanged')}
          onPress={() => onOpenEvidence({ tab: 'location' })}
        />
      )}
      {photoText !== '' && (
        <ListRow
          icon="images"
          title={t('changes.photos')}
          subtitle={photoText}
          onPress={() => onOpenEvidence({ tab: 'photos', photoIds: diff.photos.addedIds.join() })}
        />
      )}
      {documentText !== '' && (
        <ListRow
          icon="document-text"
          title={t('changes.documents')}
          subtitle={documentText}
          onPress={() => onOpenEvidence({ tab: 'documents' })}
        />
      )}
      {!hasChanges && <ListRow icon="alert-circle" tone="warning" title={t('changes.none')} />}
    </SectionCard>
  );
}

interface FieldChangeRowProps {
  label: string;
  previousText: string;
  currentText: string;
  onPress: () => void;
}

function FieldChangeRow({
  label,
  previousText,
  currentText,
  onPress,
}: FieldChangeRowProps): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {/* A table's text omits its factors, so an edit can leave that text the same. */}
        {previousText === currentText ? (
          <AppText variant="meta" color="secondaryText">
            {t('changes.rowsEdited')}
          </AppText>
        ) : (
          <>
            <AppText variant="meta" color="secondaryText">
              {`${t('changes.before')}: ${previousText}`}
            </AppText>
            <AppText variant="metaStrong" tone="success">
              {`${t('changes.after')}: ${currentText}`}
            </AppText>
          </>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: 14, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
