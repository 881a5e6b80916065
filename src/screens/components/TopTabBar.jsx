import { useTranslation } from 'react-i18next'

import { KcTabBar } from '../../ui'

/** The `tabBar` of a top tab navigator. A tab's title is the text at `<keyPrefix>.<route name>`. */
export function TopTabBar({ keyPrefix, state, navigation }) {
  const { t } = useTranslation()
  const tabs = state.routes.map(({ name }) => ({ id: name, title: t(`${keyPrefix}.${name}`) }))

  function handleSelect(name) {
    const { key } = state.routes.find((route) => route.name === name)
    navigation.emit({ type: 'tabPress', target: key })
    navigation.navigate(name)
  }

  return (
    <KcTabBar tabs={tabs} selectedId={state.routes[state.index].name} onSelect={handleSelect} />
  )
}
