package podcast

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	showColumns = `id, feed_url, title, publisher, category, region, description, artwork_url, website_url,
		episode_count, is_listed, directory_rank`
	// An exact title comes first, then one that starts with the query, then one that has it at the start of a word.
	matchRankExpression = `CASE
		WHEN search_title = ? THEN 0
		WHEN starts_with(search_title, ?) THEN 1
		WHEN strpos(search_title, ?) > 0 THEN 2
		ELSE 3 END`
)

// ShowFilter narrows the directory. An empty field matches every show.
type ShowFilter struct {
	Category string
	Region   string
	Query    string
}

// Facet is a category or a region.
type Facet struct {
	Name        string
	ShowCount   int
	ArtworkURLs []string `gorm:"column:artwork_urls;serializer:json"`
}

type rankedShow struct {
	Show
	MatchRank     int64
	DirectoryRank int64
}

// GetShow returns a listed or unlisted show, or ErrNotFound.
func (service *Service) GetShow(ctx context.Context, showID string) (Show, error) {
	var show Show
	if err := selectReadShows(service.db.WithContext(ctx)).Take(&show, "id = ?", showID).Error; err != nil {
		return Show{}, fmt.Errorf("read show: %w", translateNotFound(err))
	}
	return show, service.recordRequests(ctx, show)
}

// selectReadShows leaves out the directory entries whose feed has never been read.
func selectReadShows(db *gorm.DB) *gorm.DB {
	return db.Select(showColumns).Where("episode_count > 0")
}

// ListShows returns listed shows: the best matches first, and otherwise in directory order.
func (service *Service) ListShows(ctx context.Context, filter ShowFilter, request PageRequest) (Page[Show], error) {
	var after *sortKey
	if request.Cursor != "" {
		key, err := parseCursor(request.Cursor)
		if err != nil {
			return Page[Show]{}, err
		}
		after = &key
	}

	var rows []rankedShow
	if err := buildShowQuery(service.db.WithContext(ctx), filter, after).Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return Page[Show]{}, fmt.Errorf("list shows: %w", err)
	}
	rankedPage := buildPage(rows, request.Limit, func(row rankedShow) sortKey { return sortKey{row.MatchRank, row.DirectoryRank} })
	page := Page[Show]{NextCursor: rankedPage.NextCursor}
	for _, row := range rankedPage.Rows {
		page.Rows = append(page.Rows, row.Show)
	}
	return page, nil
}

// buildShowQuery selects the shows after a sort key, or from the start when after is nil.
func buildShowQuery(db *gorm.DB, filter ShowFilter, after *sortKey) *gorm.DB {
	// GORM makes no condition of an empty field.
	query := db.Model(&Show{}).Where("is_listed").Where(&Show{Category: filter.Category, Region: filter.Region})
	if strings.TrimSpace(filter.Query) == "" {
		if after != nil {
			query = query.Where("directory_rank > ?", after.secondary)
		}
		return query.Select(showColumns).Order("directory_rank")
	}

	words := splitSearchWords(filter.Query)
	phrase := strings.Join(words, " ")
	matchRank := gorm.Expr(matchRankExpression, phrase, phrase, " "+phrase)
	if after != nil {
		query = query.Where("(?::bigint, directory_rank) > (?, ?)", matchRank, after.primary, after.secondary)
	}
	return query.Select(showColumns+", ? AS match_rank", matchRank).
		Where("search_words @@ ?::tsquery", formatSearchQuery(words)).
		Order("match_rank, directory_rank")
}

// ListCategories returns the categories that have listed shows, by name.
func (service *Service) ListCategories(ctx context.Context) ([]Facet, error) {
	return service.listFacets(ctx, "category")
}

// ListRegions returns the regions that have listed shows, by name.
func (service *Service) ListRegions(ctx context.Context) ([]Facet, error) {
	return service.listFacets(ctx, "region")
}

func (service *Service) listFacets(ctx context.Context, columnName string) ([]Facet, error) {
	var facets []Facet
	err := service.db.WithContext(ctx).Raw(`
		SELECT name, show_count, to_json(ARRAY(
			SELECT artwork_url FROM shows
			WHERE is_listed AND @column = facets.name AND artwork_url <> ''
			ORDER BY directory_rank LIMIT 4
		)) AS artwork_urls
		FROM (SELECT @column AS name, count(*) AS show_count FROM shows WHERE is_listed GROUP BY 1) AS facets
		ORDER BY lower(name)`, map[string]any{"column": clause.Column{Name: columnName}}).Scan(&facets).Error
	if err != nil {
		return nil, fmt.Errorf("list facets column=%s: %w", columnName, err)
	}
	return facets, nil
}
