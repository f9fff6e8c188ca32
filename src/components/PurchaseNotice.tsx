import type { ReactNode } from 'react';

import type { PurchaseStatus } from '@/hooks/use-purchase';

import { Notice, type NoticeKind } from './Notice';

const NOTICES: Partial<Record<PurchaseStatus, { kind: NoticeKind; message: string }>> = {
  pending: {
    kind: 'info',
    message: 'Your purchase is waiting for approval. The app unlocks as soon as it is approved.',
  },
  nothingToRestore: {
    kind: 'info',
    message:
      'We found no purchase to restore. Check that you use the same store account as before.',
  },
  buyFailed: {
    kind: 'error',
    message: 'The payment did not work. Check your internet and try again.',
  },
  restoreFailed: {
    kind: 'error',
    message: 'We could not reach the store. Check your internet and try again.',
  },
  unavailable: { kind: 'info', message: 'Purchases are not available on this phone.' },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactNode {
  const notice = NOTICES[status];
  return notice && <Notice {...notice} />;
}
