import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createClient } from '@hey-api/openapi-ts'
import { generateEndpoints } from '@rtk-query/codegen-openapi'
import ts from 'typescript'

/**
 * Returns the app's generated source files for the OpenAPI document, keyed by file name.
 * Both generators write TypeScript, which is transpiled without a type check.
 */
export async function generateAppCode(documentPath) {
  const endpointsSource = await generateEndpoints({
    schemaFile: documentPath,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    encodePathParams: true,
    useUnknown: true
  })
  const schemasSource = await generateZodSource(documentPath)

  return {
    'endpoints.js': stripTypes(endpointsSource),
    'schemas.js': stripTypes(schemasSource),
    'responseSchemas.js': buildResponseSchemaMap(schemasSource),
    'types.d.ts': extractTypeAliases(endpointsSource)
  }
}

async function generateZodSource(documentPath) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kilocycle-api-'))
  try {
    await createClient({
      input: documentPath,
      output: outputDirectory,
      logs: { level: 'silent', file: false },
      plugins: [
        {
          name: 'zod',
          dates: { offset: true }
        }
      ]
    })
    return await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8')
  } finally {
    await rm(outputDirectory, { recursive: true })
  }
}

function stripTypes(source) {
  const compilerOptions = { target: ts.ScriptTarget.ESNext, module: ts.ModuleKind.ESNext }
  return ts.transpileModule(source, { compilerOptions }).outputText
}

function extractTypeAliases(source) {
  return ts
    .createSourceFile('endpoints.ts', source, ts.ScriptTarget.ESNext, true)
    .statements.filter(ts.isTypeAliasDeclaration)
    .map((statement) => statement.getText())
    .join('\n')
}

function buildResponseSchemaMap(schemasSource) {
  // A 204 response has the schema z.void(), which would refuse the null that RTK Query reports.
  const declarations = schemasSource.matchAll(/export const (z(\w)(\w+)Response) = (?!z\.void)/g)
  const entries = [...declarations].map(
    ([, schemaName, initial, rest]) => `${initial.toLowerCase()}${rest}: schemas.${schemaName}`
  )
  return `import * as schemas from './schemas'

/** The zod schema of each endpoint that has a response body, keyed by endpoint name. */
export const responseSchemas = {
${entries.join(',\n')}
}`
}
