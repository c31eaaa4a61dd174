package: api
output: internal/api/api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # A strict handler cannot upgrade a connection, so the router mounts this operation itself.
  exclude-operation-ids: [StreamLiveEvents]
