import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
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
import { MAX_PASSWORD_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@domain/limits';

import { SignInFailure } from './SignInFailure';

const credentialsSchema = z.object({
  email: z.string().trim().regex(z.regexes.unicodeEmail),
  password: z.string().min(1),
});

export function SignInForm(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { haptics } = useServices();
  const { signIn, expiredEmail } = useAuth();
  const [failure, setFailure] = useState<unknown>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const submitCredentials = handleSubmit(async (credentials) => {
    setFailure(null);
    try {
      await signIn(credentials);
    } catch (error) {
      haptics.play('warning');
      setFailure(error);
    }
  });

  function submitForm(): void {
    if (!formState.isSubmitting) void submitCredentials();
  }

  return (
    <View style={styles.card}>
      <AppText variant="title" role="heading">
        {t('title')}
      </AppText>
      {expiredEmail !== null && failure === null && (
        <Banner tone="info" icon="time" message={t('sessionExpired')} />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('email')}
            icon="mail-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.invalid ? t('emailInvalid') : null}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            label={t('password')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.invalid ? t('passwordRequired') : null}
            maxLength={MAX_PASSWORD_LENGTH}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        )}
      />
      {failure !== null && <SignInFailure error={failure} />}
      <Button
        label={t('submit')}
        icon="arrow-forward"
        isLoading={formState.isSubmitting}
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
