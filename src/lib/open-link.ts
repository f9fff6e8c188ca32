import { noop } from 'es-toolkit';
import { openSettings, openURL } from 'expo-linking';

// Both calls reject where no app can handle them. The text on screen names the destination, so the
// user can still go there.

export function openWebPage(url: string): void {
  openURL(url).catch(noop);
}

export function openSystemSettings(): void {
  openSettings().catch(noop);
}
