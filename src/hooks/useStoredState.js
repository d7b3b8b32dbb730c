// Component state that is persisted on the device for one user in one workspace.
import { useEffect, useState } from 'react'
import { useDevice } from './useDevice.js'
import { useReplica } from './useReplica.js'

/** Returns `[value, setValue]`. `value` is null until a stored value has loaded. */
export function useStoredState(name) {
  const { storage, crashReporter } = useDevice().services
  const key = `preferences/${useReplica().scope}/${name}`
  const [value, setValue] = useState(null)

  useEffect(() => {
    storage
      .getValue(key)
      .then((storedValue) => setValue((currentValue) => currentValue ?? storedValue))
      .catch(crashReporter.reportError)
  }, [storage, crashReporter, key])

  function storeValue(nextValue) {
    setValue(nextValue)
    storage.setValue(key, nextValue).catch(crashReporter.reportError)
  }

  return [value, storeValue]
}
