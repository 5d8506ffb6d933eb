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

export const mainServer = describeServer(basePort)
export const appUrl = `http://localhost:${basePort + 1}`
export const clockServer = describeServer(basePort + 2)
export const chromiumPath = process.env.CHROMIUM_PATH ?? findChromium()
