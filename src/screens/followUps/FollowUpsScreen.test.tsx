import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it, onTestFinished, vi } from 'vitest'

import { buildActionItem, buildRecapView } from '@test/builders'
import { renderApp } from '@test/renderApp'
import { pressControl } from '@test/screenHelpers'

async function openFollowUps(items, options = {}) {
  const actionItems = items.map((item) => buildActionItem(item))
  const app = await renderApp({
    recaps: [buildRecapView({ id: 'recap', actionItems })],
    ...options,
  })
  await pressControl(/follow-up/)
  await screen.findAllByRole('checkbox')
  return app
}

describe('FollowUpsScreen', () => {
  it('counts the open items and their vendors', async () => {
    await openFollowUps([{}, {}, { done: true }])

    expect(screen.getByText('2 open with 1 vendor')).toBeOnTheScreen()
  })

  it('shows a past due date as overdue', async () => {
    await openFollowUps([{ dueHint: 'by Friday' }])

    expect(screen.getByText(/^Overdue · .*17 Apr/)).toBeOnTheScreen()
  })

  it('moves an item ticked offline to Done, with its vendor', async () => {
    await openFollowUps([{}])

    await fireEvent.press(screen.getByRole('checkbox'))

    expect(
      await screen.findByRole('checkbox', {
        name: 'Ask for samples, Lotus Gems',
        checked: true,
      })
    ).toBeOnTheScreen()
  })

  it('keeps a ticked item in its position during a double tap', async () => {
    await openFollowUps([{}])
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => void vi.useRealTimers())

    await fireEvent.press(screen.getByRole('checkbox'))
    await act(() => vi.advanceTimersByTimeAsync(300))

    expect(screen.getByRole('checkbox')).toBeChecked()
    expect(screen.queryByRole('heading', { name: 'Done' })).toBeNull()
  })

  it('reopens an item that is unticked', async () => {
    await openFollowUps([{ done: true }])

    await fireEvent.press(screen.getByRole('checkbox'))

    expect(await screen.findByText('1 open with 1 vendor')).toBeOnTheScreen()
  })

  it('hides the completed items', async () => {
    await openFollowUps([{ done: true }])

    await pressControl('Hide')

    await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull())
  })

  it('opens the recap from its vendor', async () => {
    await openFollowUps([{}])

    await pressControl(/Lotus Gems.*Booth B12/)

    expect(
      await screen.findByRole('button', { name: 'Delete recap' })
    ).toBeOnTheScreen()
  })

  it('shows the empty state once the only recap is deleted elsewhere', async () => {
    const { api } = await openFollowUps([{}], { isOnline: true })

    await act(() => api.publish({ recaps: [{ id: 'recap', deleted: true }] }))

    expect(await screen.findByText('No follow-ups yet')).toBeOnTheScreen()
  })
})
