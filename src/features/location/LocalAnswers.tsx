import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AudioButton } from '@/components/AudioButton';
import { ExternalLink } from '@/components/ExternalLink';
import { FeedDate } from '@/components/FeedDate';
import { Illustration } from '@/components/Illustration';
import { RowGroup } from '@/components/RowGroup';
import { formatResidence, type Residence } from '@/domain/officeholders/location';
import { OFFICIAL_PAGES } from '@/domain/officeholders/official-pages';
import { resolveRole } from '@/domain/officeholders/resolve-question';
import type { Role } from '@/domain/questions/question';
import { createAnswerUtterance } from '@/domain/questions/utterance';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOfficeholders } from '@/hooks/use-officeholders';
import { spacing } from '@/theme/layout';

const UNKNOWN_ANSWER_TEXTS = {
  needsLocation: 'District not chosen',
  unknown: 'This answer recently changed',
};

interface LocalAnswerRowProps {
  role: Role;
  label: string;
  residence: Residence;
}

function LocalAnswerRow({ role, label, residence }: LocalAnswerRowProps): ReactNode {
  const { answerStatus, dynamicAnswers } = resolveRole(role, residence, useOfficeholders());
  const answers = dynamicAnswers.map((answer) => answer.text);
  const { siteName, url } = OFFICIAL_PAGES[role];

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption">{label}</AppText>
        {answers.map((answer, index) => (
          <AppText key={answer} variant="rowTitle">
            {index > 0 && <AppText>or </AppText>}
            {answer}
          </AppText>
        ))}
        {answerStatus !== 'known' && (
          <>
            <AppText variant="rowTitle">{UNKNOWN_ANSWER_TEXTS[answerStatus]}</AppText>
            <ExternalLink label={`Find it on ${siteName}`} url={url} />
          </>
        )}
      </View>
      {answerStatus === 'known' && (
        <AudioButton
          subject={label.toLowerCase()}
          utterance={createAnswerUtterance(answers, null)}
        />
      )}
    </View>
  );
}

export function LocalAnswers({ residence }: { residence: Residence }): ReactNode {
  const title = formatResidence(residence);
  useAnnouncement(title);

  return (
    <RowGroup>
      <View style={styles.row}>
        <Illustration name="capitol" size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <FeedDate />
        </View>
      </View>
      <LocalAnswerRow role="representative" label="Representative" residence={residence} />
      <LocalAnswerRow role="senator" label="Senators" residence={residence} />
      <LocalAnswerRow role="governor" label="Governor" residence={residence} />
      <LocalAnswerRow role="capital" label="Capital" residence={residence} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
