import { screen } from '@testing-library/react-native'

import { buildCard } from './builders'
import type { TestAccountOptions } from './openTestAccount'
import { renderApp } from './renderApp'
import { pressControl } from './screenHelpers'

export const MEI = buildCard({ id: 'mei' })
export const ELIF = buildCard({
  id: 'elif',
  name: 'Elif Aydın',
  company: 'Denizra',
})

export async function openCards(options: TestAccountOptions = {}) {
  const app = await renderApp(options)
  await pressControl('Cards', 'tab')
  const loadCards = async () => [...(await app.loadRecords()).cards.values()]
  return { ...app, loadCards }
}

export async function captureCard() {
  await pressControl('Scan card')
  await pressControl('Capture')
  await screen.findByRole('heading', { name: 'Review card' })
}
