import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { PasswordField } from '@/components/ui/PasswordField';
import { SPACING } from '@/constants/spacing';

import { ViewerMessage } from './ViewerMessage';

interface PdfPasswordPromptProps {
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PdfPasswordPrompt({ wasRejected, onSubmit }: PdfPasswordPromptProps): ReactNode {
  const { t } = useTranslation('documents');
  const [password, setPassword] = useState('');
  return (
    <ViewerMessage>
      <Card>
        <View style={styles.header}>
          <IconTile icon="lock-closed" tone="warning" size={44} />
          <View style={styles.headerText}>
            <AppText variant="cardTitle" role="heading">
              {t('viewer.passwordTitle')}
            </AppText>
            <AppText variant="meta" color="secondaryText">
              {t('viewer.passwordMessage')}
            </AppText>
          </View>
        </View>
        <PasswordField
          label={t('viewer.password')}
          value={password}
          onChangeText={setPassword}
          error={wasRejected && password === '' ? t('viewer.wrongPassword') : undefined}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={() => onSubmit(password)}
        />
        <Button label={t('viewer.unlock')} onPress={() => onSubmit(password)} />
      </Card>
    </ViewerMessage>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerText: { flex: 1 },
});
