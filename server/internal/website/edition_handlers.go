package website

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/brief"
)

const earlierEditionCount = 3

type editionContent struct {
	editionView
	CanonicalURL string
	// PendingDate is today's date when the home page has to show an older edition.
	PendingDate *time.Time
	// NewerDate is nil for the latest edition.
	NewerDate       *time.Time
	EarlierEditions []editionView
}

func (h handlers) sendLatestEdition(c fiber.Ctx) error {
	dates, err := h.services.Briefs.ListEditionDates(c.Context())
	if err != nil {
		return err
	}
	if len(dates) == 0 {
		return h.sendNoEditionPage(c, sectionBrief)
	}
	content, err := h.loadEditionContent(c.Context(), dates, 0)
	if err != nil {
		return err
	}
	if today := brief.GetEditionDate(time.Now()); content.Date.Before(today) {
		content.PendingDate = &today
	}
	return h.sendPage(c, editionPage, sectionBrief, content)
}

func (h handlers) sendDatedEdition(c fiber.Ctx) error {
	date, err := time.Parse(time.DateOnly, c.Params("date"))
	if err != nil {
		return fiber.ErrNotFound
	}
	dates, err := h.services.Briefs.ListEditionDates(c.Context())
	if err != nil {
		return err
	}
	index := slices.IndexFunc(dates, date.Equal)
	if index < 0 {
		return h.sendMissingDatePage(c, date)
	}
	content, err := h.loadEditionContent(c.Context(), dates, index)
	if err != nil {
		return err
	}
	return h.sendPage(c, editionPage, sectionEditions, content)
}

// loadEditionContent reads the edition of dates[index] and those before it. dates are newest first.
func (h handlers) loadEditionContent(ctx context.Context, dates []time.Time, index int) (editionContent, error) {
	edition, err := h.services.Briefs.GetEdition(ctx, dates[index])
	if err != nil {
		return editionContent{}, err
	}
	content := editionContent{editionView: convertEdition(edition)}
	content.CanonicalURL = h.publicURL.JoinPath(content.Path).String()
	if index > 0 {
		content.NewerDate = &dates[index-1]
	}

	earlierDates := dates[index+1:]
	for _, date := range earlierDates[:min(len(earlierDates), earlierEditionCount)] {
		earlierEdition, err := h.services.Briefs.GetEdition(ctx, date)
		if errors.Is(err, brief.ErrNotFound) {
			// The cleanup job removed it after the dates were read.
			continue
		}
		if err != nil {
			return editionContent{}, err
		}
		content.EarlierEditions = append(content.EarlierEditions, convertEdition(earlierEdition))
	}
	return content, nil
}

func (h handlers) sendEditionList(c fiber.Ctx) error {
	editions, err := h.services.Briefs.ListEditions(c.Context())
	if err != nil {
		return err
	}
	if len(editions) == 0 {
		return h.sendNoEditionPage(c, sectionEditions)
	}
	views := make([]editionView, len(editions))
	for index, edition := range editions {
		views[index] = convertEdition(edition)
	}
	return h.sendPage(c, editionListPage, sectionEditions, views)
}

func (h handlers) sendNoEditionPage(c fiber.Ctx, section string) error {
	return h.sendPage(c, messagePage, section, message{
		Indicator:   "Daily Brief",
		Title:       "Not on air yet",
		Icon:        "newspaper",
		Heading:     "The first edition is on its way",
		Text:        "Once a day, the Daily Brief sums up the main stories in a few minutes, with a link to each source.",
		ActionLabel: "Check again",
		ActionPath:  "/",
	})
}

func (h handlers) sendMissingDatePage(c fiber.Ctx, date time.Time) error {
	content := message{
		Indicator:   "Daily Brief",
		Title:       date.Format("2 January 2006"),
		Icon:        "newspaper",
		Heading:     "There’s no edition for this date",
		Text:        "Editions stay online for 30 days.",
		ActionLabel: "See all editions",
		ActionPath:  "/editions",
	}
	if !date.Before(brief.GetEditionDate(time.Now())) {
		content.Heading, content.Text = "This edition isn’t out yet", "A new one is published once a day."
	}
	return h.sendPage(c.Status(fiber.StatusNotFound), messagePage, sectionEditions, content)
}
