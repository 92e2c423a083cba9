import { readdir } from 'node:fs/promises'

import { expect, it, onTestFinished } from 'vitest'

import type { RecordState } from '@/services/records'

import { SAMPLE_AUDIO, SAMPLE_IMAGE } from '../fixtures/samples'
import { recordRecap, scanCard } from '../recordHelpers'
import { startDevServer } from '../support/devServer'
import { openPhone, POLL_OPTIONS } from './support/phone'
import { createRandomIntegers } from './support/random'

const RECORD_COUNT = 105

function countReady({ recaps, cards }: RecordState): number {
  return [...recaps.values(), ...cards.values()].filter(
    ({ status, isUploadPending }) => status === 'ready' && !isUploadPending
  ).length
}

it('delivers a whole offline show once, through a lossy network and a server restart', async () => {
  const server = await startDevServer()
  onTestFinished(server.stop)
  const credentials = await server.createAccount()
  const phone = await openPhone(server.url, credentials)
  phone.device.network.setOnline(false)
  for (let index = 0; index < RECORD_COUNT; index += 1) {
    await recordRecap(phone, { language: 'hi' }, SAMPLE_AUDIO)
    await scanCard(phone, `card-${index}`, SAMPLE_IMAGE)
  }

  const getRandomInteger = await createRandomIntegers(8, 6)
  const drops = ['dropRequest', 'dropResponse'] as const
  phone.getDelivery = () => drops[getRandomInteger()] ?? 'deliver'
  phone.device.network.setOnline(true)
  const getReadyCount = () => countReady(phone.getRecords())
  await expect.poll(getReadyCount, POLL_OPTIONS).toBeGreaterThan(10)
  await server.restart()
  await expect.poll(getReadyCount, POLL_OPTIONS).toBe(2 * RECORD_COUNT)

  const actual = (await openPhone(server.url, credentials)).getRecords()
  expect(actual.recapIds).toEqual(phone.getRecords().recapIds)
  expect(actual.cards.size).toBe(RECORD_COUNT)
  for (const { highlights, actionItems } of actual.recaps.values()) {
    const texts = [...highlights, ...actionItems].map(({ text }) => text)
    expect(texts).toEqual([...new Set(texts)])
  }
  const paths = await readdir(server.mediaDirectory, { recursive: true })
  expect(paths.filter((path) => /\.(aac|jpg)$/.test(path))).toHaveLength(
    2 * RECORD_COUNT
  )
})
