package httpapi

import "time"

// getValueOrZero reads an optional property of a generated type.
func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// convertTime returns a time in UTC with the millisecond precision of JavaScript.
func convertTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Millisecond)
}
