// Random tokens, and the digests under which they are stored.
import { hash, randomBytes } from 'node:crypto'

export const randomToken = () => randomBytes(32).toString('base64url')

export const digest = (secret) => hash('sha256', secret, 'base64url')
