import { View } from 'react-native'

/** A decorative bar filled to `ratio` (0 to 1). The text beside it states the value. */
export function KcProgressBar({ ratio, className = '' }) {
  return (
    <View aria-hidden className={`h-1 overflow-hidden rounded-full bg-[#3A3026] ${className}`}>
      <View
        className="h-1 rounded-full bg-amber"
        style={{ width: `${Math.min(1, Math.max(0, ratio)) * 100}%` }}
      />
    </View>
  )
}
