import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { useWriteStatusStore } from '@/hooks/app-context';
import { tones } from '@/theme/colors';

/** Sits above the navigator, so that it shows on every screen until the automatic retry succeeds. */
export function WriteFailureBanner(): ReactNode {
  const hasFailed = useWriteStatusStore((state) => state.hasFailed);

  return (
    hasFailed && (
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
        <Notice
          kind="error"
          message="Not saved yet. Your phone may be full. Free some space and keep the app open. We keep trying."
        />
      </SafeAreaView>
    )
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: tones.error.tint },
});
