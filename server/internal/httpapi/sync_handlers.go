package httpapi

import (
	"context"
	"time"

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
	return apigen.SyncRecords200JSONResponse{
		Presets:        result.Records[usersync.Presets],
		Follows:        result.Records[usersync.Follows],
		Positions:      result.Records[usersync.Positions],
		DownloadRules:  result.Records[usersync.DownloadRules],
		CustomStations: result.Records[usersync.CustomStations],
		Rejected:       convertRejections(result.Rejected),
		Cursor:         result.Cursor,
		HasMore:        result.HasMore,
		ServerTime:     convertTime(time.Now()),
	}, nil
}

func convertRejections(rejections []usersync.Rejection) []apigen.RejectedRecord {
	converted := make([]apigen.RejectedRecord, len(rejections))
	for index, rejection := range rejections {
		converted[index] = apigen.RejectedRecord{
			RecordType: string(rejection.RecordType),
			Index:      rejection.Index,
			Code:       rejection.Code,
			Message:    rejection.Message,
		}
		if rejection.Key != "" {
			converted[index].Key = &rejection.Key
		}
	}
	return converted
}
