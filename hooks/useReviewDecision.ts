import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { type Decision, readDecisionOutcome, saveDecision } from '@/lib/review/decision';
import { listReviewQueue } from '@/lib/review/reviewQueue';
import type { FullAppraisal } from '@domain/appraisal';

import { useErrorText } from './useErrorText';
import { useReportedAction } from './useReportedAction';

/** Saves a decision and sends it at once. Success is announced only when the server accepts it. */
export function useReviewDecision(appraisal: FullAppraisal): (decision: Decision) => void {
  const { t } = useTranslation('review');
  const session = useSession();
  const { haptics } = useServices();
  const router = useRouter();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const { describeErrorCode } = useErrorText();
  const { code } = appraisal;

  function openInPlace(id: string): void {
    router.dismissTo('/home');
    router.push({ pathname: '/appraisals/[id]', params: { id } });
  }

  async function sendDecision(decision: Decision): Promise<void> {
    const { database, syncEngine } = session;
    const changeId = await saveDecision(session, appraisal, decision);
    haptics.play('selection');
    await syncEngine.requestSync('background');
    const outcome = await database.read((reader) =>
      readDecisionOutcome(reader, appraisal.id, changeId),
    );
    if (outcome.status === 'withdrawn') return;
    if (outcome.status === 'refused') {
      const message = `${t('decision.rejected', { code })}. ${describeErrorCode(outcome.errorCode)}`;
      return showToast({ kind: 'error', message });
    }
    const [next] = await listReviewQueue(database, 1);
    const acceptedKey = decision.action === 'approve' ? 'decision.approved' : 'decision.returned';
    showToast({
      message:
        outcome.status === 'accepted' ? t(acceptedKey, { code }) : t('decision.savedOffline'),
      action: next && { label: t('decision.next'), onPress: () => openInPlace(next.id) },
    });
  }

  return (decision) => void reportAction(sendDecision(decision));
}
