import { build, type BuildOptions } from 'esbuild';

/** Bundles one entry into a classic script for a browser or a web view. */
export const bundle = (entry: string, outfile: string, options: BuildOptions = {}) =>
  build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'safari16.4',
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    define: { 'import.meta.url': 'self.location.href' },
    // Libraries that also run on Node name these in branches that a browser never takes.
    external: ['node:*', 'fs', 'path', 'crypto'],
    logLevel: 'warning',
    ...options,
  });
