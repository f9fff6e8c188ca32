import { useEffect, useState } from 'react';

import { useAppContext } from '@/hooks/app-context';
import type { PriceResult } from '@/services/billing/billing';

export type Price = PriceResult | { outcome: 'loading' };

export function usePrice(): { price: Price; retryPrice: () => void } {
  const { billing } = useAppContext().services;
  const [price, setPrice] = useState<Price>({ outcome: 'loading' });

  useEffect(() => {
    if (price.outcome === 'loading') {
      void billing.getPrice().then(setPrice);
    }
  }, [billing, price.outcome]);

  return { price, retryPrice: () => setPrice({ outcome: 'loading' }) };
}
