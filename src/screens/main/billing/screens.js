// The stack screens in this directory, with their deep link paths.
import DamageReceiptScreen from './DamageReceiptScreen.js'
import InsightsScreen from './InsightsScreen.js'
import QuoteScreen from './QuoteScreen.js'
import ReceiptPreviewScreen from './ReceiptPreviewScreen.js'
import ReceiptScreen from './ReceiptScreen.js'
import ReceiptsScreen from './ReceiptsScreen.js'

export const billingScreens = [
  {
    name: 'ReceiptPreview',
    path: 'events/:eventId/receipt',
    title: 'Receipt preview',
    component: ReceiptPreviewScreen,
  },
  { name: 'Quote', path: 'events/:eventId/quote', title: 'Quote', component: QuoteScreen },
  {
    name: 'DamageReceipt',
    path: 'events/:eventId/damage-receipt',
    title: 'Damage receipt',
    component: DamageReceiptScreen,
  },
  { name: 'Receipts', path: 'receipts', title: 'Receipts', component: ReceiptsScreen },
  { name: 'Receipt', path: 'receipts/:receiptId', title: 'Receipt', component: ReceiptScreen },
  { name: 'Insights', path: 'insights', title: 'Insights', component: InsightsScreen },
]
