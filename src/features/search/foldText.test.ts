import { describe, expect, it } from 'vitest'

import { foldText } from './foldText'

describe('foldText', () => {
  it.each([
    ['case', 'Kandara GEMS', 'kandara gems'],
    ['Latin accents', 'Café Müller', 'cafe muller'],
    ['stacked Vietnamese accents', 'Đường Việt', 'duong viet'],
    ['the Turkish dotted and dotless i', 'İpek Işık', 'ipek isik'],
    ['letters without a decomposition', 'Straße Łódź Ørn', 'strasse lodz orn'],
    ['the Greek final sigma', 'Καφές', 'καφεσ'],
    ['full-width forms', 'ＬＥＤ　２８', 'led 28'],
    ['native digits', '२८ ٢٨ ۲۸ ๒๘', '28 28 28 28'],
    ['Arabic vowel signs', 'سِعْر', 'سعر'],
    ['a typographic apostrophe', 'L’Atelier', "l'atelier"],
  ])('folds %s', (_kind, text, expected) => {
    expect(foldText(text)).toBe(expected)
  })

  it.each([
    ['Hindi vowel marks', 'नीलम कीमत'],
    ['Thai vowel and tone marks', 'ผ้าไหมสีฟ้า'],
    ['Hangul syllables', '한국'],
    ['voiced kana', 'ガラス'],
    ['the Cyrillic short i', 'чай'],
  ])('keeps %s', (_kind, text) => {
    expect(foldText(text)).toBe(text)
  })
})
