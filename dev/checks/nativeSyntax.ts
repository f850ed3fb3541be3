import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

const GRAMMAR_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

export async function checkNativeSyntax(): Promise<void> {
  await Parser.init();
  const filePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' }).map((name) =>
    path.join('modules', name),
  );
  for (const [extension, grammar] of Object.entries(GRAMMAR_BY_EXTENSION)) {
    const parser = new Parser().setLanguage(
      await Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    );
    for (const filePath of filePaths.filter((name) => name.endsWith(extension))) {
      const root = parser.parse(readFileSync(filePath, 'utf8'))?.rootNode;
      const errorLines = root?.descendantsOfType('ERROR').map((node) => (node?.startPosition.row ?? 0) + 1);
      assert.equal(root?.hasError, false, `${filePath} has a syntax error near line ${errorLines}`);
    }
  }
}
