// The toast message that is currently visible, if any.
import { create } from 'zustand'

export const useToastStore = create(() => ({ toast: null }))

export const showToast = (message) => useToastStore.setState({ toast: { message } })

export const dismissToast = () => useToastStore.setState({ toast: null })
