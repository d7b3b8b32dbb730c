// A backend client that drops requests, drops responses and returns 503 at random.
import { Refusal } from '../../../rules/refusal.js'

const FAULT_PROBABILITY = 0.12

const createOfflineError = () => new Refusal('offline', 'Simulated network failure')
const createBusyError = () => Object.assign(new Refusal('busy', 'Simulated 503'), { status: 503 })

/** `ledger` records every outcome at the server, including those that the device never receives. */
export function createFaultyNetwork(backendClient, random, ledger) {
  const network = { isConnected: true, isReliable: false, sendRequest }

  function shouldInjectFault(faultName) {
    const shouldInject = !network.isReliable && random.nextBoolean(FAULT_PROBABILITY)
    if (shouldInject) ledger.incrementCounter(faultName)
    return shouldInject
  }

  async function sendRequest(request) {
    if (!network.isConnected || shouldInjectFault('droppedRequests')) throw createOfflineError()
    if (shouldInjectFault('serverErrors')) throw createBusyError()
    const responseBody = await ledger.trackRequest(request, backendClient.sendRequest(request))
    if (shouldInjectFault('droppedResponses')) throw createOfflineError()
    return responseBody
  }

  return network
}
