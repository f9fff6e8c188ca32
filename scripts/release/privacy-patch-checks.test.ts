import { findPrivacyPatchViolations, readRecognizerSources } from './privacy-patch-checks';

it('finds the privacy patch applied to the installed expo-speech-recognition', () => {
  expect(findPrivacyPatchViolations(readRecognizerSources())).toEqual([]);
});

it("reports a support check that uses the phone's locale", () => {
  const iosModule = `let recognizer = SFSpeechRecognizer()
    return recognizer?.supportsOnDeviceRecognition ?? false`;

  expect(findPrivacyPatchViolations({ ...readRecognizerSources(), iosModule })).toEqual([
    'iOS supportsOnDeviceRecognition does not check the locale en-US',
  ]);
});

it('reports a recognizer that starts without on-device support', () => {
  const iosRecognizer = 'if recognizer.supportsOnDeviceRecognition {';

  expect(findPrivacyPatchViolations({ ...readRecognizerSources(), iosRecognizer })).toEqual([
    'iOS startRecognizer does not fail without on-device support',
  ]);
});

it.each([
  'log("onResults(), results: $resultsList")',
  'log("onPartialResults(), results: $nonEmptyStrings")',
  'log("biasing strings: ${strings.joinToString(", ")}")',
])('reports the Android statement %s', (androidService) => {
  expect(findPrivacyPatchViolations({ ...readRecognizerSources(), androidService })).toEqual([
    `Android logs private text: ${androidService}`,
  ]);
});
