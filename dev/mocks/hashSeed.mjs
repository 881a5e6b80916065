import { createHash } from 'node:crypto'

/** Maps any string or number to an unsigned 32-bit integer. */
export function hashSeed(seed) {
  return createHash('sha256').update(String(seed)).digest().readUInt32BE()
}
