import type { ReactNode } from 'react';

import { openWebPage } from '@/lib/open-link';

import { TextButton } from './TextButton';

export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <TextButton role="link" icon="open-outline" label={label} onPress={() => openWebPage(url)} />
  );
}
