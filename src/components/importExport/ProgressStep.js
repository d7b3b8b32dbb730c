// Shown while the server commits the import, and then while its records sync to this device.
import Import from 'lucide-react-native/icons/import'
import { useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import { useConnection } from '../../hooks/useReplica.js'
import EmptyView from '../common/EmptyView.js'
import ProgressBar from '../common/ProgressBar.js'
import Screen from '../common/Screen.js'
import { IMPORT_TITLE } from './importText.js'

// The commit is one request, so it has a fixed share of the bar. Sync pages fill the remainder.
const COMMIT_START_PROGRESS = 0.1
const COMMIT_END_PROGRESS = 0.3

const TEXTS_BY_STEP = {
  saving: { title: 'Saving your items…', message: 'They are saved all together, or not at all.' },
  syncing: { title: 'Almost there…', message: 'Your items are saved, and coming to this device.' },
}

export default function ProgressStep({ importFlow }) {
  const palette = usePalette()
  const syncProgress = useConnection((state) => state.syncProgress)
  // `syncProgress` is 1 between syncs, so only its values below 1 describe this one.
  const [pageProgress, setPageProgress] = useState(0)
  if (syncProgress < 1 && syncProgress > pageProgress) setPageProgress(syncProgress)

  const progress =
    importFlow.step === 'saving'
      ? COMMIT_START_PROGRESS
      : COMMIT_END_PROGRESS + pageProgress * (1 - COMMIT_END_PROGRESS)
  return (
    <Screen title={IMPORT_TITLE} subtitle={importFlow.preview.fileName} contentWidth="form">
      <EmptyView icon={Import} {...TEXTS_BY_STEP[importFlow.step]}>
        <ProgressBar progress={progress} label="Importing" />
        <ActivityIndicator aria-hidden color={palette.subtle} />
      </EmptyView>
    </Screen>
  )
}
