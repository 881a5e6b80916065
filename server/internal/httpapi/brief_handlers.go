package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"hash/crc32"
	"net/http"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/httpapi/apigen"
)

const (
	// The lifetime is short because /brief/today names another edition after midnight.
	editionCacheControl = "public, max-age=60"
	audioCacheControl   = "public, max-age=86400, immutable"
)

type briefHandlers struct {
	briefs    *brief.Service
	publicURL url.URL
}

// registerRoutes must be called before the generated routes are registered, since it adds a header to two of them.
func (h briefHandlers) registerRoutes(router fiber.Router) {
	router.Get("/brief/:date", setEditionCacheControl)
	router.Get("/brief/stories/:id/audio.mp3", h.sendStoryAudio)
}

func (h briefHandlers) GetTodayBrief(ctx context.Context, _ apigen.GetTodayBriefRequestObject) (apigen.GetTodayBriefResponseObject, error) {
	edition, err := h.briefs.GetEdition(ctx, time.Now())
	if err != nil {
		return nil, translateBriefError(err)
	}
	return apigen.GetTodayBrief200JSONResponse{BriefResultJSONResponse: h.convertEdition(edition)}, nil
}

func (h briefHandlers) GetBrief(ctx context.Context, request apigen.GetBriefRequestObject) (apigen.GetBriefResponseObject, error) {
	edition, err := h.briefs.GetEdition(ctx, request.Date.Time)
	if err != nil {
		return nil, translateBriefError(err)
	}
	return apigen.GetBrief200JSONResponse{BriefResultJSONResponse: h.convertEdition(edition)}, nil
}

// sendStoryAudio leaves Range, If-Range and HEAD to net/http.
func (h briefHandlers) sendStoryAudio(c fiber.Ctx) error {
	audio, err := h.briefs.GetStoryAudio(c.Context(), c.Params("id"))
	if err != nil {
		return translateBriefError(err)
	}
	return adaptor.HTTPHandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set(fiber.HeaderContentType, "audio/mpeg")
		writer.Header().Set(fiber.HeaderCacheControl, audioCacheControl)
		// If-Range needs a strong validator, and the ETag middleware writes weak ones.
		writer.Header().Set(fiber.HeaderETag, fmt.Sprintf(`"%d-%08x"`, len(audio), crc32.ChecksumIEEE(audio)))
		http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(audio))
	})(c)
}

func setEditionCacheControl(c fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	c.Set(fiber.HeaderCacheControl, editionCacheControl)
	return nil
}

func (h briefHandlers) convertEdition(edition brief.Edition) apigen.BriefResultJSONResponse {
	return apigen.BriefResultJSONResponse{
		Date:        openapitypes.Date{Time: edition.Date},
		GeneratedAt: convertTime(edition.GeneratedAt),
		Stories:     convertSlice(edition.Stories, h.convertStory),
	}
}

func (h briefHandlers) convertStory(story brief.Story) apigen.BriefStory {
	var audioURL string
	if story.HasAudio {
		audioURL = h.publicURL.JoinPath(story.GetAudioPath()).String()
	}
	return apigen.BriefStory{
		ID:          story.ID,
		Order:       story.Order,
		Headline:    story.Headline,
		SummaryText: story.SummaryText,
		AudioURL:    getPointerOrNil(audioURL),
		DurationSec: story.DurationSec,
		SourceName:  story.SourceName,
		SourceURL:   story.SourceURL,
	}
}

func translateBriefError(err error) error {
	if errors.Is(err, brief.ErrNotFound) {
		return newAPIError(fiber.StatusNotFound, codeNotFound, brief.ErrNotFound)
	}
	return err
}
