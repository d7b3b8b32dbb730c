// Access to the device object that App provides, and to its session store.
import { createContext, use } from 'react'
import { useStore } from 'zustand'

export const DeviceContext = createContext(null)

export const useDevice = () => use(DeviceContext)

export const useSession = (selector) => useStore(useDevice().sessionStore, selector)
