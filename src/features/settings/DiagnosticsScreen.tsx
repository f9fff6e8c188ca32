import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Platform, Share } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroupList } from '@/components/RowGroupList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TileRow } from '@/components/TileRow';
import type { DiagnosticEvent } from '@/domain/diagnostics/diagnostic-event';
import { useAppContext, useDiagnosticsStore, useSettingsStore } from '@/hooks/app-context';
import type { RootStackScreenProps } from '@/lib/routes';

const KIND_DESCRIPTIONS = {
  videoStall: { title: 'Video stopped', illustration: 'video' },
  audioFail: { title: 'Audio did not play', illustration: 'audio' },
  recognizerError: { title: 'Listening failed', illustration: 'microphone' },
  lookupFail: { title: 'Lookup failed', illustration: 'location' },
} as const;

function renderEvent({ kind, at, detail }: DiagnosticEvent): ReactNode {
  const { title, illustration } = KIND_DESCRIPTIONS[kind];
  return (
    <ListRow
      leading={<Illustration name={illustration} />}
      title={title}
      caption={`${format(at, 'MMM d, h:mm a')}\n${detail}`}
    />
  );
}

function formatReport(events: DiagnosticEvent[], appVersion: string): string {
  const lines = events.map(
    ({ at, kind, detail }) => `${new Date(at).toISOString()} ${kind} ${detail}`,
  );
  return [`Civics Aloud ${appVersion} on ${Platform.OS} ${Platform.Version}`, ...lines].join('\n');
}

export function DiagnosticsScreen({ navigation }: RootStackScreenProps<'Diagnostics'>): ReactNode {
  const { appVersion } = useAppContext().services;
  const events = useDiagnosticsStore((state) => state.events);
  const clearEvents = useDiagnosticsStore((state) => state.clearEvents);
  const isEnabled = useSettingsStore((state) => state.settings.diagnosticsEnabled);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const header = <ScreenHeader title="Diagnostics" onBack={() => navigation.goBack()} />;

  function shareReport(): void {
    setHasShareFailed(false);
    Share.share({ message: formatReport(events, appVersion) }).catch(() => setHasShareFailed(true));
  }

  if (events.length === 0) {
    const message = isEnabled
      ? 'If video, sound, listening or the lookup fails, it shows up here.'
      : 'Diagnostics are off. You can turn them on in Settings.';
    return (
      <Screen header={header}>
        <EmptyState pose="idle" title="No problems recorded" message={message} />
      </Screen>
    );
  }

  const footer = (
    <>
      {hasShareFailed && (
        <Notice kind="error" message="We could not open sharing. Please try again." />
      )}
      <AppText variant="caption" isCentered>
        This list never has your answers or your address.
      </AppText>
      <TileRow>
        <Button label="Clear" variant="secondary" onPress={clearEvents} />
        <Button label="Share" icon="share-outline" onPress={shareReport} />
      </TileRow>
    </>
  );

  return (
    <Screen header={header} footer={footer} scrolls={false}>
      <RowGroupList items={events} getKey={(event) => event.id} renderRow={renderEvent} />
    </Screen>
  );
}
