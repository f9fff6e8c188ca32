import { useState, type ReactNode } from 'react';

import type { SpeechAvailability } from '@/hooks/use-speech-availability';
import { openSystemSettings } from '@/lib/open-link';

import { Notice } from './Notice';
import { TextButton } from './TextButton';

function MicrophoneDeniedNotice(): ReactNode {
  return (
    <Notice kind="warning" message="The microphone is off. Turn it on, or type your answers.">
      <TextButton
        role="link"
        icon="settings-outline"
        label="Open settings"
        onPress={openSystemSettings}
      />
    </Notice>
  );
}

/** Says why the app does not listen on this phone. It shows nothing when the app can listen. */
export function SpeechNotice({ availability, downloadLanguage }: SpeechAvailability): ReactNode {
  const [hasRequestedDownload, setHasRequestedDownload] = useState(false);

  function requestDownload(): void {
    setHasRequestedDownload(true);
    void downloadLanguage();
  }

  switch (availability) {
    case 'permissionDenied':
      return <MicrophoneDeniedNotice />;
    case 'languageMissing':
      return (
        <Notice
          kind="info"
          message={
            hasRequestedDownload
              ? 'The download can take a few minutes on Wi-Fi. Until it ends, you type your answers.'
              : 'To speak, download English for this phone. Until then, please type.'
          }
        >
          <TextButton icon="download-outline" label="Download English" onPress={requestDownload} />
        </Notice>
      );
    case 'unsupported':
      return (
        <Notice
          kind="info"
          message="This phone can’t listen offline. To keep your voice private, please type."
        />
      );
    default:
      return null;
  }
}
