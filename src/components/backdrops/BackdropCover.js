// A backdrop's cover photo, falling back to the first photo among its items.
import Theater from 'lucide-react-native/icons/theater'
import { useRecords } from '../../hooks/useReplica.js'
import Photo from '../common/Photo.js'

/** Without a photo it renders an icon, or nothing when `isHiddenIfEmpty` is set. */
export default function BackdropCover({ backdrop, isHiddenIfEmpty, ...photoProps }) {
  const url = useRecords(
    ({ items }) =>
      backdrop.coverUrl ??
      backdrop.lines.map(({ itemId }) => items.get(itemId)?.photoUrls[0]).find(Boolean),
  )
  if (!url && isHiddenIfEmpty) return null
  return <Photo url={url} icon={Theater} {...photoProps} />
}
