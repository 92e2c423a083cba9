import { expect, it } from 'vitest'

import { isValidEmail, normalizeEmail } from './email'

it.each([
  ['case and spaces', '  Mei.Chen@Example.COM\n'],
  ['full-width forms', 'ｍｅｉ．ｃｈｅｎ＠example。com'],
  ['direction marks', '\u200emei.chen@example.com\u202c'],
])('normalizes %s', (_, text) => {
  expect(normalizeEmail(text)).toBe('mei.chen@example.com')
})

it.each([
  "o'neil+expo@mail.example.co.uk",
  ' MEI@EXAMPLE.COM ',
  'a@b.io',
  'jan@müller.example',
  'li@例子.中国',
])('accepts "%s"', (text) => {
  expect(isValidEmail(text)).toBe(true)
})

it.each([
  '',
  'mei',
  'mei@example',
  'mei@example.c',
  'mei chen@example.com',
  'mei..chen@example.com',
  'mei@-example.com',
  'mei@example.com, li@example.com',
  'Mei <mei@example.com>',
  'mei@example.com\nbcc:li@example.com',
  `${'m'.repeat(65)}@example.com`,
])('rejects %j', (text) => {
  expect(isValidEmail(text)).toBe(false)
})
