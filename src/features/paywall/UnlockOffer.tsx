import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Mascot } from '@/components/Mascot';
import { OfficerFrame } from '@/components/OfficerFrame';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsCompact } from '@/hooks/use-is-compact';

import { PurchaseActions } from './PurchaseActions';

const POSTER_HEIGHT_RATIO = 0.25;

export function UnlockOffer(): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();

  return (
    <Screen
      header={<ScreenHeader onClose={() => navigation.goBack()} />}
      footer={<PurchaseActions />}
    >
      {!isCompact && <OfficerFrame heightRatio={POSTER_HEIGHT_RATIO} />}
      <Row justify="center">
        {isCompact && <Mascot pose="welcome" size={72} />}
        <AppText role="heading" variant="title" isCentered>
          Lifetime unlock
        </AppText>
      </Row>
      <RowGroup>
        <ListRow
          leading={<Illustration name="video" />}
          title="Unlimited full interviews"
          caption="Video and audio, both tests"
        />
        <ListRow
          leading={<Illustration name="hint" />}
          title="Coaching on every answer"
          caption="Tips and easier answers"
        />
        <ListRow
          leading={<Illustration name="trophy" />}
          title="Pay once, keep it forever"
          caption="Not a subscription"
        />
      </RowGroup>
      <AppText variant="caption" isCentered>
        Study and quick practice are always free.
      </AppText>
    </Screen>
  );
}
