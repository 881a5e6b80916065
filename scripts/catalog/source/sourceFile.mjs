import { readFile } from 'node:fs/promises'
import { gunzipSync } from 'node:zlib'

/** Reads a saved reply of Radio Browser's `/json/stations` from a `.json` or `.json.gz` file. */
export async function readSourceFile(sourcePath) {
  try {
    const fileBytes = await readFile(sourcePath)
    const jsonBytes = /\.gz$/i.test(sourcePath) ? gunzipSync(fileBytes) : fileBytes
    const rows = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(jsonBytes))

    if (!Array.isArray(rows)) throw new Error('the top-level value is not an array')
    return rows
  } catch (error) {
    throw new Error(
      `cannot read CATALOG_SOURCE_PATH=${sourcePath} as a UTF-8 JSON array: ${error.message}`,
      { cause: error }
    )
  }
}
