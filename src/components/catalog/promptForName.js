// Opens a sheet with one name field, to add or rename a category or a location.
import { renameSchema } from '../../../rules/schemas/catalog.js'
import { openSheet } from '../../store/sheetStore.js'
import FormSheet from '../common/FormSheet.js'

/** `buildRequest(name)` returns the request that saves the name. */
export const promptForName = ({ title, placeholder, currentName = '', buildRequest }) =>
  openSheet(FormSheet, {
    title,
    schema: renameSchema,
    defaultValues: { name: currentName },
    fields: [{ name: 'name', label: 'Name', placeholder, autoCorrect: false }],
    onSubmit: ({ name }, sendRequest) => sendRequest(buildRequest(name)),
  })
