package httpapi

import (
	"context"

	"kilocycle.app/server/internal/crash"
	"kilocycle.app/server/internal/httpapi/apigen"
)

type crashHandlers struct {
	service *crash.Service
}

func (h crashHandlers) ReportCrash(ctx context.Context, request apigen.ReportCrashRequestObject) (apigen.ReportCrashResponseObject, error) {
	err := h.service.SaveReport(ctx, GetClientIP(ctx), crash.Report{
		Name:           request.Body.Name,
		Message:        request.Body.Message,
		Stack:          getValueOrZero(request.Body.Stack),
		ComponentStack: getValueOrZero(request.Body.ComponentStack),
		IsFatal:        request.Body.IsFatal,
		AppVersion:     request.Body.AppVersion,
		Platform:       request.Body.Platform,
		OSVersion:      getValueOrZero(request.Body.OsVersion),
		OccurredAt:     request.Body.OccurredAt,
	})
	if err != nil {
		return nil, err
	}
	return apigen.ReportCrash204Response{}, nil
}
