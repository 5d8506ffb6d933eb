import { appUrl } from './environment'

/** Requests the bundle once, so that a cold build counts against no test's timeout and a build error is shown. */
export default async function buildBundle(): Promise<void> {
  const html = await (await fetch(appUrl)).text()
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]
  if (!bundlePath) throw new Error(`page at ${appUrl} has no script: ${html.slice(0, 2000)}`)
  const response = await fetch(appUrl + bundlePath.replaceAll('&amp;', '&'))
  const body = await response.text()
  if (!response.ok) throw new Error(`bundle request returned status ${response.status}: ${body.slice(0, 2000)}`)
}
