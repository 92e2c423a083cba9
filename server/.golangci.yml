version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nilerr
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - { pkg: boothnote.app/server/dev, desc: production code links no fake }
            - { pkg: boothnote.app/server/test, desc: production code links no test helper }
        domain:
          files: ['**/server/internal/**', '!**/internal/app/**', '!**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: boothnote.app/server/internal/httpapi, desc: handlers call domain code }
            - { pkg: boothnote.app/server/internal/app$, desc: only entry points use the wiring }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [boothnote.app/server]
