package usersync

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilocycle.app/server/api"
)

const (
	maxRecordsPerMessage = 1000
	maxRecordsPerAccount = 200_000
)

// The codes of a Rejection.
const (
	CodeInvalidRecord = "invalid_record"
	CodeAccountFull   = "account_full"
)

var (
	// ErrTooManyRecords reports a request that the client must split.
	ErrTooManyRecords = fmt.Errorf("the request exceeds maxRecordsPerMessage=%d", maxRecordsPerMessage)
	// ErrAccountMissing reports an account that was deleted during the request.
	ErrAccountMissing = errors.New("the account does not exist")
)

// Request holds a device's changes as decoded JSON values, and the cursor of its last Result.
type Request struct {
	Cursor  string
	Records map[RecordType][]any
}

// Result holds the winning version of each accepted record and one page of later changes.
type Result struct {
	// Records has an entry for every record type, with the JSON text of each record.
	Records  map[RecordType][]string
	Rejected []Rejection
	Cursor   string
	HasMore  bool
}

// Rejection describes one record that was not stored.
type Rejection struct {
	RecordType RecordType
	Index      int
	Key        string
	Code       string
	Message    string
}

// submission is a valid record with its index in the request's list.
type submission struct {
	record
	index int
}

// Service stores and merges records.
type Service struct {
	db      *gorm.DB
	parsers []recordParser
}

// NewService returns a service that validates records against the OpenAPI document.
func NewService(db *gorm.DB) (*Service, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	service := &Service{db: db}
	for _, recordType := range recordTypes {
		schema := document.Components.Schemas[recordType.schemaName].Value
		service.parsers = append(service.parsers, recordParser{
			recordType:    recordType.name,
			keyProperty:   recordType.keyProperty,
			schema:        schema,
			propertyNames: slices.Sorted(maps.Keys(schema.Properties)),
		})
	}
	return service, nil
}

// Sync merges the request's records and returns what changed after its cursor. It returns only
// after the merge is committed.
func (service *Service) Sync(ctx context.Context, accountID uuid.UUID, request Request) (Result, error) {
	submissions, invalid, err := service.parseRequest(request)
	if err != nil {
		return Result{}, err
	}
	db := service.db.WithContext(ctx)
	pushed, err := pushRecords(db, accountID, submissions)
	if err != nil {
		return Result{}, fmt.Errorf("push records for account_id=%s: %w", accountID, err)
	}
	result, err := pullRecords(db, accountID, parseCursor(accountID, request.Cursor), pushed)
	if err != nil {
		return Result{}, fmt.Errorf("pull records for account_id=%s: %w", accountID, err)
	}
	result.Rejected = append(invalid, pushed.rejected...)
	return result, nil
}

// ListKeys returns the keys of an account's records of one type that are not deleted, most
// recently changed first. The keys of Follows are show ids.
func (service *Service) ListKeys(ctx context.Context, accountID uuid.UUID, recordType RecordType) ([]string, error) {
	var keys []string
	err := service.db.WithContext(ctx).Table("sync_records").
		Where("account_id = ? AND record_type = ? AND NOT deleted", accountID, recordType).
		Order("updated_at_ms DESC, record_key").Pluck("record_key", &keys).Error
	if err != nil {
		return nil, fmt.Errorf("list record_type=%s for account_id=%s: %w", recordType, accountID, err)
	}
	return keys, nil
}

func (service *Service) parseRequest(request Request) ([]submission, []Rejection, error) {
	recordCount := 0
	for _, values := range request.Records {
		recordCount += len(values)
	}
	if recordCount > maxRecordsPerMessage {
		return nil, nil, fmt.Errorf("%w: recordCount=%d", ErrTooManyRecords, recordCount)
	}

	now := time.Now()
	submissions := make([]submission, 0, recordCount)
	var rejected []Rejection
	for _, parser := range service.parsers {
		for index, value := range request.Records[parser.recordType] {
			parsed, err := parser.parse(value, now)
			if err != nil {
				rejected = append(rejected, Rejection{parser.recordType, index, parser.getKey(value), CodeInvalidRecord, err.Error()})
				continue
			}
			submissions = append(submissions, submission{parsed, index})
		}
	}
	return submissions, rejected, nil
}
