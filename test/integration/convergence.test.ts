import * as fc from 'fast-check'
import { expect, it, onTestFinished } from 'vitest'

import { SAMPLE_AUDIO, SAMPLE_IMAGE } from '../fixtures/samples'
import { recordRecap, scanCard } from '../recordHelpers'
import { startDevServer } from '../support/devServer'
import { openPhone, POLL_OPTIONS } from './support/phone'
import type { Phone } from './support/phone'
import { createRandomIntegers } from './support/random'

const CLOCK_ERRORS_MS = [-3_600_000, 0, 3_600_000]

/** The ids that users created and deleted, on any phone. */
interface History {
  createdIds: Set<string>
  deletedIds: Set<string>
}

/** `value` selects the record to act on and makes the written text distinct. */
type Operation = (
  phone: Phone,
  value: number,
  history: History
) => Promise<unknown>

function selectId(ids: Iterable<string>, value: number): string | undefined {
  const candidates = [...ids]
  return candidates[value % candidates.length]
}

const listRecapIds = (phone: Phone) => phone.getRecords().recapIds
const listCardIds = (phone: Phone) => [...phone.getRecords().cards.keys()]
const listItemIds = (kind: 'highlights' | 'actionItems') => (phone: Phone) =>
  [...phone.getRecords().recaps.values()].flatMap((recap) =>
    recap[kind].map(({ id }) => id)
  )

type Database = Phone['account']['database']

function editRecord(
  listIds: (phone: Phone) => Iterable<string>,
  applyEdit: (database: Database, id: string, value: number) => Promise<void>
): Operation {
  return async (phone, value) => {
    const id = selectId(listIds(phone), value)
    if (id) await applyEdit(phone.account.database, id, value)
  }
}

function deleteRecord(
  listIds: (phone: Phone) => Iterable<string>,
  method: 'deleteRecap' | 'deleteCard' | 'deleteHighlight'
): Operation {
  return async (phone, value, { deletedIds }) => {
    const id = selectId(listIds(phone), value)
    if (!id) return
    deletedIds.add(id)
    await phone.account.database[method](id)
  }
}

const OPERATIONS = {
  async recordRecap(phone, _value, { createdIds }) {
    const { id } = await recordRecap(phone, { language: 'hi' }, SAMPLE_AUDIO)
    createdIds.add(id)
  },
  async scanCard(phone, _value, { createdIds }) {
    const id = `card-${createdIds.size}`
    createdIds.add(id)
    await scanCard(phone, id, SAMPLE_IMAGE)
  },
  editBooth: editRecord(listRecapIds, (database, id, value) =>
    database.updateRecap(id, { booth: `B${value}` })
  ),
  editTranscript: editRecord(listRecapIds, (database, id, value) =>
    database.updateRecap(id, {
      transcriptEnglish: `Ruby at ${value} dollars per carat.`,
    })
  ),
  addActionItem: editRecord(listRecapIds, (database, id, value) =>
    database.createActionItem(id, {
      text: `Call ${value}`,
      dueHint: null,
      done: false,
    })
  ),
  toggleActionItem: editRecord(
    listItemIds('actionItems'),
    (database, id, value) =>
      database.updateActionItem(id, { done: value % 2 === 0 })
  ),
  editHighlight: editRecord(listItemIds('highlights'), (database, id, value) =>
    database.updateHighlight(id, { text: `Note ${value}` })
  ),
  editCard: editRecord(listCardIds, (database, id, value) =>
    database.updateCard(id, { name: `Name ${value}` })
  ),
  editSettings: (phone, value) =>
    phone.account.database.updateSettings({ currentEvent: `Show ${value}` }),
  deleteRecap: deleteRecord(listRecapIds, 'deleteRecap'),
  deleteCard: deleteRecord(listCardIds, 'deleteCard'),
  deleteHighlight: deleteRecord(listItemIds('highlights'), 'deleteHighlight'),
  relaunch: (phone) => phone.relaunch(),
  async toggleNetwork({ device: { network } }, value) {
    network.setOnline(value % 3 > 0)
  },
  synchronize: (phone) =>
    phone.account.sync.synchronize().catch(() => undefined),
} satisfies Record<string, Operation>

type OperationName = keyof typeof OPERATIONS

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(CLOCK_ERRORS_MS.length - 1),
  name: fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        ...(Object.keys(OPERATIONS) as OperationName[])
      ),
    },
    { weight: 1, arbitrary: fc.constant<OperationName>('recordRecap') },
    { weight: 3, arbitrary: fc.constant<OperationName>('synchronize') }
  ),
  value: fc.nat(999),
})

function isSettled(phone: Phone): boolean {
  const { recaps, cards, unsentCounts } = phone.getRecords()
  return (
    Object.values(unsentCounts).every((count) => count === 0) &&
    [...recaps.values(), ...cards.values()].every(
      ({ status }) => status === 'ready'
    )
  )
}

async function waitUntilSettled(phones: Phone[]): Promise<void> {
  for (const phone of phones) {
    phone.getDelivery = () => 'deliver'
    phone.device.network.setOnline(true)
  }
  // A round in which every phone starts and ends settled has delivered every change to all.
  async function runRound(): Promise<boolean> {
    const wasSettled = phones.every(isSettled)
    await Promise.allSettled(
      phones.map(({ account }) => account.sync.synchronize())
    )
    const hasFailure = phones.some(
      ({ account }) => account.sync.store.getState().lastFailure
    )
    return wasSettled && !hasFailure && phones.every(isSettled)
  }
  await expect.poll(runRound, POLL_OPTIONS).toBe(true)
}

it('converges three phones with skewed clocks, restarts and dropped responses', async () => {
  const server = await startDevServer()
  onTestFinished(server.stop)

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 120, maxLength: 160 }),
    fc.nat(),
    async (steps, networkSeed) => {
      const credentials = await server.createAccount()
      const phones = await Promise.all(
        CLOCK_ERRORS_MS.map((errorMs) =>
          openPhone(server.url, credentials, errorMs)
        )
      )
      const getRandomInteger = await createRandomIntegers(networkSeed, 4)
      for (const phone of phones) {
        phone.getDelivery = () =>
          getRandomInteger() === 0 ? 'dropResponse' : 'deliver'
      }

      const history: History = { createdIds: new Set(), deletedIds: new Set() }
      for (const { phoneIndex, name, value } of steps) {
        await OPERATIONS[name](phones[phoneIndex]!, value, history)
      }
      await waitUntilSettled(phones)

      const newPhone = await openPhone(server.url, credentials)
      for (const phone of phones) {
        expect(phone.getRecords()).toEqual(newPhone.getRecords())
      }
      const { createdIds, deletedIds } = history
      const expectedIds = [...createdIds].filter((id) => !deletedIds.has(id))
      const actualIds = [...listRecapIds(newPhone), ...listCardIds(newPhone)]
      expect(actualIds.sort()).toEqual(expectedIds.sort())
      const highlightIds = listItemIds('highlights')(newPhone)
      expect(highlightIds.filter((id) => deletedIds.has(id))).toEqual([])
      for (const { session } of [...phones, newPhone]) session.close()
    }
  )

  // Shrinking is off: each attempt takes seconds, and request timing is not repeatable.
  await fc.assert(property, {
    seed: 7,
    numRuns: 4,
    endOnFailure: true,
    plugins: [fc.unbiased()],
  })
})
