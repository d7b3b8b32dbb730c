// The HTTP client. A request is a plain object, so it can be sent now or stored in the outbox.
import axios from 'axios'
import { Refusal } from '../../rules/refusal.js'

const REQUEST_TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 180_000

const PAYLOAD_TOO_LARGE = { code: 'too_large', message: 'That is too large to send.' }

export const isOfflineError = (error) => error.code === 'offline'

/** True when the same request, with the same idempotency key, may succeed later. */
export const isRetryableError = ({ status }) =>
  status === undefined || status >= 500 || status === 429 || status === 401

const createOfflineError = () =>
  new Refusal('offline', 'Festoon can’t reach the server. Check your connection.')

function createResponseError({ status, data }) {
  const errorBody = data?.error ?? (status === 413 ? PAYLOAD_TOO_LARGE : undefined)
  // A response without `error.code` came from a proxy or a captive portal.
  if (!errorBody?.code) return createOfflineError()
  const { code, message, ...details } = errorBody
  return Object.assign(new Refusal(code, message, details), { status })
}

function createFormData(file) {
  const formData = new FormData()
  formData.append('file', file)
  return formData
}

export function createBackendClient(serverUrl) {
  const httpClient = axios.create({ baseURL: `${serverUrl}/api/v1`, proxy: false })

  /**
   * `request` is `{ method, path, body?, file?, idempotencyKey?, token?, workspaceId?, timeoutMs?,
   * onProgress? }`. Returns the response body. Throws a Refusal: the server's, or code `offline`.
   */
  async function sendRequest(request) {
    const { method, path, body, file, token, timeoutMs, onProgress } = request
    const response = await httpClient
      .request({
        method,
        url: path,
        data: file ? createFormData(file) : body,
        timeout: timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': request.idempotencyKey,
          'X-Workspace-Id': request.workspaceId,
        },
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      })
      .catch((error) => {
        throw error.response ? createResponseError(error.response) : createOfflineError()
      })
    if (typeof response.data !== 'object') throw createOfflineError()
    return response.data
  }

  return { serverUrl, sendRequest }
}
