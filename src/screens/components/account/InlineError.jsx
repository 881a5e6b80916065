import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { colors } from '../../../styles'
import { KcErrorText, KcIcon } from '../../../ui'

/** The translation keys for an API error code, most specific first. */
export const getErrorKeys = (code) => [`account.errors.${code}`, 'account.errors.unknown']

export function InlineError({ code }) {
  const { t } = useTranslation()

  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-danger/40 bg-danger/10 px-3.5 py-3">
      <KcIcon name="alert-circle-outline" size={22} color={colors.danger} />
      <KcErrorText message={t(getErrorKeys(code))} tone="primary" className="flex-1" />
    </View>
  )
}
