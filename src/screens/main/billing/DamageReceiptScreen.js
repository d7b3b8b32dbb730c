// A separate, editable receipt for an event's lost and damaged units.
import { useState } from 'react'
import { applyChargeEdit, draftDamageCharges } from '../../../../rules/receipts/charges.js'
import { MAX_DAMAGE_LINES } from '../../../../rules/schemas/receipts.js'
import BillableEventLoader from '../../../components/billing/BillableEventLoader.js'
import ChargeList from '../../../components/billing/ChargeList.js'
import ReceiptEditor from '../../../components/billing/ReceiptEditor.js'
import Banner from '../../../components/common/Banner.js'
import { useTable } from '../../../hooks/useReplica.js'
import { formatCount } from '../../../utils/text.js'

const TITLE = 'Damage receipt'

function DamageReceipt({ event, refreshEvent }) {
  const draftCharges = draftDamageCharges(event, useTable('items'))
  const [editedCharges, setEditedCharges] = useState(null)
  const charges = editedCharges ?? draftCharges
  const unpricedCount = charges.filter((charge) => charge.unitPrice === '0.00').length

  return (
    <ReceiptEditor
      title={TITLE}
      kind="damage"
      event={event}
      eventLines={draftCharges}
      editedLines={editedCharges}
      refreshEvent={refreshEvent}
    >
      {unpricedCount > 0 && (
        <Banner
          color="caution"
          message={`There is no price on ${formatCount(unpricedCount, 'charge')}. Tap a charge to set one.`}
        />
      )}
      <ChargeList
        noun="charge"
        label="Charges"
        footnote="Prices start at replacement cost. Tap a charge to bill a repair instead."
        charges={charges}
        onEdit={(edit) => setEditedCharges(applyChargeEdit(charges, edit, MAX_DAMAGE_LINES))}
      />
    </ReceiptEditor>
  )
}

export default function DamageReceiptScreen({ route }) {
  return <BillableEventLoader eventId={route.params.eventId} title={TITLE} as={DamageReceipt} />
}
