import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import {
  MAX_REFUNDED_ANSWER_COUNT,
  refundsFreeInterview,
  type Interview,
} from '@/domain/interview/interview';

interface LeaveDialogProps {
  interview: Interview;
  answerCount: number;
  onStay: () => void;
  onLeave: () => void;
}

export function LeaveDialog({
  interview,
  answerCount,
  onStay,
  onLeave,
}: LeaveDialogProps): ReactNode {
  const isRefunded = refundsFreeInterview(interview, answerCount);

  return (
    <Dialog
      title={interview.kind === 'full' ? 'Leave the interview?' : 'Leave practice?'}
      onDismiss={onStay}
    >
      <AppText>
        {answerCount === 0
          ? 'You have not answered a question yet.'
          : 'We save your answers so far, but you can’t finish this round later.'}
      </AppText>
      {isRefunded && <Notice kind="success" message="You keep your free interview." />}
      {interview.usesFreeInterview && !isRefunded && (
        <Notice
          kind="warning"
          message={`You answered more than ${MAX_REFUNDED_ANSWER_COUNT} questions, so this still counts as your free interview.`}
        />
      )}
      <Button label="Stay" onPress={onStay} />
      <Button label="Leave" variant="secondary" onPress={onLeave} />
    </Dialog>
  );
}
