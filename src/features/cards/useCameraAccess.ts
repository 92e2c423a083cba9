import { useEffect, useState } from 'react'

import { useDevice } from '@/services/hooks'

type CameraAccess = 'pending' | 'granted' | 'denied'

/** Requests camera permission, and notices a grant when the user returns from system settings. */
export function useCameraAccess(): CameraAccess {
  const { lifecycle, permissions } = useDevice()
  const [access, setAccess] = useState<CameraAccess>('pending')

  useEffect(() => {
    permissions.request('camera').then(
      (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
      () => setAccess('denied')
    )
    return lifecycle.subscribeToForeground(async () => {
      if (await permissions.isGranted('camera')) setAccess('granted')
    })
  }, [lifecycle, permissions])

  return access
}
