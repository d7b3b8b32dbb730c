// Jest globalSetup. The server runs in a child process, because Jest cannot load its ES modules.
const { fork } = require('node:child_process')
const { once } = require('node:events')

module.exports = async () => {
  const serverProcess = fork(require.resolve('./serverProcess.js'))
  const [serverUrl] = await once(serverProcess, 'message')
  serverProcess.unref()
  serverProcess.channel.unref()
  process.env.TEST_SERVER_URL = serverUrl
  process.env.TZ = 'UTC'
}
