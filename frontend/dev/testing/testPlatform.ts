import type { CrashReport } from '../../src/platform/crashReporter';
import { installPlatform, type PlatformServices } from '../../src/platform/platformServices';
import { webCipher } from '../fakes/webCipher';

export interface TestPlatform {
  storedItems: Map<string, string>;
  secrets: Map<string, string>;
  crashReports: CrashReport[];
}

/** Installs the platform services that run under Node, with storage in memory, for tests of the app's services. */
export function installTestPlatform(overrides: Partial<PlatformServices> = {}): TestPlatform {
  const storedItems = new Map<string, string>();
  const secrets = new Map<string, string>();
  const crashReports: CrashReport[] = [];
  const services: Partial<PlatformServices> = {
    cipher: webCipher,
    clock: { getCurrentTime: () => new Date() },
    crashReporter: { sendReport: (report) => crashReports.push(report) },
    keyValueStore: {
      getItems: async (keys) => keys.map((key) => storedItems.get(key) ?? null),
      setItems: async (entries) => entries.forEach(([key, value]) => storedItems.set(key, value)),
      removeItems: async (keys) => keys.forEach((key) => storedItems.delete(key)),
      listKeys: async () => [...storedItems.keys()],
    },
    secretStore: {
      getSecret: async (name) => secrets.get(name) ?? null,
      setSecret: async (name, value) => void secrets.set(name, value),
      deleteSecret: async (name) => void secrets.delete(name),
    },
    ...overrides,
  };
  installPlatform(services as PlatformServices);
  return { storedItems, secrets, crashReports };
}
