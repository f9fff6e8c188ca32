import plist from '@expo/plist';
import type { InfoPlist } from 'expo/config-plugins';
import path from 'node:path';

import { listAppleModuleClasses } from './autolinking';
import { readTextFile } from '../lib/read-text-file';

const INFO_PLIST_PATH = 'ios/CivicsAloud/Info.plist';
const STORE_KIT_MODULE_CLASS = 'StoreKitBillingModule';
const REQUIRED_USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'];
/** The libraries' default texts name neither the app nor where the speech is processed. */
const USAGE_TEXT_PATTERN = /Civics Aloud.+this device/;
/** expo-dev-launcher's build phase deletes the usage text with this name from a release build. */
const DEV_LAUNCHER_NAME = 'Expo Dev Launcher';

export interface IosProject {
  infoPlist: InfoPlist;
  moduleClasses: string[];
}

export function readIosProject(projectDirectory: string): IosProject {
  const plistText = readTextFile(path.join(projectDirectory, INFO_PLIST_PATH));
  return {
    infoPlist: plist.parse(plistText) as InfoPlist,
    moduleClasses: listAppleModuleClasses(),
  };
}

function getText(infoPlist: InfoPlist, key: string): string {
  const value = infoPlist[key];
  return typeof value === 'string' ? value : '';
}

function findUnclearUsageTexts(infoPlist: InfoPlist): string[] {
  return REQUIRED_USAGE_KEYS.filter((key) => !USAGE_TEXT_PATTERN.test(getText(infoPlist, key))).map(
    (key) => `${key} ("${getText(infoPlist, key)}") does not match ${USAGE_TEXT_PATTERN}`,
  );
}

function findUnexpectedPermissions(infoPlist: InfoPlist): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.includes('UsageDescription') || key === 'UIBackgroundModes')
    .filter((key) => !REQUIRED_USAGE_KEYS.includes(key))
    .filter((key) => !getText(infoPlist, key).includes(DEV_LAUNCHER_NAME))
    .map((key) => `declares ${key}`);
}

function findCleartextExceptions(infoPlist: InfoPlist): string[] {
  return Object.entries(infoPlist.NSAppTransportSecurity ?? {})
    .filter(([, value]) => value !== false)
    .map(([key]) => `NSAppTransportSecurity sets ${key}`);
}

export function findIosViolations({ infoPlist, moduleClasses }: IosProject): string[] {
  const violations = [
    ...findUnclearUsageTexts(infoPlist),
    ...findUnexpectedPermissions(infoPlist),
    ...findCleartextExceptions(infoPlist),
  ];
  if (!moduleClasses.includes(STORE_KIT_MODULE_CLASS)) {
    violations.push(`autolinking does not find ${STORE_KIT_MODULE_CLASS}`);
  }
  return violations;
}
