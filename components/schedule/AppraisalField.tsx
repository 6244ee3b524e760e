import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { SectionCard } from '@/components/ui/SectionCard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listFieldWork } from '@/lib/database/fieldWork';
import type { AppraisalSummary } from '@domain/appraisal';
import { MAX_SEARCH_QUERY_LENGTH } from '@domain/search/searchQuery';

const MAX_OPTION_COUNT = 25;

interface AppraisalFieldProps {
  appraisal: AppraisalSummary | null;
  isReadOnly: boolean;
  error: string | null;
  onChange: (appraisal: AppraisalSummary) => void;
}

export function AppraisalField({
  appraisal,
  isReadOnly,
  error,
  onChange,
}: AppraisalFieldProps): ReactNode {
  const { t } = useTranslation('schedule');
  const [isOpen, setIsOpen] = useState(false);

  function selectAppraisal(selectedAppraisal: AppraisalSummary): void {
    onChange(selectedAppraisal);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('editor.appraisal')}
        icon="home-outline"
        valueText={appraisal?.address ?? null}
        hint={appraisal && `${appraisal.code} · ${appraisal.clientName}`}
        error={error}
        isReadOnly={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('editor.appraisal')} onClose={() => setIsOpen(false)}>
        <AppraisalOptions onSelect={selectAppraisal} />
      </Sheet>
    </>
  );
}

function AppraisalOptions({
  onSelect,
}: {
  onSelect: (appraisal: AppraisalSummary) => void;
}): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const [queryText, setQueryText] = useState('');
  const { data: matches } = useLocalQuery({
    key: ['visitCandidates', queryText],
    topics: ['summaries'],
    read: (reader) => listFieldWork(reader, queryText, MAX_OPTION_COUNT + 1),
    keepsPreviousData: true,
  });

  return (
    <>
      <TextField
        label={t('editor.search')}
        isLabelHidden
        icon="search"
        placeholder={t('editor.search')}
        value={queryText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQueryText}
      />
      {matches?.length === 0 && <AppText color="secondaryText">{t('editor.noAppraisals')}</AppText>}
      {matches && matches.length > 0 && (
        <SectionCard layout="rows">
          {matches.slice(0, MAX_OPTION_COUNT).map((match) => (
            <ListRow
              key={match.id}
              leading={<AppraisalThumbnail appraisal={match} size={44} />}
              title={match.address}
              subtitle={`${t(`common:status.${match.status}`)} · ${match.clientName}`}
              accessory={null}
              onPress={() => onSelect(match)}
            />
          ))}
        </SectionCard>
      )}
      {matches && matches.length > MAX_OPTION_COUNT && (
        <AppText color="secondaryText">{t('editor.searchForMore')}</AppText>
      )}
    </>
  );
}
