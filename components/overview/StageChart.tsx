import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionCard } from '@/components/ui/SectionCard';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { type IconName, STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AppraisalStatus } from '@domain/appraisal';

interface StageChartProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  total?: string;
  bars: { status: AppraisalStatus; value: number; valueText: string }[];
  onPressBar: (status: AppraisalStatus) => void;
}

/** A horizontal bar per status, scaled to the largest value. Children follow the bars. */
export function StageChart({
  title,
  icon,
  total,
  bars,
  onPressBar,
  children,
}: StageChartProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map((bar) => bar.value));

  return (
    <SectionCard title={title} icon={icon} accessory={total} layout="rows">
      <View style={styles.chart}>
        {bars.map(({ status, value, valueText }) => {
          const appearance = STATUS_APPEARANCE[status];
          const label = t(`status.${status}`);
          return (
            <Touchable
              key={status}
              aria-label={`${label}: ${valueText}`}
              onPress={() => onPressBar(status)}
              style={styles.row}
            >
              <View style={styles.labelRow}>
                <Icon name={appearance.icon} size={14} tone={appearance.tone} />
                <AppText variant="metaStrong" style={styles.label}>
                  {label}
                </AppText>
                <AppText variant="cardTitle">{valueText}</AppText>
                <Icon name="chevron-forward" size={14} color="secondaryText" />
              </View>
              <View style={styles.track}>
                {value > 0 && (
                  <View
                    style={[
                      styles.bar,
                      {
                        width: `${(100 * value) / maxValue}%`,
                        backgroundColor: colors.tones[appearance.tone].color,
                      },
                    ]}
                  />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
      {children}
    </SectionCard>
  );
}

const BAR_HEIGHT = 8;

const useStyles = createThemedStyles((colors) => ({
  chart: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.insetBackground },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
}));
