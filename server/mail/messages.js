// Builds the account and invitation e-mails. They are plain text, so user input is never markup.
import { formatInvitation } from '../../rules/invitation.js'
import { RESET_CODE_TTL_MINUTES } from '../../rules/schemas/accounts.js'

export const buildResetCodeMessage = ({ email, code }) => ({
  to: email,
  subject: 'Reset your Festoon password',
  text: [
    `Your reset code is ${code}`,
    `Enter it in Festoon to choose a new password. It works once, for the next ${RESET_CODE_TTL_MINUTES} minutes.`,
    'If you did not ask for it, ignore this e-mail. Your password has not changed.',
  ].join('\n\n'),
})

export const buildInvitationMessage = ({ email, senderEmail, workspace, appUrl }) => ({
  to: email,
  subject: `Join ${workspace.name} on Festoon`,
  text: `${formatInvitation(workspace, appUrl)}\n\nThis invitation was sent by ${senderEmail}.`,
})
