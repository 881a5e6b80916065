import { execFileSync } from 'node:child_process'
import path from 'node:path'

/** Returns the source text of the Go models and strict server for the OpenAPI document. */
export function generateGoCode(documentPath) {
  const apiDirectory = path.dirname(documentPath)
  return execFileSync(
    'go',
    ['tool', 'oapi-codegen', '-config', 'oapi-codegen.yaml', documentPath],
    {
      cwd: apiDirectory,
      encoding: 'utf8'
    }
  )
}
