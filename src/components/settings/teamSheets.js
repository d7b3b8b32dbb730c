// Opens the sheets in which the Owner invites people and manages members.
import Crown from 'lucide-react-native/icons/crown'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { emailFormSchema } from '../../../rules/schemas/accounts.js'
import { workspaceRequests } from '../../services/requests/workspaceRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import { showToast } from '../../store/toastStore.js'
import { EMAIL_INPUT_PROPS } from '../account/inputProps.js'
import { confirmRequest } from '../common/confirmRequest.js'
import { showMenu } from '../common/dialogs.js'
import FormSheet from '../common/FormSheet.js'

export const inviteByEmail = () =>
  openSheet(FormSheet, {
    title: 'E-mail an invite',
    message: 'They get the invite code and the steps to join.',
    schema: emailFormSchema,
    defaultValues: { email: '' },
    fields: [{ ...EMAIL_INPUT_PROPS, autoComplete: 'off', enterKeyHint: 'send' }],
    submitTitle: 'Send invite',
    async onSubmit({ email }, sendRequest) {
      await sendRequest(workspaceRequests.sendInvitation({ email }))
      showToast(`Invite sent to ${email}.`)
    },
  })

export const confirmCodeRenewal = () =>
  confirmRequest({
    title: 'Get a new invite code?',
    message:
      'The current code stops working, also in invites you have sent. Everyone who has joined stays.',
    submitTitle: 'Replace the code',
    onSubmit: (values, sendRequest) => sendRequest(workspaceRequests.renewInviteCode()),
  })

const confirmOwnershipTransfer = ({ id, email }) =>
  confirmRequest({
    title: 'Hand over ownership?',
    message: `${email} will manage the business settings and the team, and you become a Member. Only they can hand it back.`,
    submitTitle: 'Hand over',
    async onSubmit(values, sendRequest) {
      await sendRequest(workspaceRequests.transferOwnership(id))
      showToast(`${email} is now the Owner.`)
    },
  })

const confirmMemberRemoval = ({ id, email }) =>
  confirmRequest({
    title: 'Remove this member?',
    message: `${email} loses access at once, and the invite code changes. The items and events they worked on stay.`,
    submitTitle: 'Remove',
    isDestructive: true,
    async onSubmit(values, sendRequest) {
      await sendRequest(workspaceRequests.removeMember(id))
      showToast(`${email} was removed.`)
    },
  })

export const showMemberMenu = (member) =>
  showMenu(member.email, [
    { title: 'Make Owner', icon: Crown, onPress: () => confirmOwnershipTransfer(member) },
    {
      title: 'Remove from workspace',
      icon: UserMinus,
      color: 'danger',
      onPress: () => confirmMemberRemoval(member),
    },
  ])
