import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ExternalLink } from '@/components/ExternalLink';
import { FeedDate } from '@/components/FeedDate';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { OFFICIAL_PAGES } from '@/domain/officeholders/official-pages';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { DistrictMatch } from '@/services/district-lookup/district-lookup';

const TITLE = 'Who is your representative?';

interface DistrictChoiceProps {
  candidates: DistrictMatch[];
  onChoose: (district: string) => void;
}

export function DistrictChoice({ candidates, onChoose }: DistrictChoiceProps): ReactNode {
  const { siteName, url } = OFFICIAL_PAGES.representative;
  useAnnouncement(TITLE);

  return (
    <Stack gap="sm">
      <AppText role="heading" variant="subheading">
        {TITLE}
      </AppText>
      <AppText>This address could be in more than one district. Please don’t guess.</AppText>
      <ExternalLink label={`Check on ${siteName}`} url={url} />
      <RowGroup>
        {candidates.map(({ district, representativeName }) => (
          <ListRow
            key={district}
            title={representativeName ?? 'No representative right now'}
            caption={`District ${district}`}
            onPress={() => onChoose(district)}
          />
        ))}
      </RowGroup>
      <FeedDate isCentered />
    </Stack>
  );
}
