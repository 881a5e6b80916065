import { sleepTimerChanged } from '../playerActions'

export const SLEEP_TIMER_DURATIONS_MIN = [15, 30, 45, 60]

/** @param {{ durationMin: number } | { endOfEpisode: true } | null} choice */
export function setSleepTimer(choice) {
  if (!choice) return sleepTimerChanged(null)
  if (choice.endOfEpisode) return sleepTimerChanged({ endOfEpisode: true })

  const { durationMin } = choice
  if (!(durationMin > 0)) throw new RangeError(`durationMin=${durationMin} must be positive`)
  const endsAt = new Date(Date.now() + durationMin * 60_000).toISOString()
  return sleepTimerChanged({ endsAt, durationMin })
}
