import { expect, it } from 'vitest'

import { validateNewPassword } from './password'

it.each([
  ['7 characters', 'a'.repeat(7), 'password_too_short'],
  [
    '7 characters of two UTF-16 units each',
    '💎'.repeat(7),
    'password_too_short',
  ],
  ['8 characters', 'a'.repeat(8), null],
  ['72 bytes', '密'.repeat(24), null],
  ['73 bytes', `${'密'.repeat(24)}a`, 'password_too_long'],
])('validates a password of %s', (_, password, expected) => {
  expect(validateNewPassword(password)).toBe(expected)
})
