import { type PointerEvent, type ReactNode, useState } from 'react';

import { COLORS } from '@/constants/colors';
import { FONTS } from '@/constants/typography';
import type { PinMapProps } from '@/lib/services';
import type { Coordinates } from '@domain/distance';

const PIXELS_PER_METER = 1.4;
const PIXELS_PER_DEGREE = 111_320 * PIXELS_PER_METER;
/** The map recenters on a pin that is farther than this from the center. */
const MAX_PIN_OFFSET_PX = 170;

/** Drawn city blocks in place of map tiles. A press or drag moves the pin. */
export function PinMap({
  defaultCenter,
  pin,
  accuracyCircle,
  accessibilityLabel,
  onPinChange,
}: PinMapProps): ReactNode {
  const [center, setCenter] = useState(pin ?? defaultCenter);

  function getPixelOffset({ lat, lng }: Coordinates): [number, number] {
    return [(lng - center.lng) * PIXELS_PER_DEGREE, (center.lat - lat) * PIXELS_PER_DEGREE];
  }

  if (pin && Math.hypot(...getPixelOffset(pin)) > MAX_PIN_OFFSET_PX) setCenter(pin);

  function movePin(event: PointerEvent<SVGSVGElement>): void {
    if (event.buttons !== 1) return;
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: center.lat - (event.clientY - top - height / 2) / PIXELS_PER_DEGREE,
      lng: center.lng + (event.clientX - left - width / 2) / PIXELS_PER_DEGREE,
    });
  }

  const { info, danger } = COLORS.light.tones;
  return (
    <svg
      role="img"
      aria-label={accessibilityLabel}
      onPointerDown={movePin}
      onPointerMove={movePin}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <pattern
        id="blocks"
        width="300"
        height="220"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-18)"
      >
        <rect width="300" height="220" fill="#FFFFFF" />
        <path d="M7 7h136v96H7zM157 7h136v96H157zM7 117h136v96H7z" fill="#E9E6DE" />
        <path d="M157 117h136v96H157z" fill="#CFE6C8" />
        <path
          d="M15 15h34v34H15zM57 15h42v28H57zM107 15h28v46h-28zM15 61h50v34H15zM75 69h60v26H75zM165 15h56v36h-56zM229 15h56v30h-56zM165 61h34v34h-34zM209 63h76v32h-76zM15 125h70v32H15zM95 125h40v44H95zM15 169h40v36H15zM65 177h70v28H65z"
          fill="#D9D5CA"
        />
      </pattern>
      <rect width="100%" height="100%" fill="url(#blocks)" />
      <text x="8" y="98%" fontSize="12" fontFamily={FONTS.medium} fill={COLORS.light.secondaryText}>
        Preview map
      </text>
      <svg x="50%" y="50%" overflow="visible">
        {accuracyCircle && (
          <circle
            transform={`translate(${getPixelOffset(accuracyCircle.center).join(' ')})`}
            r={accuracyCircle.radiusM * PIXELS_PER_METER}
            fill={`${info.color}26`}
            stroke={info.color}
          />
        )}
        {pin && (
          <g transform={`translate(${getPixelOffset(pin).join(' ')})`}>
            <path d="M0 0C-5-10-14-17-14-27a14 14 0 1 1 28 0C14-17 5-10 0 0z" fill={danger.color} />
            <circle cy="-27" r="5" fill="#FFFFFF" />
          </g>
        )}
      </svg>
    </svg>
  );
}
