version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nilerr
    - noctx
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    errcheck:
      exclude-functions:
        - (*github.com/coder/websocket.Conn).CloseNow
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: cubby/server/dev
              desc: production code must not import dev code
    thelper:
      tb:
        name: false
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [cubby]
