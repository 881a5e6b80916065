export function createFakeHaptics() {
  const haptics = {
    tickCount: 0,
    playTick() {
      haptics.tickCount += 1
    }
  }
  return haptics
}
