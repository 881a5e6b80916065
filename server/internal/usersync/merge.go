package usersync

import (
	"cmp"
	"time"
)

// maxRequestDelay bounds how long a request can be in transit while a later one overtakes it.
const maxRequestDelay = 5 * time.Minute

// mergeRecord returns the version to keep and whether it differs from stored.
func mergeRecord(stored, incoming record) (winner record, isChanged bool) {
	if isStaleClampedWrite(stored, incoming) || compareVersions(incoming, stored) <= 0 {
		return stored, false
	}
	incoming.clampedFromMs = cmp.Or(incoming.clampedFromMs, stored.clampedFromMs)
	return incoming, true
}

// compareVersions is a total order, so the winner does not depend on the order of arrival.
func compareVersions(first, second record) int {
	if first.updatedAtMs != second.updatedAtMs {
		return cmp.Compare(first.updatedAtMs, second.updatedAtMs)
	}
	if first.isDeleted != second.isDeleted {
		if first.isDeleted {
			return 1
		}
		return -1
	}
	return cmp.Compare(first.payload, second.payload)
}

// isStaleClampedWrite recognizes a repeated or overtaken write from a clock that runs ahead.
// Clamping gives such a write the time of its arrival, with which it would replace later edits.
func isStaleClampedWrite(stored, incoming record) bool {
	if stored.clampedFromMs == 0 {
		return false
	}
	isRepeated := cmp.Or(incoming.clampedFromMs, incoming.updatedAtMs) == stored.clampedFromMs
	isOvertaken := incoming.clampedFromMs != 0 && incoming.clampedFromMs < stored.clampedFromMs &&
		incoming.updatedAtMs-stored.updatedAtMs < maxRequestDelay.Milliseconds()
	return isRepeated || isOvertaken
}
