import type { BuildOptions } from 'esbuild';
import { dependencies as contractDependencies } from '../contract/package.json';
import { dependencies as serverDependencies } from './package.json';

// The contract is bundled, so the build installs its dependencies too.
export const dependencies = { ...contractDependencies, ...serverDependencies };

export const bundleOptions = {
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
} satisfies BuildOptions;
