import { findAndroidViolations } from './android-checks';

const ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function createPermissionElement(name: string, attributes = {}) {
  return { $: { 'android:name': `android.permission.${name}`, ...attributes } };
}

function createValidProject() {
  return {
    permissionElements: ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE', 'RECORD_AUDIO'].map(
      (name) => createPermissionElement(name),
    ),
    applicationAttributes: {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    } as Record<string, string | undefined>,
    excludedDomains: { 'cloud-backup': ALL_DOMAINS, 'device-transfer': ALL_DOMAINS },
    gradleProperties: 'AsyncStorage_db_size_in_MB=64\n',
  };
}

it('accepts a project with the expected permissions and no backup', () => {
  expect(findAndroidViolations(createValidProject())).toEqual([]);
});

it('reports an unexpected permission', () => {
  const project = createValidProject();
  project.permissionElements.push(createPermissionElement('CAMERA'));

  expect(findAndroidViolations(project)).toEqual(['requests android.permission.CAMERA']);
});

it("accepts a library's permission that the app removes", () => {
  const project = createValidProject();
  project.permissionElements.push(
    createPermissionElement('CAMERA', { 'tools:node': 'remove' }),
    createPermissionElement('CAMERA'),
  );

  expect(findAndroidViolations(project)).toEqual([]);
});

it('reports a removed microphone permission', () => {
  const project = createValidProject();
  project.permissionElements.push(
    createPermissionElement('RECORD_AUDIO', { 'tools:node': 'remove' }),
  );

  expect(findAndroidViolations(project)).toEqual([
    'does not request android.permission.RECORD_AUDIO',
  ]);
});

it.each([
  ['android:allowBackup', 'true', 'expected false, received true'],
  ['android:usesCleartextTraffic', undefined, 'expected false, received undefined'],
])('reports %s with the value %s', (attribute, value, expected) => {
  const project = createValidProject();
  project.applicationAttributes[attribute] = value;

  expect(findAndroidViolations(project)).toEqual([`${attribute}: ${expected}`]);
});

it('reports a database that device transfer would copy', () => {
  const project = createValidProject();
  project.excludedDomains['device-transfer'] = ['root', 'file', 'sharedpref', 'external'];

  expect(findAndroidViolations(project)).toEqual([
    'device-transfer does not exclude the domain database',
  ]);
});

it('reports the default AsyncStorage limit', () => {
  expect(findAndroidViolations({ ...createValidProject(), gradleProperties: '' })).toEqual([
    'gradle.properties does not set AsyncStorage_db_size_in_MB',
  ]);
});
