import { useMemo, type ReactNode } from 'react';

import { getFeedDate } from '@/domain/officeholders/officeholder';
import { useContentStore } from '@/hooks/app-context';
import { formatLongDate } from '@/lib/format';

import { AppText } from './AppText';

export function FeedDate({ isCentered }: { isCentered?: boolean }): ReactNode {
  const feed = useContentStore((state) => state.feed);
  const feedDate = useMemo(() => getFeedDate(feed), [feed]);

  return (
    <AppText variant="caption" isCentered={isCentered}>
      Names as of {formatLongDate(feedDate)}
    </AppText>
  );
}
