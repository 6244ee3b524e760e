import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { readSetting, writeSetting } from '@/lib/database/settings';
import type { PinDraft } from '@/lib/location/pinDraft';

import { useLocalQuery } from './useLocalQuery';
import { useReportedAction } from './useReportedAction';

export interface TimedPinDraft extends PinDraft {
  locationCapturedAt: string;
}

/**
 * The unconfirmed pin. It is stored on the phone, because an appraiser who has left the property
 * cannot repeat the reading.
 */
export function usePinDraft(
  appraisalId: string,
): [TimedPinDraft | null, (draft: PinDraft | null) => void] {
  const { database, serverClock } = useSession();
  const reportAction = useReportedAction();
  const settingKey = `pinDraft:${appraisalId}` as const;
  const [editedDraft, setEditedDraft] = useState<TimedPinDraft | null>();
  const { data: storedDraft = null } = useLocalQuery<TimedPinDraft | null>({
    key: [settingKey],
    topics: [],
    read: async (reader) => JSON.parse((await readSetting(reader, settingKey)) ?? 'null'),
  });

  function setDraft(draft: PinDraft | null): void {
    const timedDraft = draft && { ...draft, locationCapturedAt: serverClock.getInstant() };
    setEditedDraft(timedDraft);
    void reportAction(
      database.transaction((transaction) =>
        writeSetting(transaction, settingKey, JSON.stringify(timedDraft)),
      ),
    );
  }

  return [editedDraft === undefined ? storedDraft : editedDraft, setDraft];
}
