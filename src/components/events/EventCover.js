// A row of up to three photos for an event: its backdrops' covers, then its items.
import PartyPopper from 'lucide-react-native/icons/party-popper'
import { StyleSheet } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useRecords } from '../../hooks/useReplica.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'

const MAX_PHOTOS = 3

function selectPhotoUrls({ items, backdrops }, lines) {
  const coverUrls = lines.map((line) => backdrops.get(line.backdropId)?.coverUrl)
  const itemUrls = lines.map((line) => items.get(line.itemId)?.photoUrls[0])
  return [...new Set([...coverUrls, ...itemUrls])].filter(Boolean).slice(0, MAX_PHOTOS)
}

/** Without photos it renders an icon, or nothing when `isHiddenIfEmpty` is set. */
export default function EventCover({ event, height, isHiddenIfEmpty, style }) {
  const photoUrls = useRecords(
    useShallow((records) => selectPhotoUrls(records, event.reservations ?? [])),
  )
  if (photoUrls.length === 0) {
    return isHiddenIfEmpty ? null : (
      <Photo icon={PartyPopper} style={[styles.placeholder, { height }]} />
    )
  }
  return (
    <Stack row gap={2} style={style}>
      {photoUrls.map((url) => (
        <Photo key={url} url={url} style={[styles.photo, { height }]} />
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  // Centers the icon below the date that EventTile shows over the cover.
  placeholder: { paddingTop: 32 },
})
