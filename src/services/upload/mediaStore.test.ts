import { buildCard, buildRecap } from '@test/builders'
import { openTestAccount } from '@test/openTestAccount'
import { advanceTime, enableFakeTimers, recordRecap } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

import { MAX_CACHE_BYTES } from './mediaStore'

const DOWNLOAD = 'GET /media/{key}'
const recaps = [buildRecap({ id: 'a' })]

enableFakeTimers()

describe('loading media', () => {
  it('returns an unsent recording offline', async () => {
    const phone = await openTestAccount()
    const { id, path } = await recordRecap(phone)

    expect(await phone.account.media.loadMedia('recap', id)).toBe(path)
  })

  it('returns an uploaded recording offline', async () => {
    const phone = await openTestAccount({ isOnline: true })
    const { id } = await recordRecap(phone)
    await advanceTime()
    phone.device.network.setOnline(false)

    const actual = await phone.account.media.loadMedia('recap', id)

    expect(phone.device.disk.files.has(actual)).toBe(true)
  })

  it('downloads a file once for concurrent and later calls', async () => {
    const { account, api } = await openTestAccount({ recaps, isOnline: true })
    const loadAudio = () => account.media.loadMedia('recap', 'a')

    await Promise.all([loadAudio(), loadAudio()])
    await loadAudio()

    expect(api.getRequests(DOWNLOAD)).toHaveLength(1)
  })

  it('rejects with `network` offline when the file is not on the phone', async () => {
    const { account } = await openTestAccount({ recaps })

    await expect(account.media.loadMedia('recap', 'a')).rejects.toMatchObject({
      code: 'network',
    })
  })

  it('rejects with `media_missing` while another phone holds the only copy', async () => {
    const { account } = await openTestAccount({
      cards: [buildCard({ id: 'c', imageRemoteKey: null })],
    })

    await expect(account.media.loadMedia('card', 'c')).rejects.toMatchObject({
      code: 'media_missing',
    })
  })

  it('evicts the oldest file when the cache is over its limit', async () => {
    const { account, device } = await openTestAccount({
      recaps,
      isOnline: true,
    })
    const directory = 'accounts/user-buyer/cache'
    const content = new Uint8Array(MAX_CACHE_BYTES / 2)
    device.disk.writeFile(`${directory}/oldest.aac`, content)
    device.disk.writeFile(`${directory}/newer.aac`, content)

    await account.media.loadMedia('recap', 'a')

    expect([...device.disk.files.keys()]).toEqual([
      `${directory}/newer.aac`,
      `${directory}/a.aac`,
    ])
  })
})

describe('deleting a record', () => {
  it('removes its unsent file', async () => {
    const phone = await openTestAccount()
    const { id } = await recordRecap(phone)

    await phone.account.database.deleteRecap(id)
    await advanceTime()

    expect([...phone.device.disk.files.keys()]).toEqual([])
  })

  it('on another phone removes its cached file', async () => {
    const cards = [buildCard({ id: 'c' })]
    const { api, device } = await openTestAccount({
      cards,
      isMediaCached: true,
      isOnline: true,
    })

    api.publish({ cards: [{ id: 'c', deleted: true, imageRemoteKey: null }] })
    await advanceTime()

    expect([...device.disk.files.keys()]).toEqual([])
  })

  it('removes a file whose download was running', async () => {
    const { account, api, device } = await openTestAccount({
      recaps,
      isOnline: true,
    })
    const response = Promise.withResolvers<undefined>()
    api.handle(DOWNLOAD, () => response.promise)
    const download = account.media.loadMedia('recap', 'a')
    await advanceTime()

    await account.database.deleteRecap('a')
    await advanceTime()
    response.resolve(undefined)
    await download

    expect([...device.disk.files.keys()]).toEqual([])
  })
})
