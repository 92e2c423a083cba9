import { getAccount } from '@test/accountHelpers'
import { buildActionItem, buildHighlight, buildRecap } from '@test/builders'
import { TEST_CREDENTIALS } from '@test/fakes'
import { openTestAccount } from '@test/openTestAccount'
import type { TestAccount } from '@test/openTestAccount'
import { advanceTime, enableFakeTimers, getRecap } from '@test/recordHelpers'
import { describe, expect, it } from 'vitest'

const recap = buildRecap({ id: 'a' })
const ONLINE = { recaps: [recap], isOnline: true }

enableFakeTimers()

/** Ends the session, as a restore does, changes the server's rows and signs in again. */
async function restoreBackup(
  phone: TestAccount,
  changeRows: () => unknown
): Promise<void> {
  await advanceTime()
  phone.api.expireSession()
  await advanceTime()
  changeRows()
  await phone.session.signIn(TEST_CREDENTIALS)
  phone.account = getAccount(phone.session)
  await advanceTime()
}

describe('after the server is restored from an older backup', () => {
  it('a lost recap is sent again with its text and audio', async () => {
    const phone = await openTestAccount({ ...ONLINE, isMediaCached: true })

    await restoreBackup(phone, () => phone.api.rows.recaps.clear())

    expect(phone.api.rows.recaps.get('a')).toMatchObject({
      recordedAt: recap.recordedAt,
      transcriptEnglish: recap.transcriptEnglish,
      audioRemoteKey: 'a.aac',
    })
  })

  it('a lost item is sent again', async () => {
    const actionItem = buildActionItem({ recapId: 'a', done: true })
    const phone = await openTestAccount({
      ...ONLINE,
      actionItems: [actionItem],
    })

    await restoreBackup(phone, () => phone.api.rows.actionItems.clear())

    expect([...phone.api.rows.actionItems.values()]).toEqual([actionItem])
  })

  it('an unverified amount is not sent, which would verify it', async () => {
    const highlights = [buildHighlight({ recapId: 'a', amountVerified: false })]
    const phone = await openTestAccount({ ...ONLINE, highlights })

    await restoreBackup(phone, () => phone.api.rows.highlights.clear())

    expect(phone.api.rows.highlights.size).toBe(0)
  })

  it('a lost edit is sent again', async () => {
    const phone = await openTestAccount(ONLINE)
    await phone.account.database.updateRecap('a', { booth: 'C3' })

    await restoreBackup(phone, () => phone.api.publish({ recaps: [recap] }))

    expect(phone.api.rows.recaps.get('a')?.booth).toBe('C3')
  })

  it('a deleted recap does not return', async () => {
    const phone = await openTestAccount(ONLINE)
    await phone.account.database.deleteRecap('a')

    await restoreBackup(phone, () => phone.api.publish({ recaps: [recap] }))

    expect(phone.api.rows.recaps.get('a')?.deleted).toBe(true)
  })

  it('a recap without audio recovers when another phone uploads it', async () => {
    const phone = await openTestAccount(ONLINE)
    await restoreBackup(phone, () => phone.api.rows.recaps.clear())
    expect(getRecap(phone, 'a')?.errorCode).toBe('media_missing')

    phone.api.publish({ recaps: [{ id: 'a', audioRemoteKey: 'a.aac' }] })
    await advanceTime()

    expect(getRecap(phone, 'a')?.isUploadPending).toBe(false)
  })
})

it('a sign-in sends nothing to a server that lost nothing', async () => {
  const highlights = [buildHighlight({ recapId: 'a' })]
  const phone = await openTestAccount({ ...ONLINE, highlights })

  await restoreBackup(phone, () => undefined)

  expect(phone.api.getRequests('POST /sync')).toEqual([])
})
