package httpapi

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/internal/httpapi/apigen"
)

const readinessTimeout = 2 * time.Second

var healthyResult = apigen.HealthResultJSONResponse{Status: "ok"}

type healthHandlers struct {
	db *gorm.DB
}

func (healthHandlers) GetLiveness(context.Context, apigen.GetLivenessRequestObject) (apigen.GetLivenessResponseObject, error) {
	return apigen.GetLiveness200JSONResponse{HealthResultJSONResponse: healthyResult}, nil
}

func (h healthHandlers) GetReadiness(ctx context.Context, _ apigen.GetReadinessRequestObject) (apigen.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := database.Ping(ctx, h.db); err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return apigen.GetReadiness200JSONResponse{HealthResultJSONResponse: healthyResult}, nil
}
