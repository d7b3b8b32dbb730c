// The workspace's business and receipt settings. Only the Owner's rows are pressable.
import { CURRENCY_NAMES } from '../../../rules/currencies.js'
import { useIsOwner, useWorkspace } from '../../hooks/useReplica.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import {
  editAddress,
  editContact,
  editCurrency,
  editLogo,
  editName,
  editTax,
  editTerms,
} from './businessSheets.js'

// A read-only row has no sheet, so its text is not truncated.
function MultilineRow({ title, text, onPress }) {
  return (
    <ListRow title={title} value={!text && 'Not set'} onPress={onPress}>
      {Boolean(text) && (
        <AppText variant="small" color="muted" numberOfLines={onPress ? 2 : undefined}>
          {text}
        </AppText>
      )}
    </ListRow>
  )
}

export default function BusinessSettings() {
  const workspace = useWorkspace()
  const isOwner = useIsOwner()
  const { name, logoUrl, currency, taxPct, address, contact, terms } = workspace
  const createPressHandler = (editSetting) => (isOwner ? () => editSetting(workspace) : undefined)

  return (
    <>
      <RowGroup
        label="Business"
        footnote={!isOwner && 'Only the Owner can change the business settings.'}
      >
        <ListRow title="Business name" value={name} onPress={createPressHandler(editName)} />
        <ListRow
          title="Logo"
          value={!logoUrl && 'Not set'}
          trailing={logoUrl && <Photo url={logoUrl} size={32} contentFit="contain" />}
          onPress={createPressHandler(editLogo)}
        />
        <ListRow
          title="Currency"
          value={CURRENCY_NAMES[currency]}
          onPress={createPressHandler(editCurrency)}
        />
        <ListRow title="Default tax" value={`${taxPct}%`} onPress={createPressHandler(editTax)} />
      </RowGroup>
      <RowGroup label="On receipts and quotes">
        <MultilineRow title="Address" text={address} onPress={createPressHandler(editAddress)} />
        <MultilineRow title="Contact" text={contact} onPress={createPressHandler(editContact)} />
        <MultilineRow title="Terms" text={terms} onPress={createPressHandler(editTerms)} />
      </RowGroup>
    </>
  )
}
