import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

const TITLE_WIDTHS = ['62%', '44%', '70%', '52%', '38%']

/** Placeholder rows while a list loads. `leadingShape` is 'circle', 'square' or 'none'. */
export function KcSkeletonRows({ rowCount = 10, leadingShape = 'circle' }) {
  const { t } = useTranslation()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('general.loading')}
      className="shrink overflow-hidden"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="h-[68px] flex-row items-center gap-3.5 border-b border-divider px-4"
          style={{ opacity: 1 - index / rowCount }}
        >
          {leadingShape === 'none' ? null : (
            <View
              className={`h-12 w-12 bg-raised ${leadingShape === 'circle' ? 'rounded-full' : 'rounded-md'}`}
            />
          )}
          <View className="flex-1 gap-2">
            <View
              className="h-3.5 rounded bg-raised"
              style={{ width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }}
            />
            <View className="h-2.5 w-1/3 rounded bg-divider" />
          </View>
        </View>
      ))}
    </View>
  )
}
