// The state of the import flow. `step` is 'file', 'columns', 'review', 'saving', 'syncing' or 'done'.
import { useState } from 'react'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useReplica } from '../../hooks/useReplica.js'
import { selectSpreadsheet } from '../../services/documentPicker.js'
import { importRequests } from '../../services/requests/importRequests.js'
import { showAffectedEvents } from '../booking/showAffectedEvents.js'

export function useSpreadsheetImport() {
  const replica = useReplica()
  const action = useAsyncAction()
  const commitAction = useAsyncAction()
  const [step, setStep] = useState('file')
  const [uploadProgress, setUploadProgress] = useState(null)
  const [preview, setPreview] = useState(null)
  const [fields, setFields] = useState([])
  const [confirmedRowNumbers, setConfirmedRowNumbers] = useState(new Set())
  const [summary, setSummary] = useState(null)
  const areFieldsEdited = preview?.columns.some(({ field }, index) => field !== fields[index])

  // Sent without an idempotency key: a preview is safe to repeat, and too large to store for replay.
  async function loadPreview(request) {
    const nextPreview = await replica.sendRequest(request)
    setPreview(nextPreview)
    setFields(nextPreview.columns.map((column) => column.field))
    setConfirmedRowNumbers(new Set())
    return nextPreview
  }

  const correctPreview = (corrections) =>
    loadPreview(importRequests.correctPreview(preview.id, corrections))

  async function uploadFile() {
    const file = await selectSpreadsheet()
    if (!file) return
    setUploadProgress(0)
    try {
      // The server must have this device's unsent items, or their rows would import as duplicates.
      await replica.syncChanges()
      await loadPreview(importRequests.uploadFile(file, setUploadProgress))
      setStep('columns')
    } finally {
      setUploadProgress(null)
    }
  }

  async function submitColumns() {
    const { blockingProblem } = areFieldsEdited ? await correctPreview({ fields }) : preview
    if (!blockingProblem) setStep('review')
  }

  async function commitImport(sendRequest) {
    const body = { confirmedRowNumbers: [...confirmedRowNumbers] }
    setStep('saving')
    try {
      return await sendRequest(importRequests.commitImport(preview.id, body))
    } catch (error) {
      setStep('review')
      if (error.code === 'preview_stale') await correctPreview({})
      throw error
    }
  }

  async function submitImport(sendRequest) {
    const nextSummary = await commitImport(sendRequest)
    setSummary(nextSummary)
    setStep('syncing')
    await replica.syncChanges()
    setStep('done')
    showAffectedEvents(replica, nextSummary.loweredItemIds)
  }

  // Running an action clears its error, which belongs to the step that the user is leaving.
  function goToStep(nextStep) {
    for (const { runAction } of [action, commitAction]) runAction(() => setStep(nextStep))
  }

  return {
    action,
    commitAction,
    step,
    uploadProgress,
    preview,
    fields,
    areFieldsEdited,
    confirmedRowNumbers,
    summary,
    setFields,
    setConfirmedRowNumbers,
    goToStep,
    chooseFile: () => action.runAction(uploadFile),
    applyCorrections: (corrections) => action.runAction(() => correctPreview(corrections)),
    submitColumns: () => action.runAction(submitColumns),
    submitImport: () => commitAction.runAction(submitImport),
  }
}
