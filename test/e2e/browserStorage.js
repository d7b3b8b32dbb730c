// Writes to the app's device storage in a page that has already loaded the app.
import { WALKTHROUGH_STORAGE_KEY } from '../../src/store/walkthroughStore.js'

// Runs in the page. The database and store names are the defaults of idb-keyval.
function putJson({ key, json }) {
  return new Promise((resolve) => {
    const openRequest = indexedDB.open('keyval-store')
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction('keyval', 'readwrite')
      transaction.objectStore('keyval').put(json, key)
      transaction.oncomplete = () => resolve()
    }
  })
}

export const setStoredValue = (page, key, value) =>
  page.evaluate(putJson, { key, json: JSON.stringify(value) })

export const markWalkthroughFinished = (page) =>
  setStoredValue(page, WALKTHROUGH_STORAGE_KEY, { stepIndex: null })
