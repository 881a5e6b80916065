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

// convertSlice never returns nil, which would be encoded as null.
func convertSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

// getPointerOrNil returns nil for the zero value.
func getPointerOrNil[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
