import { useContext, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { colors } from '../styles'

import { FieldFocusContext } from './contexts'
import { KcErrorText } from './KcErrorText'
import { KcIcon } from './KcIcon'
import { KcIconButton } from './KcIconButton'
import { KcText } from './KcText'

const MAX_QUERY_LENGTH = 100

/** A labelled text input, with `hint` or `error` below it. */
export function KcTextField({ label, hint, error, className = '', ...inputProps }) {
  const fieldRef = useRef(null)
  const setFocusedField = useContext(FieldFocusContext)

  return (
    <View ref={fieldRef} collapsable={false} className={`gap-1.5 ${className}`}>
      <KcText variant="overline" tone="overline">
        {label}
      </KcText>
      <InputFrame
        aria-label={label}
        hasError={Boolean(error)}
        onFocusChange={(isFocused) => setFocusedField?.(isFocused ? fieldRef.current : null)}
        {...inputProps}
      />
      {error ? <KcErrorText message={error} /> : null}
      {hint && !error ? (
        <KcText variant="caption" tone="secondary">
          {hint}
        </KcText>
      ) : null}
    </View>
  )
}

export function KcSearchField({ placeholder, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation()

  return (
    <InputFrame
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<KcIcon name="magnify" size={22} />}
      trailing={
        value ? (
          <KcIconButton
            icon="close-circle"
            size={20}
            label={t('general.clearSearch-a11y')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...inputProps}
    />
  )
}

function InputFrame({ leading, trailing, hasError, onFocusChange, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false)
  const validBorderClassName = isFocused ? 'border-overline' : 'border-raised'

  function handleFocusChange(nextIsFocused) {
    setIsFocused(nextIsFocused)
    onFocusChange?.(nextIsFocused)
  }

  return (
    <View
      className={`flex-row items-center gap-2 rounded-xl border bg-field pl-3.5 ${hasError ? 'border-danger' : validBorderClassName}`}
    >
      {leading}
      <TextInput
        className="min-h-[44px] min-w-0 flex-1 py-2 pl-0 pr-3 font-body text-[16px] text-primary outline-none"
        placeholderTextColor={colors.secondary}
        selectionColor={colors.overline}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        {...inputProps}
      />
      {trailing}
    </View>
  )
}
