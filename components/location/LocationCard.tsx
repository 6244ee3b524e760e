import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/spacing';
import type { Appearance } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { formatCoordinates } from '@/lib/location/coordinateText';
import type { PinDraft } from '@/lib/location/pinDraft';
import type { LocationSource } from '@domain/appraisal';
import { getCapitalCoordinates, isOutsideCountry } from '@domain/countryBounds';
import type { Coordinates } from '@domain/distance';
import { MAX_GPS_ACCURACY_M } from '@domain/limits';

const MAP_HEIGHT_FRACTION = 0.26;

const SOURCE_APPEARANCE: Record<LocationSource, Appearance> = {
  gps: { tone: 'success', icon: 'locate' },
  adjusted: { tone: 'info', icon: 'move' },
  manual: { tone: 'warning', icon: 'hand-left' },
};

interface LocationCardProps extends PropsWithChildren {
  pin: PinDraft | null;
  /** Null while the pin is a draft. */
  confirmedAt: string | null;
  countryCode: string;
  onPinChange?: (coordinates: Coordinates) => void;
}

export function LocationCard({
  pin,
  confirmedAt,
  countryCode,
  onPinChange,
  children,
}: LocationCardProps): ReactNode {
  const { t } = useTranslation('location');
  const { PinMap } = useServices();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const accuracyCircle =
    pin?.fix && pin.gpsAccuracyM ? { center: pin.fix, radiusM: pin.gpsAccuracyM } : null;
  return (
    <Card>
      {pin && <PinWarnings pin={pin} countryCode={countryCode} />}
      {PinMap ? (
        <View style={[styles.map, { height: mapHeight }]}>
          <PinMap
            defaultCenter={getCapitalCoordinates(countryCode)}
            pin={pin}
            accuracyCircle={accuracyCircle}
            accessibilityLabel={t('map')}
            onPinChange={onPinChange}
          />
        </View>
      ) : (
        <Banner tone="neutral" icon="map" message={t('noMap')} />
      )}
      {pin && <PinDetails pin={pin} confirmedAt={confirmedAt} />}
      {children}
    </Card>
  );
}

function PinWarnings({ pin, countryCode }: { pin: PinDraft; countryCode: string }): ReactNode {
  const { t } = useTranslation('location');
  const warnings = [
    (pin.gpsAccuracyM ?? 0) > MAX_GPS_ACCURACY_M &&
      t('warning.lowAccuracy', { meters: MAX_GPS_ACCURACY_M }),
    isOutsideCountry(pin, countryCode) && t('warning.outsideCountry'),
    pin.locationMocked && t('warning.mocked'),
  ];
  return warnings.map(
    (message) =>
      message && <Banner key={message} tone="warning" icon="warning" message={message} />,
  );
}

function PinDetails({
  pin,
  confirmedAt,
}: {
  pin: PinDraft;
  confirmedAt: string | null;
}): ReactNode {
  const { t } = useTranslation('location');
  const { formatDateTime, formatNumber } = useFormatter();
  const { gpsAccuracyM, locationSource } = pin;
  const accuracyText =
    gpsAccuracyM === null
      ? t('accuracyUnknown')
      : t('accuracy', { meters: formatNumber(Math.ceil(gpsAccuracyM)) });
  const details = [
    locationSource !== 'manual' && accuracyText,
    confirmedAt === null ? t('unconfirmed') : formatDateTime(confirmedAt),
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AppText variant="cardTitle" selectable>
          {formatCoordinates(pin)}
        </AppText>
        <AppText variant="meta" color="secondaryText" aria-live="polite">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Badge {...SOURCE_APPEARANCE[locationSource]} label={t(`source.${locationSource}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: RADII.tile },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
});
