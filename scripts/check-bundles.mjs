// Exports the production bundles for iOS and Android, prints their sizes, and fails when one contains dev or test code.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

const PLATFORMS = ['ios', 'android']
const FORBIDDEN_SOURCE_PATTERN = /mobile\/dev\/|mobile\/src\/testing\/|node_modules\/react-native-web\//

const projectDirectory = fileURLToPath(new URL('../mobile', import.meta.url))
// The Hermes compiler has no Linux build for Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

function exportBundles() {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform])
  execFileSync('npx', ['expo', 'export', ...platformFlags, '--source-maps', ...bytecodeFlags], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://cubby.example.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

function checkBundle(platform) {
  const directory = path.join(projectDirectory, 'dist/_expo/static/js', platform)
  const sourceMapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map'))
  )
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  if (!sources.some((source) => source.endsWith('mobile/src/root/App.tsx'))) {
    throw new Error(`${sourceMapPath} does not list mobile/src/root/App.tsx, so its paths cannot be checked`)
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
  if (forbiddenSources.length > 0) throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`)

  const bundlePath = sourceMapPath.replace(/\.map$/, '')
  const sizeMiB = (statSync(bundlePath).size / 2 ** 20).toFixed(2)
  console.log(`${platform}: ${sources.length} modules, ${sizeMiB} MiB (${path.extname(bundlePath)}), no dev code`)
}

exportBundles()
PLATFORMS.forEach(checkBundle)
