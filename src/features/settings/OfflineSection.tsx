import { useFocusEffect } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { TextButton } from '@/components/TextButton';
import { useContentStore, useDownloadStore } from '@/hooks/app-context';
import { useTestVersion } from '@/hooks/use-test-version';
import { tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { RowIcon } from './RowIcon';
import { Section } from './Section';

const BYTES_IN_MEGABYTE = 1_000_000;

const FAILURE_MESSAGES = {
  failed: 'The download stopped. Check your internet. We keep what is already saved.',
  noSpace: 'This phone is full. Free some space, then try again.',
};

export function OfflineSection(): ReactNode {
  const testVersion = useTestVersion();
  const questions = useContentStore((state) => state.banks[testVersion]);
  const { status, progress, checkDownload, startDownload, cancelDownload } = useDownloadStore(
    (state) => state,
  );
  const size = `${Math.ceil(sumBy(questions, (question) => question.mediaByteCount ?? 0) / BYTES_IN_MEGABYTE)} MB`;
  const icon = <RowIcon name="cloud-download" />;

  useFocusEffect(
    useCallback(() => {
      // The check touches hundreds of files, so it runs after the tab is drawn.
      const timer = setTimeout(() => checkDownload(questions));
      return () => clearTimeout(timer);
    }, [checkDownload, questions]),
  );

  function renderRow(): ReactNode {
    switch (status) {
      case 'downloading':
        return (
          <>
            <ListRow
              leading={icon}
              title="Downloading"
              caption={`${Math.floor(progress * 100)}% of ${size}`}
              badge={<TextButton label="Cancel" onPress={cancelDownload} />}
            />
            <View style={styles.progress}>
              <ProgressBar label="Download progress" progress={progress} />
            </View>
          </>
        );
      case 'complete':
        return (
          <ListRow
            leading={<RowIcon name="cloud-done" color={tones.success.text} />}
            title="Ready for offline use"
            caption={`All audio and video · ${size}`}
          />
        );
      default:
        return (
          <ListRow
            leading={icon}
            title="Download for offline use"
            caption={`All audio and video · ${size}`}
            onPress={() => void startDownload(questions)}
          />
        );
    }
  }

  return (
    <Section title="Offline">
      <Card padding="rows">{renderRow()}</Card>
      {(status === 'failed' || status === 'noSpace') && (
        <Notice kind="warning" message={FAILURE_MESSAGES[status]}>
          <TextButton label="Retry" icon="refresh" onPress={() => void startDownload(questions)} />
        </Notice>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', paddingBottom: spacing.lg },
});
