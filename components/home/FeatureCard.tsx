import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AppraisalSummary } from '@domain/appraisal';

interface FeatureAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface FeatureCardProps {
  label: string;
  /** Shown opposite the label. */
  highlight: string;
  appraisal: Pick<
    AppraisalSummary,
    'id' | 'address' | 'propertyType' | 'mainPhotoId' | 'mainPhotoRemoteKey'
  >;
  /** Lines under the address. */
  details: string[];
  action: FeatureAction;
  secondaryAction?: FeatureAction;
}

/** The inverted card that leads a Home with the one appraisal to work on next. */
export function FeatureCard(props: FeatureCardProps): ReactNode {
  const styles = useStyles();
  const { label, highlight, appraisal, details, action, secondaryAction } = props;
  return (
    <View style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="onPrimary" role="heading" style={styles.muted}>
          {label}
        </AppText>
        <AppText variant="metaStrong" color="onPrimary">
          {highlight}
        </AppText>
      </View>
      <View style={styles.identity}>
        <AppraisalThumbnail appraisal={appraisal} size={64} />
        <View accessible style={styles.text}>
          <AppText variant="cardTitle" color="onPrimary" numberOfLines={3}>
            {appraisal.address}
          </AppText>
          <AppText variant="meta" color="onPrimary" numberOfLines={4} style={styles.muted}>
            {details.filter(Boolean).join('\n')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {secondaryAction && <FeatureButton {...secondaryAction} isSecondary />}
        <FeatureButton {...action} />
      </View>
    </View>
  );
}

function FeatureButton(props: FeatureAction & { isSecondary?: boolean }): ReactNode {
  const styles = useStyles();
  const color = props.isSecondary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      onPress={props.onPress}
      style={[styles.button, props.isSecondary ? styles.secondaryButton : styles.mainButton]}
    >
      <Icon name={props.icon} size={18} color={color} />
      <AppText variant="cardTitle" color={color} style={styles.buttonLabel}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.section,
    backgroundColor: colors.primary,
  },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  muted: { opacity: 0.8 },
  identity: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
  mainButton: { flexGrow: 2, backgroundColor: colors.onPrimary },
  secondaryButton: { flexGrow: 1, borderWidth: 1, borderColor: colors.controlOutline },
  buttonLabel: { flexShrink: 1 },
}));
