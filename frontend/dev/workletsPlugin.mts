import { hash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_USAGE = /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/;

/** Runs the Babel plugin that Metro runs for Reanimated. Without it, animations do nothing and raise no error. */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    async buildStart() {
      await mkdir(cacheDirectory, { recursive: true });
    },
    transform: {
      filter: { id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// }, code: WORKLET_USAGE },
      async handler(code, filename) {
        const cachePath = path.join(cacheDirectory, hash('sha1', filename + code));
        const cachedCode = await readFile(cachePath, 'utf8').catch(() => null);
        if (cachedCode !== null) return { code: cachedCode, map: null };

        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }]],
        });
        const transformedCode = result?.code ?? code;
        await writeFile(`${cachePath}.${process.pid}`, transformedCode);
        await rename(`${cachePath}.${process.pid}`, cachePath);
        return { code: transformedCode, map: null };
      },
    },
  };
}
