// Opens the sheets in which the Owner edits one workspace setting.
import { z } from 'zod'
import { typedNumber } from '../../../rules/schemas/typed.js'
import { workspaceChangesSchema } from '../../../rules/schemas/workspace.js'
import { workspaceRequests } from '../../services/requests/workspaceRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import FormSheet from '../common/FormSheet.js'
import PhotoField from '../common/PhotoField.js'
import CurrencySheet from './CurrencySheet.js'

const taxFormSchema = z.object({ taxPct: typedNumber(workspaceChangesSchema.shape.taxPct, 0) })

// Until the request is sent, `logoUrl` may be a local photo name, which the API schema rejects.
const logoFormSchema = z.object({ logoUrl: z.string().nullable() })

const openSettingSheet = ({ field, value, ...sheetProps }) =>
  openSheet(FormSheet, {
    schema: workspaceChangesSchema,
    defaultValues: { [field.name]: value },
    fields: [field],
    onSubmit: (changes, sendRequest) => sendRequest(workspaceRequests.patchWorkspace(changes)),
    ...sheetProps,
  })

export const editName = ({ name }) =>
  openSettingSheet({
    title: 'Business name',
    message: 'It heads your receipts and quotes.',
    value: name,
    field: { name: 'name', label: 'Name', autoCapitalize: 'words', enterKeyHint: 'done' },
  })

export const editLogo = ({ logoUrl }) =>
  openSettingSheet({
    title: 'Business logo',
    message: 'It is printed beside your name on receipts and quotes.',
    schema: logoFormSchema,
    value: logoUrl,
    field: { name: 'logoUrl', label: 'Logo', as: PhotoField, contentFit: 'contain' },
  })

export const editCurrency = ({ currency }) =>
  openSheet(CurrencySheet, {
    message: 'Prices aren’t converted. Saved receipts keep their own currency.',
    selectedCode: currency,
    onSelect: (code, sendRequest) =>
      sendRequest(workspaceRequests.patchWorkspace({ currency: code })),
  })

export const editTax = ({ taxPct }) =>
  openSettingSheet({
    title: 'Default tax',
    message: 'Receipts and quotes start with this rate. You can change it on each one.',
    schema: taxFormSchema,
    value: String(taxPct),
    field: { name: 'taxPct', label: 'Tax %', inputMode: 'decimal', selectTextOnFocus: true },
  })

export const editAddress = ({ address }) =>
  openSettingSheet({
    title: 'Business address',
    message: 'It is printed under your name, with the line breaks you type.',
    value: address,
    field: { name: 'address', label: 'Address', multiline: true, autoCapitalize: 'words' },
  })

export const editContact = ({ contact }) =>
  openSettingSheet({
    title: 'Contact details',
    message: 'How clients reach you: a phone number, an e-mail address or a website.',
    value: contact,
    field: { name: 'contact', label: 'Contact', multiline: true, autoCapitalize: 'none' },
  })

export const editTerms = ({ terms }) =>
  openSettingSheet({
    title: 'Your terms',
    message: 'They are printed at the end, such as when payment is due and what damage costs.',
    value: terms,
    field: { name: 'terms', label: 'Terms', multiline: true },
  })
