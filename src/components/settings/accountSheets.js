// Opens the sheets for changing the password, and for leaving or deleting the workspace.
import { z } from 'zod'
import { passwordChangeSchema } from '../../../rules/schemas/accounts.js'
import { accountRequests } from '../../services/requests/accountRequests.js'
import { workspaceRequests } from '../../services/requests/workspaceRequests.js'
import { countUnsentWork } from '../../services/unsentWork.js'
import { openSheet } from '../../store/sheetStore.js'
import { showToast } from '../../store/toastStore.js'
import { CODE_INPUT_PROPS } from '../account/inputProps.js'
import PasswordField from '../account/PasswordField.js'
import { confirmRequest } from '../common/confirmRequest.js'
import FormSheet from '../common/FormSheet.js'
import { formatUnsentWork } from '../sync/formatUnsentWork.js'

const deletionFormSchema = z.object({
  confirmation: z.string().trim().toUpperCase().pipe(z.literal('DELETE', 'Type the word DELETE.')),
})

export const changePassword = () =>
  openSheet(FormSheet, {
    title: 'Change password',
    message: 'Your other devices will be signed out.',
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fields: [
      { as: PasswordField, name: 'currentPassword', label: 'Current password' },
      { as: PasswordField, name: 'newPassword', label: 'New password', isNew: true },
    ],
    async onSubmit(passwords, sendRequest) {
      await sendRequest(accountRequests.changePassword(passwords))
      showToast('Your password was changed.')
    },
  })

export async function confirmLeave(device, workspace) {
  const { scope } = device.sessionStore.getState().replica
  const unsentWork = formatUnsentWork(await countUnsentWork(device.services.storage, scope))
  const unsentWarning = unsentWork && ` ${unsentWork} on this device won’t be sent unless you do.`
  return confirmRequest({
    title: 'Leave this workspace?',
    message: `What you added stays with ${workspace.name}. You will need its invite code to come back.${unsentWarning}`,
    submitTitle: 'Leave',
    isDestructive: true,
    async onSubmit(values, sendRequest) {
      await sendRequest(workspaceRequests.leaveWorkspace())
      await device.refreshAccount()
    },
  })
}

export const confirmWorkspaceDeletion = (device, workspace) =>
  openSheet(FormSheet, {
    title: 'Delete this workspace?',
    message: `Every item, photo, event and receipt of ${workspace.name} will be deleted, for the whole team. It can’t be undone, so export what you need first.`,
    schema: deletionFormSchema,
    defaultValues: { confirmation: '' },
    fields: [{ name: 'confirmation', label: 'Type DELETE to confirm', ...CODE_INPUT_PROPS }],
    submitTitle: 'Delete everything',
    isDestructive: true,
    async onSubmit(values, sendRequest) {
      await sendRequest(workspaceRequests.deleteWorkspace())
      await device.refreshAccount()
      await device.discardStoredData(workspace.id)
      showToast('The workspace was deleted.')
    },
  })
