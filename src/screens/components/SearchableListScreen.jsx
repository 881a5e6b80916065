import { View } from 'react-native'

import { KcSearchField } from '../../ui'

import { usePane } from './AppContext'
import { ListScreen } from './ListScreen'

const MIN_HEADER_SEARCH_WIDTH = 540

/**
 * A ListScreen with a search field, which moves into the header of a short pane. `results` cover
 * `children`, which stay mounted and keep their scroll positions.
 */
export function SearchableListScreen({
  title,
  actions,
  banner,
  fieldProps,
  headerFieldWidth,
  results,
  children
}) {
  const { width, isShort } = usePane()
  const isFieldInHeader = isShort && width >= MIN_HEADER_SEARCH_WIDTH

  const field = <KcSearchField {...fieldProps} />

  return (
    <ListScreen
      title={title}
      actions={
        <>
          {isFieldInHeader ? <View style={{ width: headerFieldWidth }}>{field}</View> : null}
          {actions}
        </>
      }
    >
      {banner}
      {isFieldInHeader ? null : <View className="px-4 pt-3">{field}</View>}
      <View className="flex-1">
        {/* Otherwise a change of aria-hidden unflattens the view and reattaches the native pager. */}
        <View collapsable={false} aria-hidden={Boolean(results)} className="flex-1">
          {children}
        </View>
        {results ? (
          <View testID="search-results" className="absolute inset-0 z-10 bg-panel">
            {results}
          </View>
        ) : null}
      </View>
    </ListScreen>
  )
}
