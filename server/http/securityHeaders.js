// Helmet's headers, for the web app's pages and for API responses.
import helmet from 'helmet'

export const setPageSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Queued photos are blob: URLs, and printed pages embed theirs as data: URLs.
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // A warehouse server may be reached over plain HTTP on the local network.
      upgradeInsecureRequests: null,
    },
  },
})

// An API response is never HTML. Its policy allows nothing, so the headers that restrict a page's
// scripts, links and plugins are omitted.
export const setApiSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: { action: 'deny' },
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
})
