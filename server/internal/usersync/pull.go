package usersync

import (
	"maps"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const readChangesStatement = `
	SELECT revision, record_type, record_key, payload FROM sync_records
	WHERE account_id = ? AND revision > ? ORDER BY revision LIMIT ?`

// page collects a reply. It holds each key once, and at most maxRecordsPerMessage records.
type page struct {
	Result
	// revision is that of the last change in the page.
	revision int64
	// unlistedWinners must be in the reply even if no change of the page has their key.
	unlistedWinners map[recordID]record
}

// pullRecords returns the winners of a push and the changes after cursorRevision.
func pullRecords(db *gorm.DB, accountID uuid.UUID, cursorRevision int64, pushed pushResult) (Result, error) {
	reply := page{Result: Result{Records: map[RecordType][]string{}}, revision: cursorRevision, unlistedWinners: maps.Clone(pushed.winners)}
	for _, recordType := range recordTypes {
		reply.Records[recordType.name] = nil
	}

	if pushed.winners != nil && cursorRevision == pushed.previousRevision {
		// The device was up to date, so the only changes are its own.
		reply.revision = pushed.revision
	} else if err := reply.addChanges(db, accountID); err != nil {
		return Result{}, err
	}
	for id, winner := range reply.unlistedWinners {
		reply.Records[id.recordType] = append(reply.Records[id.recordType], winner.payload)
	}
	reply.Cursor = getCursorPrefix(accountID) + strconv.FormatInt(reply.revision, 10)
	return reply.Result, nil
}

func (reply *page) addChanges(db *gorm.DB, accountID uuid.UUID) error {
	rows, err := db.Raw(readChangesStatement, accountID, reply.revision, maxRecordsPerMessage+1).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	remainingCount := maxRecordsPerMessage - len(reply.unlistedWinners)
	var revision int64
	var recordType, key, payload string
	for rows.Next() {
		if err := rows.Scan(&revision, &recordType, &key, &payload); err != nil {
			return err
		}
		id := recordID{RecordType(recordType), key}
		if _, isWinner := reply.unlistedWinners[id]; isWinner {
			delete(reply.unlistedWinners, id)
		} else if remainingCount--; remainingCount < 0 {
			reply.HasMore = true
			break
		}
		reply.Records[id.recordType] = append(reply.Records[id.recordType], payload)
		reply.revision = revision
	}
	return rows.Err()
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
