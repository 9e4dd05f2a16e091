import {useState} from 'react';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';

/**
 * Returns `redeemCode(code)`, which joins a program and then calls `onJoin`. If joining would end another membership,
 * it waits for the answer to `leaveSheet`, which the caller renders.
 */
export function useInvitationRedemption(onJoin) {
  const sendJoin = useApiMutation('POST', '/join', {waitsForSync: true});
  const [leavePrompt, setLeavePrompt] = useState(null);

  async function joinProgram(body) {
    await sendJoin({body}, 'Invitation accepted');
    onJoin?.();
  }

  async function redeemCode(code) {
    try {
      await joinProgram({code});
    } catch (error) {
      if (error.code !== 'leave_required') {
        throw error;
      }
      setLeavePrompt({code, message: error.message});
    }
  }

  const leaveSheet = leavePrompt && (
    <ConfirmSheet
      title="Leave your current program?"
      message={leavePrompt.message}
      confirmLabel="Leave and join"
      isDestructive
      onConfirm={() => joinProgram({code: leavePrompt.code, leaveCurrentProgram: true})}
      onDismiss={() => setLeavePrompt(null)}
    />
  );
  return {redeemCode, leaveSheet};
}
