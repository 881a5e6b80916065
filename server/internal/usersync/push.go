package usersync

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

const sqlStateForeignKeyViolation = "23503"

const lockStateStatement = `
	INSERT INTO sync_states (account_id) VALUES (?)
	ON CONFLICT (account_id) DO UPDATE SET revision = sync_states.revision
	RETURNING revision, record_count`

// The LIMIT makes each key one index lookup. For a join, a cached plan could scan a large account.
const readRecordsStatement = `
	SELECT stored.* FROM unnest(?::text[], ?::text[]) AS submitted (record_type, record_key), LATERAL (
		SELECT record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload FROM sync_records
		WHERE account_id = ? AND record_type = submitted.record_type AND record_key = submitted.record_key
		LIMIT 1
	) AS stored`

const writeRecordsStatement = `
	WITH state AS (UPDATE sync_states SET revision = ?, record_count = ? WHERE account_id = ?)
	INSERT INTO sync_records (account_id, revision, record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload)
	SELECT ?::uuid, ?::bigint + row_index, record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload
	FROM unnest(?::text[], ?::text[], ?::bigint[], ?::bigint[], ?::boolean[], ?::text[])
		WITH ORDINALITY AS changed (record_type, record_key, updated_at_ms, clamped_from_ms, deleted, payload, row_index)
	ON CONFLICT (account_id, record_type, record_key) DO UPDATE SET
		revision = excluded.revision, updated_at_ms = excluded.updated_at_ms,
		clamped_from_ms = excluded.clamped_from_ms, deleted = excluded.deleted, payload = excluded.payload`

// syncState is an account's row in sync_states.
type syncState struct {
	accountID   uuid.UUID
	revision    int64
	recordCount int
}

// pushRecords merges the submissions in three statements, whatever their number and types.
// It returns the winning version of each accepted key.
func pushRecords(db *gorm.DB, accountID uuid.UUID, submissions []submission) (winners map[recordID]record, rejected []Rejection, err error) {
	if len(submissions) == 0 {
		return nil, nil, nil
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		state := syncState{accountID: accountID}
		if err := tx.Raw(lockStateStatement, accountID).Row().Scan(&state.revision, &state.recordCount); err != nil {
			return err
		}
		if winners, err = readRecords(tx, accountID, submissions); err != nil {
			return err
		}
		var changed []record
		changed, rejected = applySubmissions(&state, winners, submissions)
		return writeRecords(tx, state, changed)
	})
	if postgresErr, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError && postgresErr.Code == sqlStateForeignKeyViolation {
		return nil, nil, ErrAccountMissing
	}
	return winners, rejected, err
}

// applySubmissions merges into winners, counts new keys in state, and returns each changed record once.
func applySubmissions(state *syncState, winners map[recordID]record, submissions []submission) (changed []record, rejected []Rejection) {
	changedIndexByID := make(map[recordID]int, len(submissions))
	for _, submitted := range submissions {
		winner, isChanged := submitted.record, true
		if stored, isStored := winners[submitted.recordID]; isStored {
			winner, isChanged = mergeRecord(stored, submitted.record)
		} else if state.recordCount < maxRecordsPerAccount {
			state.recordCount++
		} else {
			message := fmt.Sprintf("the account has reached maxRecordsPerAccount=%d", maxRecordsPerAccount)
			rejected = append(rejected, Rejection{submitted.recordType, submitted.index, submitted.key, CodeAccountFull, message})
			continue
		}
		if !isChanged {
			continue
		}

		winners[winner.recordID] = winner
		if index, isListed := changedIndexByID[winner.recordID]; isListed {
			changed[index] = winner
		} else {
			changedIndexByID[winner.recordID] = len(changed)
			changed = append(changed, winner)
		}
	}
	return changed, rejected
}

func readRecords(tx *gorm.DB, accountID uuid.UUID, submissions []submission) (map[recordID]record, error) {
	rows, err := tx.Raw(readRecordsStatement,
		buildArray(submissions, func(item submission) string { return string(item.recordType) }),
		buildArray(submissions, func(item submission) string { return item.key }),
		accountID,
	).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	records := make(map[recordID]record, len(submissions))
	for rows.Next() {
		var stored record
		if err := rows.Scan(&stored.recordType, &stored.key, &stored.updatedAtMs, &stored.clampedFromMs, &stored.isDeleted, &stored.payload); err != nil {
			return nil, err
		}
		records[stored.recordID] = stored
	}
	return records, rows.Err()
}

func writeRecords(tx *gorm.DB, state syncState, records []record) error {
	if len(records) == 0 {
		return nil
	}
	// Revisions keep up with the clock, so after a backup is restored the new ones still exceed
	// the cursors that devices hold. Their order depends on the lock alone.
	baseRevision := max(state.revision, time.Now().UnixMicro())
	return tx.Exec(writeRecordsStatement,
		baseRevision+int64(len(records)), state.recordCount, state.accountID,
		state.accountID, baseRevision,
		buildArray(records, func(item record) string { return string(item.recordType) }),
		buildArray(records, func(item record) string { return item.key }),
		buildArray(records, func(item record) int64 { return item.updatedAtMs }),
		buildArray(records, func(item record) int64 { return item.clampedFromMs }),
		buildArray(records, func(item record) bool { return item.isDeleted }),
		buildArray(records, func(item record) string { return item.payload }),
	).Error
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
