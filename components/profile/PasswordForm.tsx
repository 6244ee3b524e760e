import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/PasswordField';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useTextForm } from '@/hooks/useTextForm';
import { hasErrorCode } from '@/lib/api/apiError';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/limits';

const FIELD_NAMES = ['currentPassword', 'newPassword', 'confirmation'] as const;
type Passwords = Record<(typeof FIELD_NAMES)[number], string>;

function createPasswordSchema(t: TFunction<'profile'>): z.ZodType<Passwords, Passwords> {
  const tooLong = t('password.errors.tooLong', { maximum: MAX_PASSWORD_LENGTH });
  return z
    .object({
      currentPassword: z
        .string()
        .min(1, t('password.errors.required'))
        .max(MAX_PASSWORD_LENGTH, tooLong),
      newPassword: z
        .string()
        .min(MIN_PASSWORD_LENGTH, t('password.errors.tooShort', { minimum: MIN_PASSWORD_LENGTH }))
        .max(MAX_PASSWORD_LENGTH, tooLong),
      confirmation: z.string(),
    })
    .refine((values) => values.newPassword !== values.currentPassword, {
      path: ['newPassword'],
      error: t('password.errors.unchanged'),
    })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ['confirmation'],
      error: t('password.errors.mismatch'),
    });
}

export function PasswordForm({ onChanged }: { onChanged: () => void }): ReactNode {
  const { t } = useTranslation('profile');
  const { api } = useSession();
  const { haptics } = useServices();
  const { describeError } = useErrorText();
  const [failure, setFailure] = useState<unknown>(null);
  const isPasswordIncorrect = hasErrorCode(failure, 'incorrect_password');
  const { getFieldProps, focusField, submitForm, isSubmitting } = useTextForm({
    schema: createPasswordSchema(t),
    initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
    onSubmit: submitPasswords,
  });

  async function submitPasswords({ currentPassword, newPassword }: Passwords): Promise<void> {
    setFailure(null);
    try {
      await api.changePassword({ currentPassword, newPassword });
      onChanged();
    } catch (error) {
      haptics.play('warning');
      setFailure(error);
      if (hasErrorCode(error, 'incorrect_password')) focusField('currentPassword');
    }
  }

  return (
    <>
      <AppText color="secondaryText">{t('password.intro')}</AppText>
      <Card>
        {FIELD_NAMES.map((name, index) => {
          const nextName = FIELD_NAMES[index + 1];
          return (
            <PasswordField
              key={name}
              {...getFieldProps(name)}
              {...(name === 'currentPassword' &&
                isPasswordIncorrect && { error: describeError(failure) })}
              label={t(`password.${name}`)}
              hint={name === 'newPassword' && t('password.hint', { minimum: MIN_PASSWORD_LENGTH })}
              autoComplete={name === 'currentPassword' ? 'current-password' : 'new-password'}
              enterKeyHint={nextName ? 'next' : 'done'}
              submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={nextName ? () => focusField(nextName) : submitForm}
            />
          );
        })}
      </Card>
      {failure !== null && !isPasswordIncorrect && (
        <Banner tone="danger" icon="alert-circle" message={describeError(failure)} />
      )}
      <Button
        label={t('password.save')}
        icon="checkmark"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
