package: adminapi
output: adminapi.gen.go
generate:
  models: true
  # Not a strict server: the upload and the WebSocket need the connection.
  gin-server: true
  client: true
compatibility:
  always-prefix-enum-values: true
output-options:
  include-tags: [admin]
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
