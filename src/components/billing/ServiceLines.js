// An event's service lines, such as delivery and set-up, which hold no stock.
import { useReplica } from '../../hooks/useReplica.js'
import { billingRequests } from '../../services/requests/billingRequests.js'
import ChargeList from './ChargeList.js'

const MAX_SUGGESTIONS = 6
const STARTER_SUGGESTIONS = ['Delivery', 'Set-up', 'Collection'].map((name) => ({
  name,
  unitPrice: '',
}))

/** Returns the services of recently changed events, each at its latest price. */
function listRecentServices(events) {
  const servicesByName = new Map()
  for (const { services, revision } of events.values()) {
    for (const { name, unitPrice } of services) {
      const latestRevision = servicesByName.get(name)?.revision ?? 0
      if (revision > latestRevision) servicesByName.set(name, { name, unitPrice, revision })
    }
  }
  return [...servicesByName.values()].sort((first, second) => second.revision - first.revision)
}

export default function ServiceLines({ event }) {
  const { recordsStore } = useReplica()

  function getSuggestions() {
    const recentServices = listRecentServices(recordsStore.getState().events)
    return (recentServices.length > 0 ? recentServices : STARTER_SUGGESTIONS)
      .filter(({ name }) => !event.services.some((service) => service.name === name))
      .slice(0, MAX_SUGGESTIONS)
  }

  return (
    <ChargeList
      noun="service"
      charges={event.services}
      getSuggestions={getSuggestions}
      onEdit={(edit, sendRequest) => sendRequest(billingRequests.editService(event.id, edit))}
    />
  )
}
