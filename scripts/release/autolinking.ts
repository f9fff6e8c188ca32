import { z } from 'zod';

import { runCommand } from './run-command';

const androidProjectSchema = z.object({ sourceDir: z.string() });

const appleModulesSchema = z.object({
  modules: z.array(z.object({ modules: z.array(z.object({ class: z.string() })) })),
});
const androidModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(androidProjectSchema) })),
});
const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: androidProjectSchema }) }),
  ),
});

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runCommand(['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

/** Lists the Swift classes of the Expo modules that an iOS build links. */
export function listAppleModuleClasses(): string[] {
  const { modules: packages } = appleModulesSchema.parse(runAutolinking('resolve', 'apple'));
  return packages.flatMap(({ modules }) => modules).map((nativeModule) => nativeModule.class);
}

/** Lists the Gradle projects of the Expo modules and React Native libraries that Android links. */
export function listAndroidLibraryDirectories(): string[] {
  const { modules } = androidModulesSchema.parse(runAutolinking('resolve', 'android'));
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', 'android'),
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
