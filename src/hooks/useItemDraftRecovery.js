// Reopens the Item editor at startup when it left a draft. See services/itemDraftStorage.js.
import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { loadItemDraft } from '../services/itemDraftStorage.js'
import { useDevice } from './useDevice.js'
import { useReplica } from './useReplica.js'

export function useItemDraftRecovery() {
  const navigation = useNavigation()
  const { storage, crashReporter } = useDevice().services
  const { scope } = useReplica()

  useEffect(() => {
    async function reopenEditor() {
      const draft = await loadItemDraft(storage, scope)
      if (draft) navigation.navigate('ItemEditor', { itemId: draft.itemId })
    }
    reopenEditor().catch(crashReporter.reportError)
  }, [navigation, storage, crashReporter, scope])
}
