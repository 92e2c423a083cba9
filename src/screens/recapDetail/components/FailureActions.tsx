import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Footer } from '@/components'
import { LanguagePickerSheet } from '@/features/languages/LanguagePickerSheet'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useSaveRecap } from '@/features/recaps/useSaveRecap'
import { useAccount } from '@/services/hooks'
import type { RecapView } from '@/services/records'

export function FailureActions({ recap }: { recap: RecapView }): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { uploads } = useAccount()
  const awaitWrite = useLocalWrite()
  const saveRecap = useSaveRecap(recap)
  const [isPickingLanguage, setIsPickingLanguage] = useState(false)

  return (
    <Footer>
      {recap.errorCode === 'no_speech' && (
        <Button
          variant="secondary"
          icon="languages"
          label={t('changeLanguage')}
          onPress={() => setIsPickingLanguage(true)}
        />
      )}
      <Button
        icon="rotate-cw"
        label={t('retryProcessing')}
        onPress={() => awaitWrite(uploads.retryProcessing('recap', recap.id))}
      />
      {isPickingLanguage && (
        <LanguagePickerSheet
          selectedTag={recap.language}
          onSelect={(language) =>
            saveRecap(language === recap.language ? {} : { language })
          }
          onClose={() => setIsPickingLanguage(false)}
        />
      )}
    </Footer>
  )
}
