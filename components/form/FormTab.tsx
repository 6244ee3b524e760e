import { listFormSections } from '@domain/forms/sections';
import { useLocalSearchParams, useRouter } from 'expo-router';
import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ReportButton } from '@/components/report/ReportButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ValuationCard } from '@/components/valuation/ValuationCard';
import { SPACING } from '@/constants/spacing';
import { FormContext, ScrollToViewContext, useOpenForm } from '@/context/FormContext';
import { useFormAutosave } from '@/hooks/useFormAutosave';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

import { FormSectionCard } from './FormSectionCard';
import { FormToolbar } from './FormToolbar';

interface FormTabProps {
  workspace: AppraisalWorkspace;
}

const FIRST_PAINT_SECTION_COUNT = 2;
/** Leaves a section's band visible above its first field. */
const JUMP_MARGIN = 52;

const FormContent = memo(function FormContent({ appraisalId }: { appraisalId: string }): ReactNode {
  const { template, isEditable } = useOpenForm();
  const sections = useMemo(() => listFormSections(template), [template]);
  // The sections below the first screen mount in a background render.
  const sectionCount = useDeferredValue(sections.length, FIRST_PAINT_SECTION_COUNT);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - JUMP_MARGIN, 0) }),
    );
  }, []);

  return (
    <ScrollToViewContext value={scrollToView}>
      {isEditable && <FormToolbar sections={sections} />}
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {!isEditable && <ValuationCard />}
          {sections.slice(0, sectionCount).map((section) => (
            <FormSectionCard key={section.key} section={section} />
          ))}
          {isEditable && <ValuationCard />}
          <ReportButton appraisalId={appraisalId} />
        </View>
      </ScrollContent>
    </ScrollToViewContext>
  );
});

function FormProvider({ workspace }: FormTabProps): ReactNode {
  const form = useFormAutosave(workspace);
  const router = useRouter();
  const { field: fieldKey } = useLocalSearchParams<{ field?: string }>();

  useEffect(() => {
    if (!fieldKey) return;
    Keyboard.dismiss();
    form.store.jumpToField(fieldKey, { isHighlighted: true });
    // Cleared so that a second link to the same field also jumps.
    router.setParams({ field: undefined });
  }, [fieldKey, form, router]);

  return (
    <FormContext value={form}>
      <FormContent appraisalId={workspace.appraisal.id} />
    </FormContext>
  );
}

/** The route parameter `field` scrolls to that field and shows every error. */
export function FormTab({ workspace }: FormTabProps): ReactNode {
  return (
    <FormProvider key={`${workspace.appraisal.id} ${workspace.isEditable}`} workspace={workspace} />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
