import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { measureFreeSpace, selectFreeBytes } from '../../../store/downloads'

/** The device's free space, or null while it is unknown. */
export function useFreeBytes() {
  const dispatch = useDispatch()

  useEffect(() => {
    dispatch(measureFreeSpace())
  }, [dispatch])

  return useSelector(selectFreeBytes)
}
