// A ListRow whose whole surface is a checkbox.
import ListRow from '../common/ListRow.js'
import CheckIndicator from '../common/CheckIndicator.js'

export default function CheckboxRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      label={rowProps.title}
      aria-checked={isChecked}
      leading={<CheckIndicator isChecked={isChecked} />}
      hasChevron={false}
      {...rowProps}
    />
  )
}
