// Records what the simulated users did and what the server committed.
// Every item edit sets a unique `description`, which identifies it in a request body.

export function createLedger() {
  const editsByDescription = new Map()
  const userIdsByToken = new Map()
  const requestPromises = []
  const reportedErrors = []
  const counters = {}

  function incrementCounter(counterName) {
    counters[counterName] = (counters[counterName] ?? 0) + 1
  }

  /** `edit` is `{ itemId, deviceName, userId, expectedFields }`. */
  function addEdit(edit) {
    const description = `edit ${editsByDescription.size + 1}`
    editsByDescription.set(description, {
      ...edit,
      description,
      isAcknowledged: false,
      wasRejected: false,
      revisions: new Set(),
      senderIds: new Set(),
    })
    incrementCounter('edits')
    return editsByDescription.get(description)
  }

  async function recordOutcome(request, responsePromise) {
    const edit = editsByDescription.get(request.body?.description)
    edit?.senderIds.add(userIdsByToken.get(request.token))
    try {
      const responseBody = await responsePromise
      edit?.revisions.add(responseBody.revision)
      return responseBody
    } catch (error) {
      if (error.status === 401) incrementCounter('unauthorizedResponses')
      if (error.status === 404 && edit) {
        edit.wasRejected = true
        incrementCounter('rejections')
      }
      throw error
    }
  }

  function trackRequest(request, responsePromise) {
    requestPromises.push(recordOutcome(request, responsePromise))
    return requestPromises.at(-1)
  }

  return {
    counters,
    reportedErrors,
    userIdsByToken,
    bookings: [],
    deletedItemIds: new Set(),
    getEdits: () => [...editsByDescription.values()],
    addEdit,
    incrementCounter,
    trackRequest,
    recordReportedError: (error) => reportedErrors.push(error),
    waitForRequests: () => Promise.allSettled(requestPromises.splice(0)),
  }
}
