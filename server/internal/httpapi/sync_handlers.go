package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"time"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/usersync"
)

type syncHandlers struct {
	service *usersync.Service
}

func (h syncHandlers) SyncRecords(ctx context.Context, request apigen.SyncRecordsRequestObject) (apigen.SyncRecordsResponseObject, error) {
	result, err := h.service.Sync(ctx, getSession(ctx).Account.ID, usersync.Request{
		Cursor: getValueOrZero(request.Body.Cursor),
		Records: map[usersync.RecordType][]any{
			usersync.Presets:        request.Body.Presets,
			usersync.Follows:        request.Body.Follows,
			usersync.Positions:      request.Body.Positions,
			usersync.DownloadRules:  request.Body.DownloadRules,
			usersync.CustomStations: request.Body.CustomStations,
		},
	})
	if err != nil {
		return nil, err
	}
	return syncResponse(result), nil
}

// syncResponse writes a SyncResult. The records are stored as JSON, so it copies them into the
// body: passing them through encoding/json would take most of the time of a large pull.
type syncResponse usersync.Result

func (response syncResponse) VisitSyncRecordsResponse(c fiber.Ctx) error {
	envelope, err := json.Marshal(fiber.Map{
		"rejected":   convertSlice(response.Rejected, convertRejection),
		"cursor":     response.Cursor,
		"hasMore":    response.HasMore,
		"serverTime": convertTime(time.Now()),
	})
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	body := c.Response()
	body.AppendBody(bytes.TrimSuffix(envelope, []byte("}")))
	for recordType, payloads := range response.Records {
		body.AppendBodyString(`,"` + string(recordType) + `":[`)
		for index, payload := range payloads {
			if index > 0 {
				body.AppendBodyString(",")
			}
			body.AppendBodyString(payload)
		}
		body.AppendBodyString("]")
	}
	body.AppendBodyString("}")
	return nil
}

func convertRejection(rejection usersync.Rejection) apigen.RejectedRecord {
	return apigen.RejectedRecord{
		RecordType: string(rejection.RecordType),
		Index:      rejection.Index,
		Key:        getPointerOrNil(rejection.Key),
		Code:       rejection.Code,
		Message:    rejection.Message,
	}
}
