// The Catalog tab.
import Screen from '../../../components/common/Screen.js'

export default function CatalogScreen() {
  return <Screen isTabRoot title="Catalog" />
}
