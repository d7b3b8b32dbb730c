// Whether the server has SMTP configured. It is assumed to until the server responds.
import { useServerQuery } from './useServerQuery.js'

export const useCanSendMail = () => useServerQuery('/auth/capabilities').data?.canSendMail ?? true
