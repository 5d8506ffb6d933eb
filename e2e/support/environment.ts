import { existsSync } from 'node:fs'
import path from 'node:path'

export interface DevServer {
  port: number
  url: string
  databaseUrl: string
}

/** The first of three consecutive ports: the main server, Metro and the clock server. */
const basePort = Number(process.env.E2E_PORT ?? 4300)

/** Each server gets a database named after its port, on the PostgreSQL server of DATABASE_URL. */
function describeServer(port: number): DevServer {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///')
  databaseUrl.pathname = `/cubby_e2e_${port}`
  return { port, url: `http://127.0.0.1:${port}`, databaseUrl: databaseUrl.href }
}

function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? []
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate))
}

/** Returns a zone without daylight saving time in which the current hour is 12. */
function getMiddayTimeZone(): string {
  const offsetHours = 12 - new Date().getUTCHours()
  // The sign of an Etc zone is the opposite of its UTC offset.
  return offsetHours === 0 ? 'UTC' : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`
}

/**
 * The zone of every device and event. A run starts at midday in it, so that no result depends on the time of day and
 * no test crosses midnight. The workers inherit the variable from the runner.
 */
export const testTimeZone = (process.env.E2E_TIME_ZONE ??= getMiddayTimeZone())
export const mainServer = describeServer(basePort)
export const appUrl = `http://localhost:${basePort + 1}`
export const clockServer = describeServer(basePort + 2)
export const chromiumPath = process.env.CHROMIUM_PATH ?? findChromium()
