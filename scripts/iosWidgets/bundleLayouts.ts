import path from 'node:path';
import { buildSync } from 'esbuild';

/** The widget runtime defines every export of these modules on `globalThis`. */
const RUNTIME_MODULES = ['@expo/ui/swift-ui', '@expo/ui/swift-ui/modifiers', 'react/jsx-runtime'];

/** expo-widgets evaluates a layout as one expression whose value is the layout function. */
function convertToExpression(commonJsSource: string): string {
  return `((module, require) => {${commonJsSource}return module.exports.default;})({}, () => globalThis)`;
}

/** Returns the layout source of each module in `entryDirectory`, by file name without extension. */
export function bundleLayouts(entryDirectory: string): Record<string, string> {
  const { outputFiles } = buildSync({
    entryPoints: [`${entryDirectory}/*.ts`, `${entryDirectory}/*.tsx`],
    outdir: entryDirectory,
    write: false,
    bundle: true,
    minify: true,
    format: 'cjs',
    target: 'ios17',
    jsx: 'automatic',
    external: RUNTIME_MODULES,
  });
  return Object.fromEntries(
    outputFiles.map((file) => [path.parse(file.path).name, convertToExpression(file.text)]),
  );
}
