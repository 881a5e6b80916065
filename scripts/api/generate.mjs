// Generates the Go and JavaScript code of server/api/openapi.yaml.
// With --check, writes nothing and fails if a generated file is out of date.
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import * as prettier from 'prettier'

import { generateAppCode } from './generateAppCode.mjs'
import { generateGoCode } from './generateGoCode.mjs'

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..')
const DOCUMENT_PATH = path.join(ROOT_DIRECTORY, 'server/api/openapi.yaml')
const GO_OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'server/internal/httpapi/apigen/apigen.go')
const APP_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/store/apis/generated')
const APP_FILE_HEADER =
  '// Generated from server/api/openapi.yaml by `npm run api:generate`. Do not edit.\n'

async function generateFiles() {
  const contentByPath = new Map([[GO_OUTPUT_PATH, generateGoCode(DOCUMENT_PATH)]])
  for (const [fileName, source] of Object.entries(await generateAppCode(DOCUMENT_PATH))) {
    const filepath = path.join(APP_OUTPUT_DIRECTORY, fileName)
    const options = { ...(await prettier.resolveConfig(filepath)), filepath }
    contentByPath.set(filepath, await prettier.format(APP_FILE_HEADER + source, options))
  }
  return contentByPath
}

const { values: flags } = parseArgs({ options: { check: { type: 'boolean' } } })

for (const [filePath, content] of await generateFiles()) {
  if (existsSync(filePath) && (await readFile(filePath, 'utf8')) === content) continue

  const relativePath = path.relative(ROOT_DIRECTORY, filePath)
  if (flags.check) {
    console.error(`${relativePath} is out of date. Run npm run api:generate.`)
    process.exitCode = 1
  } else {
    await mkdir(path.dirname(filePath), { recursive: true })
    await writeFile(filePath, content)
    console.log(`Wrote ${relativePath}`)
  }
}
