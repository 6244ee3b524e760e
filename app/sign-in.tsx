import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInForm } from '@/components/auth/SignInForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'navigation', 'common']);
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const closeHelp = (): void => setIsHelpVisible(false);

  return (
    <Screen>
      <ScrollContent contentStyle={[styles.content, { paddingTop: insets.top + SPACING.xl }]}>
        <View style={styles.brand}>
          <Logo size={84} />
          <AppText variant="figure" style={styles.name}>
            Lindero
          </AppText>
          <AppText variant="label" color="secondaryText" style={styles.tagline}>
            {t('tagline')}
          </AppText>
        </View>
        <SignInForm />
        <View style={styles.links}>
          <Button
            variant="text"
            isCompact
            label={t('forgotPassword')}
            onPress={() => setIsHelpVisible(true)}
          />
          <Button
            variant="text"
            isCompact
            label={t('navigation:menu.privacy')}
            onPress={() => router.push('/privacy')}
          />
        </View>
      </ScrollContent>
      <Sheet
        isVisible={isHelpVisible}
        title={t('forgotPassword')}
        onClose={closeHelp}
        footer={<Button label={t('common:actions.close')} onPress={closeHelp} />}
      >
        <AppText color="secondaryText">{t('forgotPasswordHelp')}</AppText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  brand: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.lg },
  name: { marginTop: SPACING.sm },
  tagline: { letterSpacing: 2, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
