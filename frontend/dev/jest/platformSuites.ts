import { describe } from '@jest/globals';
import { Platform } from 'react-native';

/** Every test file runs as iOS and as Android. This declares a suite in only one of the two runs. */
export function describeOnPlatform(
  platform: 'ios' | 'android',
  title: string,
  declareTests: () => void,
): void {
  if (Platform.OS === platform) describe(`${title} on ${platform}`, declareTests);
}
