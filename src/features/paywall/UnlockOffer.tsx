import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { OfficerPoster } from '@/components/OfficerPoster';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { radius } from '@/theme/layout';

import { PurchaseActions } from './PurchaseActions';

const POSTER_HEIGHT_RATIO = 0.25;

export function UnlockOffer(): ReactNode {
  const navigation = useAppNavigation();
  const posterHeight = useWindowDimensions().height * POSTER_HEIGHT_RATIO;

  return (
    <Screen
      header={<ScreenHeader onClose={() => navigation.goBack()} />}
      footer={<PurchaseActions />}
    >
      <View style={[styles.poster, { height: posterHeight }]}>
        <OfficerPoster />
      </View>
      <AppText role="heading" variant="title" isCentered>
        Lifetime unlock
      </AppText>
      <RowGroup>
        <ListRow
          leading={<Illustration name="video" />}
          title="Unlimited full interviews"
          caption="Video and audio, both tests"
        />
        <ListRow
          leading={<Illustration name="hint" />}
          title="Coaching on every answer"
          caption="A note and an easier way to say it"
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

const styles = StyleSheet.create({
  poster: { borderRadius: radius.banner, overflow: 'hidden' },
});
