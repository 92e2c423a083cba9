import { buildRecap } from '../builders'
import { expect, test } from '../screenshots/support/fixtures'

const RECAP_COUNT = 20_000
const MAX_MOUNTED_ROW_COUNT = 60

test('Home scrolls to the last of 20,000 recaps without mounting them all', async ({
  page,
  openWithRecords,
}) => {
  test.slow()
  const recaps = Array.from({ length: RECAP_COUNT }, (_, index) =>
    buildRecap({
      vendorName: `Vendor ${index + 1}`,
      recordedAt: new Date(Date.UTC(2027, 2, 10, -index)).toISOString(),
      waveformLevels: [],
    })
  )
  await openWithRecords({ recaps })
  await page.getByText('Vendor 1', { exact: true }).waitFor()

  // The list's height is an estimate until its last rows are measured.
  await expect(async () => {
    await page.getByTestId('recap-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight
    })
    await expect(page.getByText(`Vendor ${RECAP_COUNT}`)).toBeInViewport({
      timeout: 1000,
    })
  }).toPass()

  const actual = await page.getByText(/^Vendor \d+$/).count()
  expect(actual).toBeLessThan(MAX_MOUNTED_ROW_COUNT)
})
