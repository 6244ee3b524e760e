import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';

interface SectionCardProps extends PropsWithChildren {
  /** Without a title the card has no band. */
  title?: string;
  icon?: IconName;
  /** Text or an element at the end of the band. */
  accessory?: ReactNode;
  /** `rows` removes the padding and draws a divider between children. */
  layout?: 'padded' | 'rows';
}

export function SectionCard({
  title,
  icon,
  accessory,
  layout = 'padded',
  children,
}: SectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <View style={styles.band}>
          {icon && <Icon name={icon} size={16} />}
          <AppText variant="label" role="heading" style={styles.title}>
            {title}
          </AppText>
          {typeof accessory === 'string' ? (
            <AppText variant="metaStrong">{accessory}</AppText>
          ) : (
            accessory
          )}
        </View>
      )}
      {layout === 'padded' ? (
        <View style={styles.body}>{children}</View>
      ) : (
        Children.map(Children.toArray(children), (row, rowIndex) => (
          <Fragment>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.section,
    backgroundColor: colors.surfaceBackground,
  },
  band: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.insetBackground,
  },
  title: { flex: 1 },
  body: { gap: SPACING.md, padding: SPACING.lg },
}));
