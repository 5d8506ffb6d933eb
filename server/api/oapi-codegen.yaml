package: api
output: api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [SMS, IDs]
  skip-prune: true
  nullable-type: true
  type-mapping:
    string:
      formats:
        email:
          type: string
