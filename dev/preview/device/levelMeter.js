import { createEmitter } from '../../../src/tools/createEmitter'

const SAMPLE_INTERVAL_MS = 33
// The phone's level for a stream that gives no samples.
const STEADY_LEVEL = 0.25
const SILENCE = { left: 0, right: 0 }

/** Measures the RMS level of an audio element through Web Audio. */
export function createLevelMeter(getAudibleElement) {
  const levels = createEmitter()
  const measuredElements = new WeakSet()
  let graph = null
  let subscriberCount = 0
  let timer

  function readLevel() {
    const element = getAudibleElement()
    if (!element) return SILENCE
    if (!measuredElements.has(element)) {
      return { left: STEADY_LEVEL * element.volume, right: STEADY_LEVEL * element.volume }
    }

    const [left, right] = graph.analysers.map(measureRms)
    return { left, right }
  }

  return {
    /** Routes `element` through the meter. Returns the function that disconnects it. */
    connect(element) {
      graph ??= createGraph()
      graph.context.resume()
      const node = graph.context.createMediaElementSource(element)
      node.connect(graph.input)
      measuredElements.add(element)
      return () => node.disconnect()
    },
    subscribe(listener) {
      const unsubscribe = levels.subscribe(listener)
      subscriberCount += 1
      timer ??= setInterval(() => levels.emit(readLevel()), SAMPLE_INTERVAL_MS)

      return () => {
        unsubscribe()
        subscriberCount -= 1
        if (subscriberCount > 0) return
        clearInterval(timer)
        timer = undefined
      }
    }
  }
}

function createGraph() {
  const context = new AudioContext()
  // Two explicit channels copy a mono source to both meters.
  const input = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' })
  const splitter = new ChannelSplitterNode(context, { numberOfOutputs: 2 })
  const analysers = [0, 1].map((channel) => splitter.connect(new AnalyserNode(context), channel))

  input.connect(splitter)
  input.connect(context.destination)
  return { context, input, analysers }
}

function measureRms(analyser) {
  const samples = new Float32Array(analyser.fftSize)
  analyser.getFloatTimeDomainData(samples)
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)
}
