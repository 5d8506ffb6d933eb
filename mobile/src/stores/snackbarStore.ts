import { create } from 'zustand'

interface Snackbar {
  message: string
  /** Adds an "Undo" button. */
  onUndo?: () => void
}

export const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }))

/** Shows a short confirmation above the tab bar, replacing the current one. */
export function showSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState({ snackbar })
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null })
}
