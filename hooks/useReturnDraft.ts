import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { readSetting, writeSetting } from '@/lib/database/settings';
import type { AppraisalSummary } from '@domain/appraisal';

import { useLocalQuery } from './useLocalQuery';
import { useReportedAction } from './useReportedAction';

/** The Return comment being written for this review round. It survives leaving the screen. */
export function useReturnDraft({
  id,
  reviewRound,
}: AppraisalSummary): [string, (comment: string) => void] {
  const { database } = useSession();
  const reportAction = useReportedAction();
  const key = `returnDraft:${id}:${reviewRound}` as const;
  const stored = useLocalQuery({
    key: [key],
    topics: [],
    read: (reader) => readSetting(reader, key),
  });
  const [typedComment, setTypedComment] = useState<string>();

  function storeComment(comment: string): void {
    setTypedComment(comment);
    void reportAction(
      database.transaction((transaction) => writeSetting(transaction, key, comment)),
    );
  }

  return [typedComment ?? stored.data ?? '', storeComment];
}
