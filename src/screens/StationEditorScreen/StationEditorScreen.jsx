import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  customStationFormSchema,
  deleteCustomStation,
  saveCustomStation,
  selectCustomStation
} from '../../store/stations'
import { KcButton, KcConfirmSheet, KcFormScrollView, KcText, KcTextField } from '../../ui'
import { DiscardChangesGuard, ListScreen, StationPlate } from '../components'

const URL_FIELD_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://'
}

/** Adds a station by URL, or edits the one that `stationId` names. */
export default function StationEditorScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const stationId = route.params?.stationId
  const station = useSelector((state) => stationId && selectCustomStation(state, stationId))
  const [edits, setEdits] = useState({})
  const [phase, setPhase] = useState('editing') // Then 'invalid' after a refused save, or 'finished'.
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)

  const savedFields = {
    name: station?.name ?? '',
    streamUrl: station?.streamUrl ?? '',
    logoUrl: station?.logoUrl ?? ''
  }
  const fields = { ...savedFields, ...edits }
  const hasChanges = Object.keys(edits).some((name) => edits[name] !== savedFields[name])
  const validation = customStationFormSchema.safeParse(fields)

  useEffect(() => {
    if (phase === 'finished') navigation.goBack()
  }, [navigation, phase])

  function getFieldProps(name) {
    const issue =
      phase === 'invalid' && validation.error?.issues.find(({ path }) => path[0] === name)
    return {
      label: t(`radio.editor.${name}`),
      value: fields[name],
      error: issue && t(issue.message),
      onChangeText: (text) => setEdits((current) => ({ ...current, [name]: text }))
    }
  }

  function handleSave() {
    if (validation.success) dispatch(saveCustomStation({ id: stationId, ...fields }))
    setPhase(validation.success ? 'finished' : 'invalid')
  }

  function handleDelete() {
    dispatch(deleteCustomStation(stationId))
    setPhase('finished')
  }

  return (
    <ListScreen title={t(stationId ? 'radio.editor.editTitle' : 'radio.editor.addTitle')}>
      <KcFormScrollView contentContainerClassName="w-full max-w-[520px] gap-4 self-center p-5">
        <View className="flex-row items-center gap-4">
          <StationPlate
            station={{ id: stationId ?? '', name: fields.name, logoUrl: station?.logoUrl }}
            size={84}
          />
          <KcText variant="title" numberOfLines={2} className="flex-1">
            {fields.name.trim() || t('radio.editor.unnamed')}
          </KcText>
        </View>
        <KcTextField {...getFieldProps('name')} autoCapitalize="words" />
        <KcTextField
          {...getFieldProps('streamUrl')}
          {...URL_FIELD_PROPS}
          hint={t('radio.editor.streamUrlHint')}
        />
        <KcTextField
          {...getFieldProps('logoUrl')}
          {...URL_FIELD_PROPS}
          onSubmitEditing={handleSave}
        />
        <KcButton title={t('general.save')} className="mt-2" onPress={handleSave} />
        {station ? (
          <KcButton
            variant="danger"
            icon="trash-can-outline"
            title={t('radio.editor.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        ) : null}
      </KcFormScrollView>
      {isConfirmingDelete ? (
        <KcConfirmSheet
          title={t('radio.editor.deleteTitle', { name: savedFields.name })}
          message={t('radio.editor.deleteMessage')}
          confirmTitle={t('general.delete')}
          onConfirm={handleDelete}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      ) : null}
      <DiscardChangesGuard
        hasChanges={hasChanges && phase !== 'finished'}
        message={t('radio.editor.discardMessage')}
      />
    </ListScreen>
  )
}
