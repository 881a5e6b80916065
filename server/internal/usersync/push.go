package usersync

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// pushResult is the outcome of a committed merge. It is zero when nothing was submitted.
type pushResult struct {
	// winners holds the current version of each accepted key.
	winners  map[recordID]record
	rejected []Rejection
	// The account's revision before and after the merge.
	previousRevision, revision int64
}

// pushRecords merges the submissions with one read and one write, whatever their number and types.
// It starts over if another push to the account commits between the two.
func pushRecords(db *gorm.DB, accountID uuid.UUID, submissions []submission) (pushResult, error) {
	if len(submissions) == 0 {
		return pushResult{}, nil
	}
	for {
		result, err := attemptPush(db, accountID, submissions)
		if !errors.Is(err, errRevisionConflict) {
			return result, err
		}
	}
}

func attemptPush(db *gorm.DB, accountID uuid.UUID, submissions []submission) (pushResult, error) {
	state, winners, err := readRecords(db, accountID, submissions)
	if err != nil {
		return pushResult{}, err
	}
	changed, rejected := applySubmissions(&state, winners, submissions)
	result := pushResult{winners: winners, rejected: rejected, previousRevision: state.revision, revision: state.revision}
	if len(changed) == 0 {
		return result, nil
	}
	// Revisions keep up with the clock, so after a backup is restored the new ones still exceed
	// the cursors that devices hold. Their order does not depend on the clock.
	result.revision = max(state.revision, time.Now().UnixMicro()) + int64(len(changed))
	return result, writeRecords(db, state, result.revision, changed)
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
