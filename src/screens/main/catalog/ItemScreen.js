// The Item screen.
import ItemDetail from '../../../components/catalog/detail/ItemDetail.js'

export default function ItemScreen({ route }) {
  const { itemId } = route.params
  return <ItemDetail key={itemId} itemId={itemId} />
}
