import { difference, uniq } from 'es-toolkit';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { listAndroidLibraryDirectories } from './autolinking';
import { readTextFile } from '../lib/read-text-file';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const RULES_PATH = 'src/main/res/xml/data_extraction_rules.xml';
const DATABASE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  'android:usesCleartextTraffic': 'false',
};

const exclusionSchema = z.object({ $: z.object({ domain: z.string(), path: z.literal('.') }) });
const excludedDomainsSchema = z
  .tuple([z.strictObject({ exclude: z.array(exclusionSchema) })])
  .transform(([section]) => section.exclude.map((exclusion) => exclusion.$.domain));
const rulesSchema = z.object({
  'cloud-backup': excludedDomainsSchema,
  'device-transfer': excludedDomainsSchema,
});

type PermissionElement = AndroidConfig.Manifest.ManifestUsesPermission;

export interface AndroidProject {
  /** The `uses-permission` elements of the app's manifest and of each linked library's. */
  permissionElements: PermissionElement[];
  applicationAttributes: Record<string, string | undefined>;
  excludedDomains: z.infer<typeof rulesSchema>;
  gradleProperties: string;
}

export async function readAndroidProject(projectDirectory: string): Promise<AndroidProject> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const appDirectory = path.join(projectDirectory, 'android/app');
  const appManifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));
  const libraryManifests = await Promise.all(
    listAndroidLibraryDirectories()
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
  const rules = await XML.parseXMLAsync(readTextFile(path.join(appDirectory, RULES_PATH)));
  return {
    permissionElements: [appManifest, ...libraryManifests].flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ]),
    applicationAttributes: getMainApplicationOrThrow(appManifest).$,
    excludedDomains: rulesSchema.parse(rules['data-extraction-rules']),
    gradleProperties: readTextFile(path.join(projectDirectory, 'android/gradle.properties')),
  };
}

/** Like Gradle's manifest merger, drops each permission that is marked `tools:node="remove"`. */
function mergePermissions(elements: PermissionElement[]): string[] {
  const getName = (element: PermissionElement): string => element.$['android:name'];
  const removals = elements.filter((element) => element.$['tools:node'] === 'remove');
  return difference(uniq(elements.map(getName)), removals.map(getName));
}

export function findAndroidViolations(project: AndroidProject): string[] {
  const permissions = mergePermissions(project.permissionElements);
  const violations = [
    ...difference(permissions, EXPECTED_PERMISSIONS).map((name) => `requests ${name}`),
    ...difference(EXPECTED_PERMISSIONS, permissions).map((name) => `does not request ${name}`),
  ];
  for (const [attribute, expected] of Object.entries(EXPECTED_APPLICATION_ATTRIBUTES)) {
    const actual = project.applicationAttributes[attribute];
    if (actual !== expected) {
      violations.push(`${attribute}: expected ${expected}, received ${actual}`);
    }
  }
  for (const [section, domains] of Object.entries(project.excludedDomains)) {
    for (const domain of difference(EXCLUDED_DOMAINS, domains)) {
      violations.push(`${section} does not exclude the domain ${domain}`);
    }
  }
  if (!project.gradleProperties.includes(`${DATABASE_SIZE_PROPERTY}=`)) {
    violations.push(`gradle.properties does not set ${DATABASE_SIZE_PROPERTY}`);
  }
  return violations;
}
