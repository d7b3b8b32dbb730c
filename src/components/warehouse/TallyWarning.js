// Warns when a tally could not be stored, or may already have been saved.
import { useTallyState } from '../../hooks/useTally.js'
import { needsReconciliation } from '../../store/tallyStore.js'
import Banner from '../common/Banner.js'

export default function TallyWarning({ event }) {
  const isPersisted = useTallyState((state) => state.isPersisted)
  const mayBeSaved = useTallyState((state) =>
    needsReconciliation(state.tallies.get(event.id), event),
  )
  if (mayBeSaved) {
    return (
      <Banner
        color="caution"
        message="Your last Save may have gone through. Save again before you change anything: nothing is counted twice."
      />
    )
  }
  if (isPersisted) return null
  return (
    <Banner
      color="caution"
      message="This device is out of space. Save your count before you close the app."
    />
  )
}
