package usersync

import (
	"encoding/json"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const readChangesStatement = `
	SELECT revision, record_type, record_key, payload FROM sync_records
	WHERE account_id = ? AND revision > ? ORDER BY revision LIMIT ?`

// pullRecords returns the changes after cursor and all winners, each key once, within
// maxRecordsPerMessage. It removes from winners the keys that it finds among the changes.
func pullRecords(db *gorm.DB, accountID uuid.UUID, cursor string, winners map[recordID]record) (Result, error) {
	revision := parseCursor(accountID, cursor)
	rows, err := db.Raw(readChangesStatement, accountID, revision, maxRecordsPerMessage+1).Rows()
	if err != nil {
		return Result{}, err
	}
	defer rows.Close()

	result := Result{Records: make(map[RecordType][]json.RawMessage, len(recordTypes))}
	for _, recordType := range recordTypes {
		result.Records[recordType.name] = []json.RawMessage{}
	}
	remainingCount := maxRecordsPerMessage - len(winners)
	var rowRevision int64
	var rowType, rowKey string
	var payload []byte
	for rows.Next() {
		if err := rows.Scan(&rowRevision, &rowType, &rowKey, &payload); err != nil {
			return Result{}, err
		}
		id := recordID{RecordType(rowType), rowKey}
		if _, isWinner := winners[id]; isWinner {
			delete(winners, id)
		} else if remainingCount--; remainingCount < 0 {
			result.HasMore = true
			break
		}
		result.Records[id.recordType] = append(result.Records[id.recordType], payload)
		revision = rowRevision
	}
	for id, winner := range winners {
		result.Records[id.recordType] = append(result.Records[id.recordType], json.RawMessage(winner.payload))
	}
	result.Cursor = getCursorPrefix(accountID) + strconv.FormatInt(revision, 10)
	return result, rows.Err()
}

// parseCursor returns 0 for a cursor that this account did not receive, which restarts the pull.
func parseCursor(accountID uuid.UUID, cursor string) (revision int64) {
	text, isOwnCursor := strings.CutPrefix(cursor, getCursorPrefix(accountID))
	revision, err := strconv.ParseInt(text, 10, 64)
	if !isOwnCursor || err != nil {
		return 0
	}
	return revision
}

// getCursorPrefix returns the cursor's format version and its account.
func getCursorPrefix(accountID uuid.UUID) string {
	return "1." + accountID.String() + "."
}
