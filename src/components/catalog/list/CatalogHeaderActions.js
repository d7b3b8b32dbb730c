// The Catalog's header buttons: the layout toggle, the menu and "New item".
import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Images from 'lucide-react-native/icons/images'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import List from 'lucide-react-native/icons/list'
import Plus from 'lucide-react-native/icons/plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Shapes from 'lucide-react-native/icons/shapes'
import Warehouse from 'lucide-react-native/icons/warehouse'
import { useReplica } from '../../../hooks/useReplica.js'
import { getHintTargetRef } from '../../../store/hintTargetStore.js'
import { showToast } from '../../../store/toastStore.js'
import { showMenu } from '../../common/dialogs.js'
import IconButton from '../../common/IconButton.js'

const MENU_LINKS = [
  { title: 'Locations', icon: Warehouse, screenName: 'Locations' },
  { title: 'Categories', icon: Shapes, screenName: 'Categories' },
  { title: 'Scan a label', icon: ScanLine, screenName: 'Scanner' },
  { title: 'Print labels', icon: QrCode, screenName: 'Labels' },
  { title: 'Import a spreadsheet', icon: FileSpreadsheet, screenName: 'Import' },
  { title: 'Add photos in bulk', icon: Images, screenName: 'BulkPhotos' },
]

export default function CatalogHeaderActions({ hasItems, isGrid, onToggleLayout }) {
  const navigation = useNavigation()
  const { syncChanges } = useReplica()

  async function refreshCatalog() {
    const isSuccess = await syncChanges()
    showToast(isSuccess ? 'The catalog is up to date.' : 'Festoon can’t reach the server.')
  }

  const openMenu = () =>
    showMenu('Catalog', [
      ...MENU_LINKS.map(({ screenName, ...option }) => ({
        ...option,
        onPress: () => navigation.navigate(screenName),
      })),
      { title: 'Refresh', icon: RefreshCw, onPress: refreshCatalog },
    ])

  return (
    <>
      {hasItems && (
        <IconButton
          icon={isGrid ? List : LayoutGrid}
          label={isGrid ? 'Show as a list' : 'Show as a photo grid'}
          onPress={onToggleLayout}
        />
      )}
      <IconButton icon={Ellipsis} label="Catalog menu" onPress={openMenu} />
      <IconButton
        ref={getHintTargetRef('newItem')}
        variant="filled"
        icon={Plus}
        label="New item"
        onPress={() => navigation.navigate('ItemEditor')}
      />
    </>
  )
}
