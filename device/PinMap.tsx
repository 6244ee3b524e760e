import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { COLORS } from '@/constants/colors';
import type { PinMapProps } from '@/lib/services';
import type { Coordinates } from '@domain/distance';

const PIN_SPAN_DEGREES = 0.002;
const CITY_SPAN_DEGREES = 0.3;
const CIRCLE_COLOR = COLORS.light.tones.info.color;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function PinMap({
  defaultCenter,
  pin,
  accuracyCircle,
  accessibilityLabel,
  onPinChange,
}: PinMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const spanDegrees = pin ? PIN_SPAN_DEGREES : CITY_SPAN_DEGREES;
  const pinLat = pin?.lat;
  const pinLng = pin?.lng;

  useEffect(() => {
    if (pinLat === undefined || pinLng === undefined) return;
    map.current?.animateCamera({ center: { latitude: pinLat, longitude: pinLng } });
  }, [pinLat, pinLng]);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      // The first pin remounts the map, which zooms from the city to the street.
      key={spanDegrees}
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      initialRegion={{
        ...convertToLatLng(pin ?? defaultCenter),
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      style={StyleSheet.absoluteFill}
    >
      {accuracyCircle && (
        <Circle
          center={convertToLatLng(accuracyCircle.center)}
          radius={accuracyCircle.radiusM}
          strokeColor={CIRCLE_COLOR}
          fillColor={`${CIRCLE_COLOR}26`}
        />
      )}
      {pin && (
        <Marker
          coordinate={convertToLatLng(pin)}
          draggable={Boolean(onPinChange)}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
