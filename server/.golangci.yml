version: '2'
run:
  build-tags: [bench, conformance, faults, production]
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    [bodyclose, depguard, errorlint, exhaustive, gocognit, gosec, revive, testifylint, unconvert]
  settings:
    depguard:
      rules:
        product:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - { pkg: miyar.app/server/dev, desc: the product never imports the dev entry }
            - { pkg: miyar.app/server/test, desc: the product never imports fakes or fixtures }
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 25
  exclusions:
    presets: [std-error-handling, common-false-positives]
    rules:
      # The OpenAPI document describes each handler method.
      - { path: handler\.go, linters: [revive], text: exported method }
      - { linters: [revive], text: exported function New }
      # Sample data is seeded so that runs are repeatable.
      - { path: (_test\.go$|^test/|^dev/), linters: [gosec], text: G404 }
formatters:
  enable: [gofumpt, goimports]
  settings:
    goimports:
      local-prefixes: [miyar.app/server]
