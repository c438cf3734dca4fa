version: '2'
run:
  build-tags: [nomsgpack]
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - nilerr
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
  exclusions:
    presets:
      - std-error-handling
    rules:
      # gosec covers the release binary; the rest holds fixed secrets and starts processes by design.
      - linters: [gosec]
        path: _test\.go$|^(bench|dev|internal/apptest|internal/testenv)/
formatters:
  enable:
    - gofmt
    - gci
  settings:
    gci:
      sections: [standard, default, localmodule]
