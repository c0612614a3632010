import { defineConfig } from 'vitest/config';

// Tests of native implementations and of the phone entry point need React Native's preset, and run under Jest.
export default defineConfig({
  test: { include: ['{src,scripts}/**/*.test.{ts,mts}'], exclude: ['src/platform/native/**'] },
});
