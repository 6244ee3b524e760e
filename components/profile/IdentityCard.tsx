import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/spacing';
import type { UserProfile } from '@domain/user';

export function IdentityCard({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={user.name} />
        <View style={styles.text}>
          <AppText variant="title">{user.name}</AppText>
          <AppText color="secondaryText">{t(`common:role.${user.role}`)}</AppText>
        </View>
      </View>
      <Divider />
      <Detail label={t('email')} value={user.email} />
      {user.bankName !== null && <Detail label={t('bank')} value={user.bankName} />}
    </Card>
  );
}

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="meta" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
