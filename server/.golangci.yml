version: '2'
run:
  timeout: 10m
linters:
  default: standard
  enable:
    - bodyclose
    - contextcheck
    - depguard
    - errorlint
    - gosec
    - misspell
    - nolintlint
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        fiber:
          files: ['!**/internal/httpapi/**', '!**/internal/website/**', '!**/cmd/**']
          deny:
            - pkg: github.com/gofiber/fiber
              desc: Only httpapi, website and the command know the HTTP framework.
        layers:
          files:
            - '**/internal/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/website/**'
            - '!**/internal/config/**'
          deny:
            - pkg: kilocycle.app/server/internal/httpapi
              desc: Handlers call features, never the reverse.
            - pkg: kilocycle.app/server/internal/website
              desc: Handlers call features, never the reverse.
            - pkg: kilocycle.app/server/internal/config
              desc: A feature declares its own settings and receives them in its constructor.
        test-helpers:
          files: ['!$test']
          deny:
            - pkg: kilocycle.app/server/internal/database/databasetest
              desc: The binary contains no test code.
            - pkg: kilocycle.app/server/internal/feed/feedtest
              desc: The binary contains no test code.
            - pkg: kilocycle.app/server/internal/expect
              desc: The binary contains no test code.
            - pkg: kilocycle.app/server/internal/newsroom/newsroomtest
              desc: The binary contains no test code.
            - pkg: kilocycle.app/server/internal/propertytest
              desc: The binary contains no test code.
            - pkg: kilocycle.app/server/internal/identity/identitytest
              desc: The binary contains no test code.
            - pkg: kilocycle.app/server/internal/mailer/mailertest
              desc: The binary contains no test code.
    errcheck:
      exclude-functions:
        - kilocycle.app/server/internal/database.Close
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: _test\.go
        linters: [contextcheck, gosec]
      # Handlers take their context from fiber.Ctx, which contextcheck does not recognize.
      - text: (NewApp|RegisterRoutes)->
        linters: [contextcheck]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [kilocycle.app/server]
issues:
  max-same-issues: 0
  max-issues-per-linter: 0
