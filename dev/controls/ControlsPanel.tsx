import { type CSSProperties, type ReactNode, useState } from 'react';

import { COLORS } from '@/constants/colors';
import { USER_ROLES, type UserRole } from '@domain/appraisal';

import { TEST_LOGINS } from '../seed/logins';
import { emitPreviewEvent } from './previewEvents';
import {
  GPS_MODES,
  type PreviewSettings,
  readPreviewSettings,
  writePreviewSettings,
} from './previewSettings';
import { signInAsRole } from './signInAsRole';

type Toggle = 'isOffline' | 'isCameraDenied' | 'hasMapsKey';

export function ControlsPanel({ restartApp }: { restartApp: () => void }): ReactNode {
  const [settings, setSettings] = useState(readPreviewSettings);
  const [errorMessage, setErrorMessage] = useState('');

  function updateSettings(update: Partial<PreviewSettings>): void {
    writePreviewSettings({ ...settings, ...update });
    setSettings(readPreviewSettings());
    if ('isOffline' in update) emitPreviewEvent('connectivityChanged');
    if ('hasMapsKey' in update) restartApp();
  }

  function signIn(role: UserRole): void {
    setErrorMessage('');
    signInAsRole(role).then(restartApp, (error: unknown) => setErrorMessage(String(error)));
  }

  function renderToggle(key: Toggle, label: string): ReactNode {
    return (
      <label style={styles.row}>
        {label}
        <input
          type="checkbox"
          checked={settings[key]}
          onChange={(event) => updateSettings({ [key]: event.target.checked })}
        />
      </label>
    );
  }

  return (
    <section aria-label="Preview controls" lang="en" style={styles.panel}>
      <strong>Sign in as</strong>
      {USER_ROLES.map((role) => (
        <button key={role} onClick={() => signIn(role)} style={styles.button}>
          {TEST_LOGINS[role].name} · {role}
        </button>
      ))}
      {errorMessage && <span role="alert">{errorMessage}</span>}
      <strong style={styles.heading}>Simulate</strong>
      {renderToggle('isOffline', 'Offline')}
      {renderToggle('isCameraDenied', 'Camera denied')}
      {renderToggle('hasMapsKey', 'Maps key')}
      <label style={styles.row}>
        GPS
        <select
          value={settings.gpsMode}
          onChange={(event) => updateSettings({ gpsMode: GPS_MODES[event.target.selectedIndex] })}
        >
          {GPS_MODES.map((mode) => (
            <option key={mode} value={mode}>
              {mode.replace('_', ' ')}
            </option>
          ))}
        </select>
      </label>
      <button onClick={() => emitPreviewEvent('pushMessage')} style={styles.button}>
        Send a push message
      </button>
    </section>
  );
}

const styles = {
  panel: {
    display: 'grid',
    gap: 8,
    width: 240,
    padding: 16,
    borderRadius: 16,
    font: '14px system-ui, sans-serif',
    color: COLORS.dark.primaryText,
    background: COLORS.dark.cardBackground,
  },
  heading: { marginTop: 12 },
  row: { display: 'flex', alignItems: 'center', justifyContent: 'space-between', minHeight: 32 },
  button: {
    minHeight: 44,
    border: 0,
    borderRadius: 10,
    font: 'inherit',
    cursor: 'pointer',
    color: COLORS.dark.onPrimary,
    background: COLORS.dark.primary,
  },
} satisfies Record<string, CSSProperties>;
