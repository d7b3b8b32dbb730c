// A Screen for an ItemList. During multi-select it shows the count, Done and the SelectionBar.
import ActionButton from '../../common/ActionButton.js'
import Screen from '../../common/Screen.js'
import SelectionBar from './SelectionBar.js'

export default function SelectableScreen({ selection, ...screenProps }) {
  const selectionProps = selection.isSelecting && {
    title: `${selection.selectedIds.size} selected`,
    headerActions: (
      <ActionButton variant="outlined" small title="Done" onPress={selection.endSelection} />
    ),
    footer: <SelectionBar selection={selection} />,
  }
  return <Screen scrollable={false} {...screenProps} {...selectionProps} />
}
