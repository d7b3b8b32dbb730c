// The `dataSet` values that mark a view as a scope for navigation/keyboardFocus.js.
// The first heading in a scope needs `tabIndex={-1}`, because it receives the initial focus.

export const FOCUS_SCOPES = {
  screen: { focusScope: 'screen' },
  overlay: { focusScope: 'overlay' },
}
