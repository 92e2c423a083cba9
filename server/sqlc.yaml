version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: postgres
        out: internal/postgres
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        query_parameter_limit: 3
        overrides:
          - { db_type: uuid, go_type: string }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int2, go_type: int }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
