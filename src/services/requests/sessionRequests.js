// Request builders for authentication and for creating or joining a workspace.

export const sessionRequests = {
  signUp: (body) => ({ method: 'post', path: '/auth/sign-up', body }),
  signIn: (body) => ({ method: 'post', path: '/auth/sign-in', body }),
  signOut: () => ({ method: 'post', path: '/auth/sign-out' }),
  getAccount: () => ({ method: 'get', path: '/account' }),
  createWorkspace: (body) => ({ method: 'post', path: '/workspaces', body }),
  joinWorkspace: (body) => ({ method: 'post', path: '/workspaces/join', body }),
}
