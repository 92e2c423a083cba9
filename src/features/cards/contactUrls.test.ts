import { describe, expect, it } from 'vitest'

import { buildEmailUrl, buildPhoneUrl, buildWebsiteUrl } from './contactUrls'

describe('buildPhoneUrl', () => {
  it.each([
    ['+1 (202) 555-0142', 'tel:+12025550142'],
    ['Mobile: (+86) 138–5550–0118', 'tel:+8613855500118'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['030/1234567', 'tel:0301234567'],
    ['+49 7231/5550142', 'tel:+4972315550142'],
    ['+49 (0) 67 81 / 55 50 14', 'tel:+496781555014'],
    ['+91 22 5550 0142 / 43', 'tel:+912255500142'],
    ['2555 0142 / 2555 0177', 'tel:25550142'],
    ['+1 202 555 0142 ext. 12', 'tel:+12025550142,12'],
    ['020-55500118 转 806', 'tel:02055500118,806'],
    ['＋８１ ３ ５５５０ ０１４２', 'tel:+81355500142'],
    ['٠٤ ٥٥٥ ٠١٦٨', 'tel:045550168'],
    ['*#06#', null],
    ['on request', null],
  ])('converts %j to %j', (text, expected) => {
    expect(buildPhoneUrl(text)).toBe(expected)
  })
})

describe('buildEmailUrl', () => {
  it.each([
    [' Mei@Example.com', 'mailto:mei@example.com'],
    ['mei?cc=lin@example.com', 'mailto:mei%3Fcc%3Dlin@example.com'],
    ['mei@example', null],
  ])('converts %j to %j', (text, expected) => {
    expect(buildEmailUrl(text)).toBe(expected)
  })
})

describe('buildWebsiteUrl', () => {
  it.each([
    ['example.com', 'https://example.com'],
    [' HTTP://example.com/Shop?id=1 ', 'http://example.com/Shop?id=1'],
    ['www.example.com:8443', 'https://www.example.com:8443'],
    ['宝石.example', 'https://宝石.example'],
    ['javascript:alert(1)', null],
    ['ftp://example.com', null],
    ['mailto:mei@example.com', null],
    ['https://example.com@other.example', null],
    ['ask at the booth', null],
  ])('converts %j to %j', (text, expected) => {
    expect(buildWebsiteUrl(text)).toBe(expected)
  })
})
