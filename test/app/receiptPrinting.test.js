import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { getPageSize } from '../../rules/paperSizes.js'
import { getPaperSize } from '../../src/utils/paperSize.js'
import { newOwner } from '../support/apiUser.js'
import { bookArchesAndVases, listReceipts, saveReceipt } from '../support/billing.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    return { uri: segments.join('/'), move: jest.fn() }
  },
}))

beforeEach(() => {
  Print.printAsync.mockReset()
  Print.printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1f2e.pdf' })
  Sharing.shareAsync.mockReset()
})

/** Returns the mock that receives crash reports. */
async function openSavedReceipt(eventFields) {
  const owner = await newOwner(server)
  const receipt = await saveReceipt(owner, await bookArchesAndVases(owner, eventFields))
  const reportError = jest.fn()
  const { crashReporter } = await renderApp(owner, `receipts/${receipt.id}`)
  crashReporter.reportError = reportError
  return reportError
}

// act() flushes the handler's settled promises without waiting for a dialog that is still open.
async function pressPrint() {
  const button = await screen.findByRole('button', { name: 'Print' })
  await act(async () => {
    fireEvent.press(button)
  })
}

test('Print passes the receipt and the page layout to the system dialog', async () => {
  await openSavedReceipt()
  await pressPrint()
  const { width, height } = getPageSize(getPaperSize())
  expect(Print.printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('<h1>Receipt #1</h1>'),
    width,
    height,
    margins: { top: 44, right: 44, bottom: 52, left: 44 },
    textZoom: 100,
  })
})

test('cancelling the iOS print dialog is not an error', async () => {
  const cancellation = new Error('Printing did not complete')
  Print.printAsync.mockRejectedValueOnce(
    Object.assign(cancellation, { code: 'ERR_PRINT_INCOMPLETE' }),
  )
  const reportError = await openSavedReceipt()
  await pressPrint()
  await pressPrint()
  expect(Print.printAsync).toHaveBeenCalledTimes(2)
  expect(reportError).not.toHaveBeenCalled()
})

test('a second press is ignored while the print dialog is open', async () => {
  Print.printAsync.mockReturnValue(new Promise(() => {}))
  await openSavedReceipt()
  await pressPrint()
  await pressPrint()
  expect(Print.printAsync).toHaveBeenCalledTimes(1)
})

test('a print failure is shown', async () => {
  Print.printAsync.mockRejectedValue(new Error('No print service'))
  await openSavedReceipt()
  await pressPrint()
  expect(await screen.findByText('That didn’t work. Try again.')).toBeOnTheScreen()
})

test('Share PDF shares a file named after the receipt and the client', async () => {
  await openSavedReceipt({ clientName: 'Renée / Co.' })
  await pressButton('Share PDF')
  await waitFor(() =>
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      'file:///cache/Receipt-1-Renée-Co.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  )
})

test('a PDF ignores the system font size', async () => {
  await openSavedReceipt()
  await pressButton('Share PDF')
  expect(Print.printToFileAsync.mock.lastCall[0].textZoom).toBe(100)
})

test('sharing a quote takes no receipt number', async () => {
  const owner = await newOwner(server)
  const event = await bookArchesAndVases(owner)
  await renderApp(owner, `events/${event.id}/quote`)
  await pressButton('Share PDF')
  expect(Print.printToFileAsync.mock.lastCall[0].html).toContain('<h1>Quote</h1>')
  expect(await listReceipts(owner)).toEqual([])
})
