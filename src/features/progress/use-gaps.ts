import { listGaps, type Gap } from '@/domain/interview/gaps';
import { useInterviewStore } from '@/hooks/app-context';
import { useDeck } from '@/hooks/use-deck';
import { useTestVersion } from '@/hooks/use-test-version';

export function useGaps(): Gap[] {
  const gapIndex = useInterviewStore((state) => state.gapIndex);
  return listGaps(gapIndex, useDeck(useTestVersion()));
}
