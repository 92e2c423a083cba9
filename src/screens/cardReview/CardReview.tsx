import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'

import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  IconButton,
  NavBar,
  TextButton,
  useIsKeyboardVisible,
  useToast,
} from '@/components'
import type { ScrollViewHandle } from '@/components'
import { hasDetails } from '@/features/cards/cardFields'
import { useCardForm } from '@/features/cards/useCardForm'
import { useContactExport } from '@/features/cards/useContactExport'
import { useDevice } from '@/services/hooks'
import type { CardView } from '@/services/records'
import { spacing } from '@/theme'

import { CardFieldList } from './CardFieldList'
import { CardPreview } from './CardPreview'
import { DeleteCardButton } from './DeleteCardButton'
import { LinkedRecapsRow } from './LinkedRecapsRow'
import { ReadingStatus } from './ReadingStatus'
import { RetakeSheet } from './RetakeSheet'
import { useReviewGuard } from './useReviewGuard'

interface CardReviewProps {
  card: CardView
  /** The card has just been scanned, and leaving without saving discards it. */
  isFirstReview: boolean
  onSaved(): void
}

export function CardReview({
  card,
  isFirstReview,
  onSaved,
}: CardReviewProps): ReactElement {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  const { permissions } = useDevice()
  const showToast = useToast()
  const isKeyboardVisible = useIsKeyboardVisible()
  const scrollViewRef = useRef<ScrollViewHandle>(null)
  const [isRetakeSheetOpen, setIsRetakeSheetOpen] = useState(false)
  const form = useCardForm(card)
  const allowLeaving = useReviewGuard(card.id, isFirstReview, form.hasChanges)
  const contacts = useContactExport(card, saveAndStay)

  useEffect(() => {
    if (contacts.isDenied && !contacts.isPending) {
      scrollViewRef.current?.scrollTo({ y: 0 })
    }
  }, [contacts.isDenied, contacts.isPending])

  async function saveAndStay() {
    const isSaved = await form.save()
    if (isSaved) onSaved()
    return isSaved
  }

  async function saveAndClose() {
    // After a double tap, the first save has already closed the screen.
    if (!(await form.save()) || !navigation.isFocused()) return
    showToast(t('review.saved'))
    allowLeaving()
    navigation.goBack()
  }

  function openCamera(keepsDetails: boolean) {
    setIsRetakeSheetOpen(false)
    navigation.navigate('CardScan', { replacedCardId: card.id, keepsDetails })
  }

  function retakePhoto() {
    Keyboard.dismiss()
    if (!isFirstReview && hasDetails(card)) setIsRetakeSheetOpen(true)
    else openCamera(false)
  }

  return (
    <>
      {isFirstReview ? (
        <NavBar
          title={t('review.title')}
          textAction={
            <TextButton label={t('review.retake')} onPress={retakePhoto} />
          }
        />
      ) : (
        <NavBar title={t('review.title')}>
          <IconButton
            icon="camera"
            label={t('review.retake')}
            onPress={retakePhoto}
          />
          <DeleteCardButton cardId={card.id} />
        </NavBar>
      )}
      <FormScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
      >
        {contacts.isDenied && (
          <Banner
            tone="accent"
            icon="user-round-x"
            title={t('contacts.denied.title')}
            message={t('contacts.denied.message')}
            action={{
              label: t('openSettings', { ns: 'common' }),
              onPress: () => void permissions.openSettings(),
            }}
          />
        )}
        <CardPreview card={card} isCompact={contacts.isDenied} />
        <ReadingStatus card={card} onRetake={retakePhoto} />
        <CardFieldList form={form} hasContactActions={!isFirstReview} />
        <LinkedRecapsRow cardId={card.id} />
      </FormScrollView>
      <Footer>
        {hasDetails(form.details) && !isKeyboardVisible && (
          <Button
            variant="secondary"
            icon="user-round-plus"
            label={t('contacts.save')}
            isLoading={contacts.isPending}
            onPress={() => contacts.exportContact(form.details)}
          />
        )}
        <Button label={t('review.save')} onPress={saveAndClose} />
      </Footer>
      {isRetakeSheetOpen && (
        <RetakeSheet
          onSelect={openCamera}
          onClose={() => setIsRetakeSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
})
