// One of the sample's people, calling the API.
import axios from 'axios'

export function createClient(url, { email, password }) {
  let session = null

  const request = (method) => async (path, data) => {
    const reply = await axios({
      method,
      url: `${url}/api/v1${path}`,
      data,
      headers: session ? { Authorization: `Bearer ${session.token}` } : {},
      proxy: false,
      validateStatus: null,
    })
    if (reply.status >= 300) {
      throw new Error(`The sample’s ${method} ${path} failed: ${JSON.stringify(reply.data)}`)
    }
    return reply.data
  }
  const post = request('post')
  const enter = (path) => async () => (session = await post(path, { email, password }))

  return {
    post,
    get: request('get'),
    patch: request('patch'),
    signUp: enter('/auth/sign-up'),
    signIn: enter('/auth/sign-in'),
  }
}
