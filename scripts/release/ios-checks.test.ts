import { findIosViolations } from './ios-checks';

const VALID_PROJECT = {
  infoPlist: {
    NSMicrophoneUsageDescription: 'Civics Aloud hears you on this device.',
    NSSpeechRecognitionUsageDescription: 'Civics Aloud recognizes speech on this device.',
    NSLocalNetworkUsageDescription: 'Expo Dev Launcher uses the local network.',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  },
  moduleClasses: ['HapticsModule', 'StoreKitBillingModule'],
};

it('accepts a project that asks only for the microphone and speech recognition', () => {
  expect(findIosViolations(VALID_PROJECT)).toEqual([]);
});

it.each([
  [{ NSMicrophoneUsageDescription: 'Allow it.' }, 'NSMicrophoneUsageDescription ("Allow it.")'],
  [{ NSSpeechRecognitionUsageDescription: undefined }, 'NSSpeechRecognitionUsageDescription ("")'],
  [{ NSCameraUsageDescription: 'Allow it.' }, 'declares NSCameraUsageDescription'],
  [{ NSLocalNetworkUsageDescription: 'Allow it.' }, 'declares NSLocalNetworkUsageDescription'],
  [{ UIBackgroundModes: ['audio'] }, 'declares UIBackgroundModes'],
  [{ NSAppTransportSecurity: { NSAllowsLocalNetworking: true } }, 'sets NSAllowsLocalNetworking'],
  [{ NSAppTransportSecurity: { NSExceptionDomains: {} } }, 'sets NSExceptionDomains'],
])('reports the Info.plist entry %p', (overrides, expected) => {
  const infoPlist = { ...VALID_PROJECT.infoPlist, ...overrides };

  expect(findIosViolations({ ...VALID_PROJECT, infoPlist })).toEqual([
    expect.stringContaining(expected),
  ]);
});

it('reports a StoreKit module that is not linked', () => {
  expect(findIosViolations({ ...VALID_PROJECT, moduleClasses: ['HapticsModule'] })).toEqual([
    'autolinking does not find StoreKitBillingModule',
  ]);
});
