// A saved receipt's summary, which opens the receipt.
import { useNavigation } from '@react-navigation/native'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { StyleSheet } from 'react-native'
import { useLayout } from '../../hooks/useLayout.js'
import { joinDetails } from '../../utils/text.js'
import { formatTotal } from '../../utils/totalText.js'
import AdaptiveListRow from '../common/AdaptiveListRow.js'
import AppText from '../common/AppText.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import { formatIssueDate, formatReceiptTitle, STATUS_LABELS } from './formatReceipt.js'

/** `showsEvent` adds the event and client, for a list that spans several events. */
export default function ReceiptRow({ receipt, showsEvent }) {
  const navigation = useNavigation()
  const { hasLargeText } = useLayout()
  const total = formatTotal(receipt)
  const title = formatReceiptTitle(receipt)
  const issueDate = formatIssueDate(receipt.issuedAt, receipt.issuedUtcOffset)
  const isIssued = receipt.status === 'issued'
  const amount = (
    <Stack gap={2} style={!hasLargeText && styles.amount}>
      <AppText
        variant="strong"
        color={isIssued ? 'foreground' : 'subtle'}
        style={!isIssued && styles.strikethrough}
      >
        {total.value}
      </AppText>
      {!isIssued && <Tag title={STATUS_LABELS[receipt.status]} color="danger" />}
      {isIssued && total.isRefund && <Tag title={total.label} color="caution" />}
    </Stack>
  )
  return (
    <AdaptiveListRow
      icon={showsEvent ? undefined : ReceiptText}
      title={showsEvent ? receipt.clientName : title}
      subtitle={showsEvent ? undefined : issueDate}
      trailing={amount}
      onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
    >
      {showsEvent && (
        <>
          <AppText variant="small" color="muted" numberOfLines={1}>
            {receipt.eventName}
          </AppText>
          <AppText variant="small" color="subtle">
            {joinDetails(title, issueDate)}
          </AppText>
        </>
      )}
    </AdaptiveListRow>
  )
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
  strikethrough: { textDecorationLine: 'line-through' },
})
