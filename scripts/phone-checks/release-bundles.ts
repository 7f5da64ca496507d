import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { runTool } from './run-tool';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 4_500_000;
const PLATFORMS = ['ios', 'android'] as const;

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

// The Hermes compiler has no build for Linux on Arm; there the minified JavaScript is checked.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? ' --no-bytecode' : '';
runTool(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}${bytecodeOption}`,
);
const { fileMetadata } = readJson<{
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}>(join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);

  void test(`the ${platform} bundle has nothing from dev/ or test/`, () => {
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const topLevelNames = new Set(
      sources.filter((source) => source.startsWith('/')).map((source) => source.split('/')[1]),
    );

    assert.deepEqual([...topLevelNames].sort(), ['index.ts', 'modules', 'node_modules', 'src']);
  });

  void test(`the ${platform} bundle has compiled utility classes`, () => {
    const { sources, sourcesContent } = readJson<Record<'sources' | 'sourcesContent', string[]>>(
      `${bundlePath}.map`,
    );
    const styleSheet =
      sourcesContent[sources.findIndex((source) => source.includes(`.cache/${platform}`))];

    assert.ok(styleSheet?.includes('"bg-card"'));
  });

  void test(`the ${platform} bundle has at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
    const { size } = statSync(bundlePath);
    context.diagnostic(`${platform} bundle: ${size} bytes`);

    assert.ok(size <= MAX_BUNDLE_BYTES);
  });
}
