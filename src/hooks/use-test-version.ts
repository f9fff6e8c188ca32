import type { TestVersion } from '@/domain/questions/test-version';

import { useSettingsStore } from './app-context';

export function useTestVersion(): TestVersion {
  return useSettingsStore((state) => state.settings.testVersion);
}
