// Request builders for passwords and account deletion.

export const accountRequests = {
  requestResetCode: (body) => ({ method: 'post', path: '/auth/forgot-password', body }),
  resetPassword: (body) => ({ method: 'post', path: '/auth/reset-password', body }),
  changePassword: (body) => ({ method: 'post', path: '/account/password', body }),
  deleteAccount: (body) => ({ method: 'post', path: '/auth/delete-account', body }),
}
