// Reads the server's settings from the environment, and names any that are wrong.
import { existsSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'

const WEB_FOLDER = fileURLToPath(new URL('../dist', import.meta.url))

const count = (message, max = Number.MAX_SAFE_INTEGER) =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= max, message)
    .transform(Number)

const environment = z.object({
  PORT: count('must be a port number', 65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z.string().default('data'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an smtp or smtps address, with its password percent-encoded',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TRUST_PROXY: count('must be the number of proxies in front').default(0),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: count('must be the number of backups to keep').default(14),
  REQUESTS_PER_MINUTE: count('must be a whole number, or 0 for no limit').default(30_000),
})

export function readSettings(variables) {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '')
  const { data, error } = environment.safeParse(Object.fromEntries(nonEmptyEntries))
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'))
  if (data.SMTP_URL && !data.MAIL_FROM)
    throw new Error('MAIL_FROM must be set when SMTP_URL is set')
  return {
    port: data.PORT,
    host: data.HOST,
    dataFolder: resolve(data.DATA_DIR),
    databaseFile: resolve(data.DATA_DIR, 'festoon.db'),
    photoFolder: resolve(data.DATA_DIR, 'photos'),
    backupFolder: resolve(data.BACKUP_DIR ?? join(data.DATA_DIR, 'backups')),
    backupsKept: data.BACKUP_KEEP,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    webFolder: existsSync(`${WEB_FOLDER}/index.html`) ? WEB_FOLDER : null,
  }
}
