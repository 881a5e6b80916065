package usersync

import (
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

const sqlStateForeignKeyViolation = "23503"

var errRevisionConflict = errors.New("the account's revision changed during the merge")

// syncState is an account's row in sync_states.
type syncState struct {
	accountID   uuid.UUID
	revision    int64
	recordCount int
}

// One statement reads the state and the records, so that both come from one snapshot. The LIMIT
// makes each key one index lookup: for a plain join, a cached plan could scan a large account.
const readRecordsStatement = `
	SELECT state.revision, state.record_count, coalesce(stored.record_type, ''), coalesce(stored.record_key, ''),
		coalesce(updated_at_ms, 0), coalesce(clamped_from_ms, 0), coalesce(deleted, false), coalesce(payload, '')
	FROM sync_states AS state
	CROSS JOIN unnest(?::text[], ?::text[]) AS submitted (record_type, record_key)
	LEFT JOIN LATERAL (
		SELECT * FROM sync_records
		WHERE account_id = state.account_id AND record_type = submitted.record_type AND record_key = submitted.record_key
		LIMIT 1
	) AS stored ON true
	WHERE state.account_id = ?`

// readRecords returns the account's state and the stored version of each submitted key that has one.
func readRecords(db *gorm.DB, accountID uuid.UUID, submissions []submission) (syncState, map[recordID]record, error) {
	state := syncState{accountID: accountID}
	rows, err := db.Raw(readRecordsStatement,
		buildArray(submissions, func(item submission) string { return string(item.recordType) }),
		buildArray(submissions, func(item submission) string { return item.key }),
		accountID,
	).Rows()
	if err != nil {
		return state, nil, err
	}
	defer rows.Close()

	records := make(map[recordID]record, len(submissions))
	var stored record
	for rows.Next() {
		err := rows.Scan(&state.revision, &state.recordCount,
			&stored.recordType, &stored.key, &stored.updatedAtMs, &stored.clampedFromMs, &stored.isDeleted, &stored.payload)
		if err != nil {
			return state, nil, err
		}
		if stored.key != "" {
			records[stored.recordID] = stored
		}
	}
	return state, records, rows.Err()
}

// The state query is a compare-and-swap. When it returns no row, no record is written.
const writeRecordsStatement = `
	WITH state AS (
		INSERT INTO sync_states (account_id, revision, record_count) VALUES (?, ?, ?)
		ON CONFLICT (account_id) DO UPDATE SET revision = excluded.revision, record_count = excluded.record_count
		WHERE sync_states.revision = ?
		RETURNING account_id, revision
	)
	INSERT INTO sync_records (account_id, revision, record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload)
	SELECT account_id, revision - ? + row_number, record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload
	FROM state, unnest(?::text[], ?::text[], ?::bigint[], ?::bigint[], ?::boolean[], ?::text[])
		WITH ORDINALITY AS changed (record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload, row_number)
	ON CONFLICT (account_id, record_type, record_key) DO UPDATE SET
		revision = excluded.revision, updated_at_ms = excluded.updated_at_ms,
		clamped_from_ms = excluded.clamped_from_ms, deleted = excluded.deleted, payload = excluded.payload`

// writeRecords stores records under consecutive revisions that end at newRevision. It returns
// errRevisionConflict if the account's revision is no longer that of state.
func writeRecords(db *gorm.DB, state syncState, newRevision int64, records []record) error {
	result := db.Exec(writeRecordsStatement,
		state.accountID, newRevision, state.recordCount, state.revision, len(records),
		buildArray(records, func(item record) string { return string(item.recordType) }),
		buildArray(records, func(item record) string { return item.key }),
		buildArray(records, func(item record) int64 { return item.updatedAtMs }),
		buildArray(records, func(item record) int64 { return item.clampedFromMs }),
		buildArray(records, func(item record) bool { return item.isDeleted }),
		buildArray(records, func(item record) string { return item.payload }),
	)
	if postgresErr, isPostgresError := errors.AsType[*pgconn.PgError](result.Error); isPostgresError && postgresErr.Code == sqlStateForeignKeyViolation {
		return ErrAccountMissing
	}
	if result.Error == nil && result.RowsAffected == 0 {
		return errRevisionConflict
	}
	return result.Error
}

// buildArray returns one field of items as a single array parameter. GORM would expand a slice
// into one parameter per element, and each length would need its own prepared statement.
func buildArray[Item, Element any](items []Item, getElement func(Item) Element) pgtype.Array[Element] {
	elements := make([]Element, len(items))
	for index, item := range items {
		elements[index] = getElement(item)
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1} //nolint:gosec // At most maxRecordsPerMessage.
	return pgtype.Array[Element]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
