// The invitation text, shared by the server's e-mail and the app's share sheet.

/** `appUrl` is undefined when the server has no PUBLIC_URL. */
export function formatInvitation({ name, inviteCode }, appUrl) {
  const firstStep = appUrl ? `Open the Festoon app or ${appUrl}` : 'Open the Festoon app'
  return [
    `You are invited to join ${name} on Festoon.`,
    '',
    `1. ${firstStep} and create an account.`,
    '2. Choose "Join with an invite code".',
    `3. Enter the code ${inviteCode}`,
  ].join('\n')
}
