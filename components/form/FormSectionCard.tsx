import type { FormSection } from '@domain/forms/sections';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '@/components/ui/SectionCard';
import { getSectionIcon } from '@/constants/formAppearance';
import { useOpenForm } from '@/context/FormContext';
import { useTemplateText } from '@/hooks/useTemplateText';

import { FormField } from './FormField';
import { SectionProgress } from './SectionProgress';

export const FormSectionCard = memo(function FormSectionCard({
  section,
}: {
  section: FormSection;
}): ReactNode {
  const { t } = useTranslation('form');
  const translateText = useTemplateText();
  const { isEditable } = useOpenForm();
  return (
    <SectionCard
      title={section.label === null ? t('generalSection') : translateText(section.label)}
      icon={getSectionIcon(section.key)}
      accessory={isEditable && <SectionProgress fields={section.fields} />}
      layout={isEditable ? 'padded' : 'rows'}
    >
      {section.fields.map((field) => (
        <FormField key={field.key} field={field} />
      ))}
    </SectionCard>
  );
});
