import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {findProjectFiles, readProjectFile} from './support/projectFiles';

registerDynamicLanguage({swift});

/** The parser marks unexpected text as ERROR, and a missing token as an empty leaf. */
function findErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(findErrorLines);
}

test.each(findProjectFiles('ios/Chalkpoint/*.swift', 'modules/**/*.swift'))(
  '%s parses',
  filePath => {
    const root = parse('swift', readProjectFile(filePath)).root();
    expect(findErrorLines(root)).toEqual([]);
  },
);

test('the check finds a missing brace', () => {
  const root = parse('swift', 'func run() {\n  if true {\n}\n').root();
  expect(findErrorLines(root)).not.toEqual([]);
});
