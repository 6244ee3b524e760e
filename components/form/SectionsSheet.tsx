import type { FormSection } from '@domain/forms/sections';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Sheet } from '@/components/ui/Sheet';
import { getSectionIcon } from '@/constants/formAppearance';
import { useOpenForm } from '@/context/FormContext';
import { useTemplateText } from '@/hooks/useTemplateText';

import { SectionProgress } from './SectionProgress';

interface SectionsSheetProps {
  sections: FormSection[];
  isVisible: boolean;
  onClose: () => void;
}

export function SectionsSheet({ sections, isVisible, onClose }: SectionsSheetProps): ReactNode {
  const { t } = useTranslation('form');
  const translateText = useTemplateText();
  const { store } = useOpenForm();
  const chosenSection = useRef<FormSection | null>(null);

  // Closing returns the focus to the toolbar or to an input, so the scroll comes after it.
  function jumpToChosenSection(): void {
    const firstField = chosenSection.current?.fields[0];
    chosenSection.current = null;
    if (firstField) store.jumpToField(firstField.key);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('sections')}
      onClose={onClose}
      onDismissed={jumpToChosenSection}
    >
      <SectionCard layout="rows">
        {sections.map((section) => (
          <ListRow
            key={section.key}
            title={section.label === null ? t('generalSection') : translateText(section.label)}
            icon={getSectionIcon(section.key)}
            accessory={<SectionProgress fields={section.fields} />}
            onPress={() => {
              chosenSection.current = section;
              onClose();
            }}
          />
        ))}
      </SectionCard>
    </Sheet>
  );
}
