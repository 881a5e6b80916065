export const ICY_INTERVAL_BYTES = 16_000
const ICY_BLOCK_UNIT_BYTES = 16

function encodeMetadataBlock(title) {
  const text = Buffer.from(`StreamTitle='${title}';`)
  const unitCount = Math.ceil(text.length / ICY_BLOCK_UNIT_BYTES)
  return Buffer.concat([Buffer.of(unitCount), text], 1 + unitCount * ICY_BLOCK_UNIT_BYTES)
}

/** Returns a function that inserts a title block after every ICY_INTERVAL_BYTES of audio. */
export function createIcyInterleaver(getTitle) {
  let bytesUntilMetadata = ICY_INTERVAL_BYTES

  return function interleaveMetadata(audio) {
    const chunks = []
    let remainingAudio = audio
    while (remainingAudio.length >= bytesUntilMetadata) {
      chunks.push(remainingAudio.subarray(0, bytesUntilMetadata), encodeMetadataBlock(getTitle()))
      remainingAudio = remainingAudio.subarray(bytesUntilMetadata)
      bytesUntilMetadata = ICY_INTERVAL_BYTES
    }
    bytesUntilMetadata -= remainingAudio.length
    return Buffer.concat([...chunks, remainingAudio])
  }
}
