// Request builders for a workspace's settings and members.

// The server responds only after the SMTP server has accepted the message.
const INVITATION_TIMEOUT_MS = 45_000

export const workspaceRequests = {
  patchWorkspace: (body) => ({ method: 'patch', path: '/workspace', body, kind: 'workspaces' }),
  deleteWorkspace: () => ({ method: 'delete', path: '/workspace' }),
  leaveWorkspace: () => ({ method: 'post', path: '/workspace/leave' }),
  renewInviteCode: () => ({ method: 'post', path: '/workspace/invite-code', kind: 'workspaces' }),
  sendInvitation: (body) => ({
    method: 'post',
    path: '/workspace/invitations',
    body,
    timeoutMs: INVITATION_TIMEOUT_MS,
  }),
  removeMember: (memberId) => ({ method: 'delete', path: `/members/${memberId}`, kind: 'members' }),
  transferOwnership: (memberId) => ({
    method: 'post',
    path: `/members/${memberId}/ownership`,
    kind: 'workspaces',
  }),
}
