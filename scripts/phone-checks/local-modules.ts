import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { runTool } from './run-tool';

const EXPECTED_CLASSES = {
  apple: ['MusicControlModule'],
  android: [
    'app.zonewheel.musiccontrol.MusicControlModule',
    'app.zonewheel.recordingservice.RecordingServiceModule',
  ],
};

const sourcePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' }).filter((path) =>
  /\.(kt|swift)$/.test(path),
);

/** The parser marks invalid text with an ERROR node, and a missing token with an empty leaf. */
function listSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    return [node.range().start.line + 1];
  return node.children().flatMap(listSyntaxErrorLines);
}

registerDynamicLanguage({ kotlin, swift });

for (const [platform, classNames] of Object.entries(EXPECTED_CLASSES)) {
  const linkedModules = runTool(`expo-modules-autolinking resolve --platform ${platform} --json`);

  for (const className of classNames) {
    void test(`${className} is autolinked on ${platform}`, () => {
      assert.ok(linkedModules.includes(`"${className}"`));
    });

    void test(`${className} has a source file`, () => {
      const expectedSuffix =
        join(...className.split('.')) + (platform === 'apple' ? '.swift' : '.kt');

      assert.ok(sourcePaths.some((path) => path.endsWith(expectedSuffix)));
    });
  }
}

for (const path of sourcePaths) {
  void test(`${path} parses`, () => {
    const tree = parse(
      path.endsWith('.kt') ? 'kotlin' : 'swift',
      readFileSync(join('modules', path), 'utf8'),
    );

    assert.deepEqual(listSyntaxErrorLines(tree.root()), []);
  });
}
