import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'

// These packages are tree-sitter-kotlin and tree-sitter-swift, prebuilt.
registerDynamicLanguage({ kotlin, swift })

/** Returns the 1-based line number of each syntax error. It does not check types or names. */
export function findSyntaxErrors(language, source) {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1)
}

function findErrorNodes(node) {
  // The parser recovers from a missing token by inserting it with no text.
  const isMissingToken = node.isLeaf() && node.text() === '' && node.parent() !== null
  if (node.kind() === 'ERROR' || isMissingToken) return [node]

  return node.children().flatMap(findErrorNodes)
}
