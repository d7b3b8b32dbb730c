// Whether the service worker has installed a newer web release than the one that is running.
import { create } from 'zustand'

export const useAppUpdateStore = create(() => ({ isUpdateReady: false }))

export const markUpdateReady = () => useAppUpdateStore.setState({ isUpdateReady: true })
