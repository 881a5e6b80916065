// Synthesis is about ten times slower inside Jest's sandbox, so it runs here, before the specs.
export { fillAudioCache as default } from '../../dev/mocks/audio/index.mjs'
