import { type CSSProperties, type ReactNode, useRef, useState } from 'react';

import { COLORS } from '@/constants/colors';

import { ControlsPanel } from './ControlsPanel';

/** In a wide window, the app runs in a phone-sized iframe beside the controls. */
export function PhoneFrame(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);
  return (
    <div style={styles.page}>
      <iframe ref={frame} title="Lindero" src={initialUrl} style={styles.frame} />
      <ControlsPanel restartApp={() => frame.current?.contentWindow?.location.assign('/')} />
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    background: COLORS.light.divider,
  },
  frame: {
    width: 390,
    height: 'min(844px, 100vh - 40px)',
    border: `8px solid ${COLORS.light.primary}`,
    borderRadius: 28,
  },
} satisfies Record<string, CSSProperties>;
