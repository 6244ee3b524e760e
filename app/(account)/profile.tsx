import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignOutSheet } from '@/components/account/SignOutSheet';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { PreferencesCard } from '@/components/profile/PreferencesCard';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionCard } from '@/components/ui/SectionCard';
import { useSession } from '@/context/SessionContext';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { user } = useSession();
  const router = useRouter();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <IdentityCard user={user} />
        <PreferencesCard />
        <SectionCard title={t('account')} icon="person" layout="rows">
          <ListRow
            title={t('password.title')}
            icon="key"
            onPress={() => router.push('/change-password')}
          />
          <ListRow
            title={t('privacy.title')}
            icon="shield-checkmark"
            onPress={() => router.push('/privacy')}
          />
          <ListRow
            title={t('signOut')}
            icon="log-out"
            isDestructive
            accessory={null}
            onPress={() => setIsSigningOut(true)}
          />
        </SectionCard>
        <AppText variant="meta" color="secondaryText" style={styles.version}>
          {t('version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
