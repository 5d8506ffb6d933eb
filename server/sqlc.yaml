version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/db/queries
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_batch_file_name: batch.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        output_files_suffix: .gen
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        initialisms: [id, url]
        # initialisms would spell a plural as IDS, so each plural column or parameter is listed here.
        rename:
          blocked_user_ids: BlockedUserIDs
          blocker_ids: BlockerIDs
          child_ids: ChildIDs
          commenter_ids: CommenterIDs
          event_ids: EventIDs
          group_ids: GroupIDs
          household_ids: HouseholdIDs
          ids: IDs
          invited_household_ids: InvitedHouseholdIDs
          link_urls: LinkURLs
          notification_ids: NotificationIDs
          option_ids: OptionIDs
          post_ids: PostIDs
          previous_household_ids: PreviousHouseholdIDs
          recipient_ids: RecipientIDs
          restricted_event_ids: RestrictedEventIDs
          retried_ids: RetriedIDs
          sent_ids: SentIDs
          series_ids: SeriesIDs
          sign_up_ids: SignUpIDs
          upload_ids: UploadIDs
          user_ids: UserIDs
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { db_type: date, go_type: time.Time }
          - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          # sqlc names an integer type in three ways, depending on whether it is a column, a cast or an expression.
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int4, go_type: int }
          - { db_type: int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: integer, go_type: int }
          - { db_type: integer, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: pg_catalog.int2, go_type: int }
          - { db_type: pg_catalog.int2, nullable: true, go_type: { type: int, pointer: true } }
