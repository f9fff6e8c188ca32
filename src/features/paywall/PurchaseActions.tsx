import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PurchaseNotice } from '@/components/PurchaseNotice';
import { usePurchase } from '@/hooks/use-purchase';
import { useRequestRound } from '@/hooks/use-request-round';

import { usePrice } from './use-price';

export function PurchaseActions(): ReactNode {
  const { price, retryPrice } = usePrice();
  const { status, buyUnlock, restoreUnlock } = usePurchase();
  const requestRound = useRequestRound();

  if (price.outcome === 'unavailable' || status === 'unavailable') {
    return (
      <>
        <PurchaseNotice status="unavailable" />
        <Button label="Try quick practice" icon="mic" onPress={() => requestRound('quick')} />
      </>
    );
  }
  return (
    <>
      <PurchaseNotice status={status} />
      {price.outcome === 'loading' && (
        <Button label="Getting the price" isLoading isDisabled onPress={retryPrice} />
      )}
      {price.outcome === 'failed' && (
        <>
          {status === 'idle' && (
            <Notice kind="warning" message="We could not get the price. Check your internet." />
          )}
          <Button label="Retry" onPress={retryPrice} />
        </>
      )}
      {price.outcome === 'succeeded' && (
        <Button
          label={status === 'buying' ? 'Buying' : `Buy for ${price.displayPrice}`}
          isLoading={status === 'buying'}
          isDisabled={status === 'restoring' || status === 'pending'}
          onPress={() => void buyUnlock()}
        />
      )}
      <Button
        label="Restore purchase"
        variant="secondary"
        isLoading={status === 'restoring'}
        isDisabled={status === 'buying'}
        onPress={() => void restoreUnlock()}
      />
    </>
  );
}
