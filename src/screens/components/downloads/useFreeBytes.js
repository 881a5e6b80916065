import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectDownloadedBytes } from '../../../store/downloads'
import { useDevice } from '../AppContext'

/** The device's free space, or null while it is unknown. */
export function useFreeBytes() {
  const { fileSystem } = useDevice()
  const downloadedBytes = useSelector(selectDownloadedBytes)
  const [freeBytes, setFreeBytes] = useState(null)

  useEffect(() => {
    fileSystem.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null))
  }, [fileSystem, downloadedBytes])

  return freeBytes
}
