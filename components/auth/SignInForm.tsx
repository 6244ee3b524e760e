import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { TextField } from '@/components/ui/TextField';
import { RADII, SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { useAuth } from '@/context/SessionContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTextForm } from '@/hooks/useTextForm';
import type { Credentials } from '@/lib/api/authRequests';
import { MAX_PASSWORD_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@domain/limits';

import { SignInFailure } from './SignInFailure';

export function SignInForm(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { haptics } = useServices();
  const { signIn, expiredEmail } = useAuth();
  const [failure, setFailure] = useState<unknown>(null);
  const { getFieldProps, focusField, submitForm, isSubmitting } = useTextForm({
    schema: z.object({
      email: z.string().trim().regex(z.regexes.unicodeEmail, t('emailInvalid')),
      password: z.string().min(1, t('passwordRequired')),
    }),
    initialValues: { email: expiredEmail ?? '', password: '' },
    onSubmit: submitCredentials,
  });

  async function submitCredentials(credentials: Credentials): Promise<void> {
    setFailure(null);
    try {
      await signIn(credentials);
    } catch (error) {
      haptics.play('warning');
      setFailure(error);
    }
  }

  return (
    <View style={styles.card}>
      <AppText variant="title" role="heading">
        {t('title')}
      </AppText>
      {expiredEmail !== null && failure === null && (
        <Banner tone="info" icon="time" message={t('sessionExpired')} />
      )}
      <TextField
        {...getFieldProps('email')}
        label={t('email')}
        icon="mail-outline"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('password')}
      />
      <PasswordField
        {...getFieldProps('password')}
        label={t('password')}
        maxLength={MAX_PASSWORD_LENGTH}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {failure !== null && <SignInFailure error={failure} />}
      <Button
        label={t('submit')}
        icon="arrow-forward"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.lg,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
  },
}));
