// Helmet's headers, opened only as far as the web app needs.
import helmet from 'helmet'

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // Photos that wait in the queue are blobs, and printed pages carry theirs inline.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // A warehouse server may be reached over plain HTTP on the local network.
        upgradeInsecureRequests: null,
      },
    },
  })
