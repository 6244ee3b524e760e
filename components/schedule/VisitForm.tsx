import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Header } from '@/components/ui/Header';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useSaveVisit } from '@/hooks/useSaveVisit';
import { getDefaultStart } from '@/lib/schedule/visitDetails';
import { type AppraisalSummary, type Visit, VISIT_STATUSES } from '@domain/appraisal';
import { MAX_NOTE_LENGTH } from '@domain/limits';

import { AppraisalField } from './AppraisalField';
import { VisitWarnings } from './VisitWarnings';

const DURATIONS_MIN = [30, 45, 60, 90, 120, 180];
const DEFAULT_DURATION_MIN = 60;

interface VisitFormProps {
  title: string;
  /** Null lets the user choose the appraisal. */
  fixedAppraisal: AppraisalSummary | null;
  /** Null for a new visit. */
  visit: Visit | null;
  suggestedDay: Date | null;
}

export function VisitForm({
  title,
  fixedAppraisal,
  visit,
  suggestedDay,
}: VisitFormProps): ReactNode {
  const { t } = useTranslation('schedule');
  const router = useRouter();
  const { crypto, localization } = useServices();
  const { user } = useSession();
  const saveVisit = useSaveVisit();
  const [initialVisit] = useState<Visit>(
    () =>
      visit ?? {
        id: crypto.createUuid(),
        appraiserId: user.id,
        startsAt: getDefaultStart(suggestedDay, new Date()).toISOString(),
        timeZone: localization.getTimeZone(),
        durationMin: DEFAULT_DURATION_MIN,
        contactNote: '',
        status: 'planned',
      },
  );
  const [draft, setDraft] = useState(initialVisit);
  const [appraisal, setAppraisal] = useState(fixedAppraisal);
  const [phase, setPhase] = useState<'editing' | 'incomplete' | 'saving' | 'saved'>('editing');
  const updateDraft = (values: Partial<Visit>): void => setDraft({ ...draft, ...values });
  const changeStart = (start: Date): void =>
    updateDraft({ startsAt: start.toISOString(), timeZone: localization.getTimeZone() });

  // Leaves after the render in which DiscardGuard has stopped blocking.
  useEffect(() => {
    if (phase !== 'saved') return;
    if (router.canGoBack()) router.back();
    else router.replace('/schedule');
  }, [phase, router]);

  async function submitForm(): Promise<void> {
    if (!appraisal) return setPhase('incomplete');
    setPhase('saving');
    setPhase((await saveVisit(appraisal.id, draft)) ? 'saved' : 'editing');
  }

  const durations = [...new Set([...DURATIONS_MIN, initialVisit.durationMin])].sort(
    (left, right) => left - right,
  );
  const statuses = VISIT_STATUSES.filter((status) => visit !== null || status !== 'cancelled');
  return (
    <>
      <Header title={title} />
      <ScrollContent contentStyle={styles.content}>
        <AppraisalField
          appraisal={appraisal}
          isReadOnly={fixedAppraisal !== null}
          error={phase === 'incomplete' && !appraisal ? t('editor.appraisalRequired') : null}
          onChange={setAppraisal}
        />
        <DateTimeField
          label={t('editor.date')}
          mode="date"
          value={new Date(draft.startsAt)}
          onChange={changeStart}
        />
        <DateTimeField
          label={t('editor.time')}
          mode="time"
          value={new Date(draft.startsAt)}
          onChange={changeStart}
        />
        <VisitWarnings visit={draft} />
        <FieldFrame label={t('editor.duration')}>
          <View role="radiogroup" aria-label={t('editor.duration')} style={styles.chips}>
            {durations.map((minutes) => (
              <Chip
                key={minutes}
                label={t('minutes', { minutes })}
                isSelected={minutes === draft.durationMin}
                onPress={() => updateDraft({ durationMin: minutes })}
              />
            ))}
          </View>
        </FieldFrame>
        <FieldFrame
          label={t('editor.status')}
          hint={draft.status === 'done' ? t('markDone.message') : null}
        >
          <SegmentedControl
            accessibilityLabel={t('editor.status')}
            options={statuses.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={draft.status}
            isDisabled={visit?.status === 'done'}
            onChange={(status) => updateDraft({ status })}
          />
        </FieldFrame>
        <TextField
          label={t('editor.contactNote')}
          placeholder={t('editor.contactNotePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={draft.contactNote}
          onChangeText={(contactNote) => updateDraft({ contactNote })}
        />
      </ScrollContent>
      <BottomBar>
        <Button
          icon="checkmark"
          label={t('editor.save')}
          isLoading={phase === 'saving' || phase === 'saved'}
          onPress={submitForm}
          style={styles.saveButton}
        />
      </BottomBar>
      <DiscardGuard
        isActive={phase !== 'saved' && draft !== initialVisit}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  saveButton: { flex: 1 },
});
