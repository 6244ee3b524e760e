import { type CSSProperties, type ReactNode, useState } from 'react';

import { COLORS, FIXED_COLORS } from '@/constants/colors';

import { ControlsPanel } from './ControlsPanel';
import { readPreviewSettings } from './previewSettings';

/** In a phone-sized window, the controls open from a tab on the right edge. */
export function ControlsOverlay(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (readPreviewSettings().areControlsHidden) return null;
  return (
    <div style={styles.overlay}>
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)} style={styles.tab}>
        DEV
      </button>
      {isOpen && <ControlsPanel restartApp={() => window.location.assign('/')} />}
    </div>
  );
}

const styles = {
  overlay: { position: 'fixed', top: '22%', right: 0, display: 'flex', alignItems: 'flex-start' },
  tab: {
    width: 15,
    height: 48,
    padding: 0,
    border: 0,
    borderRadius: '8px 0 0 8px',
    font: '700 10px system-ui, sans-serif',
    writingMode: 'vertical-rl',
    color: COLORS.light.primaryText,
    background: FIXED_COLORS.brandAccent,
  },
} satisfies Record<string, CSSProperties>;
