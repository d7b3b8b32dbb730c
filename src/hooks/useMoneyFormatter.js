// Returns a function that formats an amount in the workspace currency.
import { useCallback } from 'react'
import { formatMoney } from '../utils/text.js'
import { useWorkspace } from './useReplica.js'

export function useMoneyFormatter() {
  const { currency } = useWorkspace()
  return useCallback((amount) => formatMoney(amount, currency), [currency])
}
