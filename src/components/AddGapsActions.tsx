import type { ReactNode } from 'react';

import type { GapStatus } from '@/domain/interview/interview-answer';
import type { TestVersion } from '@/domain/questions/test-version';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/lib/format';

import { Button } from './Button';
import { Notice } from './Notice';

interface AddGapsActionsProps {
  gapStatuses: GapStatus[];
  testVersion: TestVersion;
  onAdd: () => void;
}

/** Offers to add the open gaps to Study; once they are added, it offers to study them. */
export function AddGapsActions({
  gapStatuses,
  testVersion,
  onAdd,
}: AddGapsActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const addedCount = gapStatuses.filter((gapStatus) => gapStatus === 'added').length;

  if (gapStatuses.includes('open')) {
    return <Button label="Add gaps to Study" onPress={onAdd} />;
  }
  return (
    addedCount > 0 && (
      <>
        <Notice kind="success" message={`${formatCount(addedCount, 'card')} added to Study.`} />
        <Button label="Study now" onPress={() => navigation.navigate('Study', { testVersion })} />
      </>
    )
  );
}
