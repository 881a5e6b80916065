package podcast

import (
	"errors"
	"fmt"
)

const cursorFormat = "%d_%d"

// ErrInvalidCursor reports a cursor that no page returned.
var ErrInvalidCursor = errors.New("cursor is not the nextCursor of a page")

// PageRequest selects up to Limit rows after Cursor, which is empty for the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is part of a list. NextCursor is empty on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor string
}

// sortKey is the position of a row in its list. Paging by it costs the same at any depth, and is stable under inserts.
type sortKey struct {
	primary   int64
	secondary int64
}

func (key sortKey) formatCursor() string {
	return fmt.Sprintf(cursorFormat, key.primary, key.secondary)
}

func parseCursor(cursor string) (sortKey, error) {
	// Sort keys are Unix times, ranks and counts. The bound keeps a forged one inside the range of a timestamp.
	const maxMagnitude = 1 << 36
	var key sortKey
	_, err := fmt.Sscanf(cursor, cursorFormat, &key.primary, &key.secondary)
	isInRange := -maxMagnitude < key.primary && key.primary < maxMagnitude
	if err != nil || !isInRange || key.formatCursor() != cursor {
		return sortKey{}, ErrInvalidCursor
	}
	return key, nil
}

// buildPage takes the result of a query for limit+1 rows, whose extra row shows that another page exists.
func buildPage[Row any](rows []Row, limit int, getSortKey func(Row) sortKey) Page[Row] {
	if len(rows) <= limit {
		return Page[Row]{Rows: rows}
	}
	return Page[Row]{Rows: rows[:limit], NextCursor: getSortKey(rows[limit-1]).formatCursor()}
}
