import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { watchBestReading } from '@/lib/location/watchBestReading';
import type { LocationReading } from '@/lib/services';

export type CaptureProblem = 'denied' | 'services_off' | 'approximate' | 'timeout' | 'failed';

interface LocationCapture {
  isCapturing: boolean;
  problem: CaptureProblem | null;
  startCapture: () => void;
  /** Keeps the best reading so far. */
  stopCapture: () => void;
  clearProblem: () => void;
}

/** onReading is called with each reading that improves on the earlier ones. */
export function useLocationCapture(onReading: (reading: LocationReading) => void): LocationCapture {
  const { location, haptics } = useServices();
  const activeCapture = useRef<AbortController | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);

  useEffect(() => () => activeCapture.current?.abort(), []);

  async function runCapture(signal: AbortSignal): Promise<CaptureProblem | null> {
    const access = await location.requestAccess();
    if (access === 'denied' || access === 'services_off') return access;
    if (signal.aborted) return null;
    const accessProblem = access === 'approximate' ? access : null;
    setProblem(accessProblem);
    setIsCapturing(true);
    const reading = await watchBestReading(location, { signal, onBetterReading: onReading });
    if (reading) haptics.play('success');
    return accessProblem ?? (reading || signal.aborted ? null : 'timeout');
  }

  async function startCapture(): Promise<void> {
    if (activeCapture.current) return;
    activeCapture.current = new AbortController();
    const outcome = await runCapture(activeCapture.current.signal).catch(() => 'failed' as const);
    activeCapture.current = null;
    if (outcome !== null && outcome !== 'approximate') haptics.play('warning');
    setProblem(outcome);
    setIsCapturing(false);
  }

  return {
    isCapturing,
    problem,
    startCapture,
    stopCapture: () => activeCapture.current?.abort(),
    clearProblem: () => setProblem(null),
  };
}
