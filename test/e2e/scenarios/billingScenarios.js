// The scenarios in billing.
import { openSheetWith } from './steps.js'

export const BILLING_SCENARIOS = [
  { screen: 'Quote', path: '/events/{Lumen press dinner}/quote' },
  { screen: 'ReceiptPreview', path: '/events/{Symphony patrons’ gala}/receipt' },
  {
    screen: 'DamageReceipt',
    path: '/events/{Symphony patrons’ gala}/damage-receipt',
    views: { ChargeSheet: [openSheetWith(/, damaged/)] },
  },
  { screen: 'Receipts', path: '/receipts' },
  {
    screen: 'Receipt',
    path: '/receipts/{Receipt 1}',
    views: { 'receipt status menu': [openSheetWith('Void or replace')] },
  },
  { screen: 'Insights', path: '/insights' },
]
