// Chooses items, locations and a label sheet, and prints QR labels.
import Armchair from 'lucide-react-native/icons/armchair'
import MapPin from 'lucide-react-native/icons/map-pin'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useState } from 'react'
import { LIMITS } from '../../../../rules/limits.js'
import { LABEL_TEMPLATES, paginateLabels } from '../../../../rules/warehouse/labelSheets.js'
import ActionButton from '../../../components/common/ActionButton.js'
import AppText from '../../../components/common/AppText.js'
import { showMenu } from '../../../components/common/dialogs.js'
import EmptyView from '../../../components/common/EmptyView.js'
import ListRow from '../../../components/common/ListRow.js'
import RowGroup from '../../../components/common/RowGroup.js'
import Screen from '../../../components/common/Screen.js'
import Stepper from '../../../components/common/Stepper.js'
import TitledSection from '../../../components/common/TitledSection.js'
import ItemSelectionSheet from '../../../components/labels/ItemSelectionSheet.js'
import { buildLabels } from '../../../components/labels/labelContent.js'
import LabelPrintActions from '../../../components/labels/LabelPrintActions.js'
import LocationSelectionSheet from '../../../components/labels/LocationSelectionSheet.js'
import SheetPreview from '../../../components/labels/SheetPreview.js'
import { useTable } from '../../../hooks/useReplica.js'
import { useStoredState } from '../../../hooks/useStoredState.js'
import { openSheet } from '../../../store/sheetStore.js'
import { getPaperSize } from '../../../utils/paperSize.js'

const formatTemplateDetails = ({ paper, labelsPerSheet, size }) =>
  `${paper.name} · ${labelsPerSheet} a sheet · ${size}`

/** Returns the selected ids that exist in `table`, and the ListRow props that edit them. */
function useSelection(table, commaSeparatedIds = '', SelectionContent) {
  const [selectedIds, setSelectedIds] = useState(() => commaSeparatedIds.split(','))
  const ids = selectedIds.filter((id) => table.has(id))

  async function editSelection() {
    const nextIds = await openSheet(SelectionContent, { initialIds: ids })
    if (nextIds) setSelectedIds(nextIds)
  }

  const value = ids.length > 0 ? `${ids.length} chosen` : 'Choose'
  return [ids, { value, onPress: editSelection }]
}

export default function LabelsScreen({ navigation, route: { params } }) {
  const items = useTable('items')
  const locations = useTable('locations')
  const [itemIds, itemRowProps] = useSelection(items, params?.itemIds, ItemSelectionSheet)
  const [locationIds, locationRowProps] = useSelection(
    locations,
    params?.locationIds,
    LocationSelectionSheet,
  )
  const [templateName, setTemplateName] = useStoredState('labelTemplate')
  const [startPosition, setStartPosition] = useState(1)
  const [copyCount, setCopyCount] = useState(1)

  const template =
    LABEL_TEMPLATES.find(({ name }) => name === templateName) ??
    LABEL_TEMPLATES.find(({ paper }) => paper.name === getPaperSize().name)
  const labelCount = (itemIds.length + locationIds.length) * copyCount
  const canPrint = labelCount > 0 && labelCount <= LIMITS.labelsPerPrint
  const labels = canPrint ? buildLabels({ itemIds, locationIds }, { items, locations }) : []
  const sheets = canPrint ? paginateLabels(labels, { template, startPosition, copyCount }) : []

  function chooseTemplate() {
    const options = LABEL_TEMPLATES.map((option) => ({
      title: option.name,
      subtitle: formatTemplateDetails(option),
      isSelected: option === template,
      onPress() {
        setTemplateName(option.name)
        setStartPosition(1)
      },
    }))
    return showMenu('Label sheet', options)
  }

  if (items.size === 0 && locations.size === 0) {
    return (
      <Screen title="Labels">
        <EmptyView
          icon={QrCode}
          title="Nothing to label yet"
          message="Add items or locations, then print QR labels for them here."
        >
          <ActionButton title="Add first item" onPress={() => navigation.navigate('ItemEditor')} />
        </EmptyView>
      </Screen>
    )
  }

  return (
    <Screen
      title="Labels"
      contentWidth="form"
      footer={<LabelPrintActions sheets={sheets} template={template} labelCount={labelCount} />}
    >
      <RowGroup label="What to label">
        <ListRow icon={Armchair} title="Items" {...itemRowProps} />
        <ListRow icon={MapPin} title="Locations" {...locationRowProps} />
        <ListRow
          title="Copies of each"
          trailing={
            <Stepper
              label="Copies of each"
              value={copyCount}
              min={1}
              max={LIMITS.labelsPerPrint}
              onChange={setCopyCount}
            />
          }
        />
      </RowGroup>
      <RowGroup label="Label sheet" footnote="Any brand of the same size works.">
        <ListRow
          title={template.name}
          subtitle={formatTemplateDetails(template)}
          onPress={chooseTemplate}
        />
      </RowGroup>
      <TitledSection title="First sheet">
        <AppText color="muted">
          On a part-used sheet, tap the first label that is still free.
        </AppText>
        <SheetPreview
          template={template}
          slots={sheets[0] ?? []}
          startPosition={startPosition}
          onChange={setStartPosition}
        />
      </TitledSection>
    </Screen>
  )
}
