package: apigen
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
