import { useContext, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, gradients } from '../styles'

import { useAnnouncement } from './accessibility'
import { SheetHostContext } from './contexts'
import { KcButton } from './KcButton'
import { KcFormScrollView } from './KcFormScrollView'
import { KcGradient } from './KcGradient'
import { KcIcon } from './KcIcon'
import { KcIconButton } from './KcIconButton'
import { KcText } from './KcText'
import { useKeyboardHeight } from './useKeyboardHeight'

const MAX_SHEET_WIDTH = 520

/**
 * A modal panel at the bottom of the window, for choices, short forms and confirmations. It is open
 * while it is mounted. Its children render in a portal, outside the screen's navigation context.
 */
export function KcSheet({ title, subtitle, onDismiss, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const { width } = useSafeAreaFrame()
  const { left, top, setOpenSheetCount } = useContext(SheetHostContext)
  useAnnouncement(title)

  useEffect(() => {
    setOpenSheetCount((count) => count + 1)
    return () => setOpenSheetCount((count) => count - 1)
  }, [setOpenSheetCount])

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('general.dismiss-a11y')}
        style={{
          justifyContent: 'flex-end',
          marginLeft: left,
          marginTop: top + insets.top + 12,
          marginBottom: 0
        }}
        contentContainerStyle={{
          alignSelf: 'center',
          // On iOS, Paper applies maxWidth to an inner view that alignSelf does not center.
          width: Math.min(width - left, MAX_SHEET_WIDTH),
          maxHeight: '100%'
        }}
      >
        <View
          role="dialog"
          aria-label={title}
          className="shrink overflow-hidden rounded-t-[20px] border-x border-t border-raised bg-panel"
        >
          <View className="flex-row items-center py-3 pl-5 pr-2">
            <KcGradient stops={gradients.pageHeader} />
            <View className="flex-1">
              <KcText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </KcText>
              {subtitle ? (
                <KcText variant="caption" tone="secondary" numberOfLines={2}>
                  {subtitle}
                </KcText>
              ) : null}
            </View>
            <KcIconButton icon="close" label={t('general.close')} onPress={onDismiss} />
          </View>
          <KcFormScrollView bounces={false}>{children}</KcFormScrollView>
          <View style={{ height: Math.max(keyboardHeight, insets.bottom) + 12 }} />
        </View>
      </Modal>
    </Portal>
  )
}

/**
 * A sheet of actions, which closes when one is chosen. An action is
 * `{ title, icon, onPress, isDestructive? }`. Falsy entries are skipped.
 */
export function KcActionSheet({ actions, onDismiss, ...sheetProps }) {
  return (
    <KcSheet onDismiss={onDismiss} {...sheetProps}>
      {actions.filter(Boolean).map(({ title, icon, onPress, isDestructive }) => (
        <Pressable
          key={title}
          role="button"
          aria-label={title}
          className="min-h-[52px] flex-row items-center gap-4 px-5 py-2 active:bg-raised"
          onPress={() => {
            onDismiss()
            onPress()
          }}
        >
          <KcIcon name={icon} color={isDestructive ? colors.danger : colors.amber} />
          <KcText
            variant="emphasis"
            tone={isDestructive ? 'danger' : 'primary'}
            className="flex-1 text-left"
          >
            {title}
          </KcText>
        </Pressable>
      ))}
    </KcSheet>
  )
}

/** Asks before an action that cannot be undone. */
export function KcConfirmSheet({ message, confirmTitle, onConfirm, onDismiss, ...sheetProps }) {
  const { t } = useTranslation()

  return (
    <KcSheet onDismiss={onDismiss} {...sheetProps}>
      <View className="gap-3 px-5 pt-1">
        <KcText tone="secondary" className="pb-2">
          {message}
        </KcText>
        <KcButton
          variant="danger"
          title={confirmTitle}
          onPress={() => {
            onDismiss()
            onConfirm()
          }}
        />
        <KcButton variant="text" title={t('general.cancel')} onPress={onDismiss} />
      </View>
    </KcSheet>
  )
}
