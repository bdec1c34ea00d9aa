export const PLATFORMS = ['android', 'ios'] as const;

/**
 * Makes modules that are required afterwards load as they do on `platform`. Only the native
 * modules are replaced, so each library's own JavaScript runs.
 */
export function loadPlatform(
  platform: (typeof PLATFORMS)[number],
  nativeModules: Record<string, object>,
) {
  jest.resetModules();
  const reactNative: typeof import('react-native') = require('react-native');
  Object.assign(reactNative.Platform, {
    OS: platform,
    select: (values: Record<string, unknown>) =>
      values[platform] ?? values.native ?? values.default,
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}
