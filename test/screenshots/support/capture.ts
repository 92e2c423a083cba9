import type { Page } from '@playwright/test'

const OUTPUT_DIRECTORY = 'build/screenshots'
const REGULAR_PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 320, height: 568 }
// Longer than the app's longest transition, which has no completion signal outside the app.
const TRANSITION_MS = 400

const VARIANTS = [
  {
    name: 'light',
    viewport: REGULAR_PHONE,
    colorScheme: 'light',
    fontScale: 1,
  },
  { name: 'dark', viewport: REGULAR_PHONE, colorScheme: 'dark', fontScale: 1 },
  {
    name: 'dark-small',
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
    fontScale: 1,
  },
  {
    name: 'light-small',
    viewport: SMALL_PHONE,
    colorScheme: 'light',
    fontScale: 1,
  },
  {
    name: 'large-text',
    viewport: REGULAR_PHONE,
    colorScheme: 'light',
    fontScale: 1.5,
  },
] as const

/**
 * Imitates the phone's text size setting, which react-native-web ignores. Icons and text above
 * 40 pt keep their size, as they do on the phone. Returns a handle of the added style sheet.
 */
function scaleText(page: Page, fontScale: number) {
  return page.evaluateHandle((scale) => {
    const styleSheet = document.createElement('style')
    if (scale === 1) return styleSheet
    document
      .querySelectorAll<HTMLElement>('body :is([dir], span, input, textarea)')
      .forEach((element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element)
        if (!fontFamily.includes('Inter') || parseFloat(fontSize) > 40) return
        element.dataset.textIndex = String(index)
        styleSheet.append(
          `[data-text-index="${index}"] { font-size: ${parseFloat(fontSize) * scale}px !important;
          line-height: ${parseFloat(lineHeight) * scale}px !important }`
        )
      })
    return document.head.appendChild(styleSheet)
  }, fontScale)
}

async function writeContactSheet(page: Page, name: string, images: Buffer[]) {
  const context = await page
    .context()
    .browser()!
    .newContext({ viewport: { width: 1560, height: 868 } })
  const sheetPage = await context.newPage()
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`
  )
  await sheetPage.setContent(
    `<body style="display: flex; align-items: start; gap: 12px; width: max-content; margin: 12px; background: #888">${imageTags.join('')}</body>`
  )
  await sheetPage.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}.png`,
    fullPage: true,
  })
  await context.close()
}

/** Saves the current screen in each variant, and one contact sheet of them all. */
export async function captureVariants(page: Page, name: string) {
  const images: Buffer[] = []
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport)
    await page.emulateMedia({ colorScheme: variant.colorScheme })
    await page.evaluate(() => document.fonts.ready)
    await page.waitForTimeout(TRANSITION_MS)
    const styleSheet = await scaleText(page, variant.fontScale)
    if (variant.fontScale !== 1) await page.waitForTimeout(TRANSITION_MS)
    images.push(
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}/${variant.name}.png`,
        style: '.panel-toggle { display: none }',
      })
    )
    await styleSheet.evaluate((element) => element.remove())
  }
  await writeContactSheet(page, name, images)
}
