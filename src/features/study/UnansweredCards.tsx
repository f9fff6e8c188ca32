import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { hasKnownAnswer, type Deck } from '@/domain/scheduling/deck';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/lib/format';

/** Says how many cards cannot be studied yet, and leads to their answers. */
export function UnansweredCards({ deck }: { deck: Deck }): ReactNode {
  const navigation = useAppNavigation();
  const questions = deck.entries
    .filter((entry) => !hasKnownAnswer(entry))
    .map((entry) => entry.question);
  const [firstQuestion] = questions;
  if (!firstQuestion) {
    return null;
  }
  const title =
    questions.length === 1
      ? '1 card still needs an answer'
      : `${questions.length} cards still need an answer`;
  const localCount = questions.filter(
    ({ answerStatus }) => answerStatus === 'needsLocation',
  ).length;
  const { id: questionId, testVersion } = firstQuestion;

  return (
    <Card variant="hint" padding="rows">
      {localCount > 0 ? (
        <ListRow
          leading={<Illustration name="location" />}
          title={title}
          caption={`Add your address to get ${formatCount(localCount, 'answer')}`}
          onPress={() => navigation.navigate('Location')}
        />
      ) : (
        <ListRow
          leading={<Illustration name="capitol" />}
          title={title}
          caption="We don’t have the new name yet"
          onPress={() => navigation.navigate('QuestionDetail', { questionId, testVersion })}
        />
      )}
    </Card>
  );
}
