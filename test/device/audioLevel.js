import { createEmitter } from '../../src/tools/createEmitter'

export function createFakeAudioLevel() {
  const level = createEmitter()

  return { subscribe: level.subscribe, simulateLevel: level.emit }
}
