import type { Browser } from '@playwright/test'

import type { Card } from '@/api/generated'

const CARD_SIZE = { width: 700, height: 400 }

const STYLES = [
  { background: '#17294D', ink: '#FFFFFF', accent: '#D9B978', mark: '◈' },
  { background: '#8C4A35', ink: '#FFF4E8', accent: '#F3D9B1', mark: '❖' },
  { background: '#FFFFFF', ink: '#1C2233', accent: '#E8731A', mark: '◉' },
  { background: '#F5ECD9', ink: '#4A3A22', accent: '#A97B2F', mark: '✤' },
  { background: '#22242B', ink: '#FFFFFF', accent: '#6FD3DF', mark: '▲' },
  { background: '#1F5147', ink: '#FFFFFF', accent: '#BFE5D2', mark: '◎' },
]

function buildCardHtml(card: Card, index: number): string {
  const { background, ink, accent, mark } = STYLES[index % STYLES.length]!
  const headingFont = index % 2 === 0 ? 'serif' : 'sans-serif'
  return `
    <body style="box-sizing: border-box; display: flex; flex-direction: column; height: 100vh; margin: 0;
      padding: 36px 52px; background: ${background}; color: ${ink}; font: 23px/1.4 sans-serif">
      <div style="flex: 1; font: bold 34px/70px ${headingFont}; letter-spacing: 3px; white-space: nowrap">
        <span style="color: ${accent}; font-size: 64px; vertical-align: -8px">${mark}</span>
        ${card.company?.toUpperCase()}
      </div>
      <div style="font: bold 42px/1.3 ${headingFont}">${card.name}</div>
      <div>${card.title}</div>
      <div style="display: flex; justify-content: space-between; margin-top: 18px; padding-top: 16px;
        border-top: 2px solid ${accent}; font-size: 21px">
        <span>${card.phone}<br>${card.email}</span><span>${card.website}</span>
      </div>
    </body>`
}

/** Draws a JPEG of each fictional card, keyed by its `imageRemoteKey`. */
export async function drawCardImages(
  browser: Browser,
  cards: Card[]
): Promise<Record<string, Buffer>> {
  const page = await browser.newPage({ viewport: CARD_SIZE })
  const images: Record<string, Buffer> = {}
  for (const [index, card] of cards.entries()) {
    await page.setContent(buildCardHtml(card, index))
    images[card.imageRemoteKey!] = await page.screenshot({ type: 'jpeg' })
  }
  await page.close()
  return images
}
