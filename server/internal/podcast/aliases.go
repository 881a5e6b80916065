package podcast

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// changeAliases runs change in a transaction that excludes every other one that assigns URLs to shows,
// so that two requests for one new feed cannot create two shows.
func (service *Service) changeAliases(ctx context.Context, change func(tx *gorm.DB) error) error {
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('feed_aliases'))").Error; err != nil {
			return fmt.Errorf("lock feed aliases: %w", err)
		}
		return change(tx)
	})
}

// findShowIDs returns the show id of each URL in feedURLs, or "" for an unknown one.
func findShowIDs(db *gorm.DB, feedURLs []string) ([]string, error) {
	urlHashes := make([]string, len(feedURLs))
	for index, feedURL := range feedURLs {
		urlHashes[index] = hashFeedURL(feedURL)
	}
	showIDByHash := map[string]string{}
	for batch := range slices.Chunk(urlHashes, batchRowCount) {
		var aliases []feedAlias
		if err := db.Where("url_hash IN ?", batch).Find(&aliases).Error; err != nil {
			return nil, fmt.Errorf("read feed aliases: %w", err)
		}
		for _, alias := range aliases {
			showIDByHash[alias.URLHash] = alias.ShowID
		}
	}

	showIDs := make([]string, len(feedURLs))
	for index, urlHash := range urlHashes {
		showIDs[index] = showIDByHash[urlHash]
	}
	return showIDs, nil
}

// findOrCreateShows returns the show id of each URL in feedURLs. A new show is empty and due for a check.
func findOrCreateShows(tx *gorm.DB, feedURLs []string) ([]string, error) {
	showIDs, err := findShowIDs(tx, feedURLs)
	if err != nil {
		return nil, err
	}

	var shows []Show
	var states []feedState
	var aliases []feedAlias
	newIDByHash := map[string]string{}
	for index, feedURL := range feedURLs {
		urlHash := hashFeedURL(feedURL)
		if showIDs[index] == "" && newIDByHash[urlHash] == "" {
			showID := generateShowID()
			newIDByHash[urlHash] = showID
			shows = append(shows, Show{ID: showID, FeedURL: feedURL})
			states = append(states, feedState{ShowID: showID})
			aliases = append(aliases, feedAlias{URLHash: urlHash, ShowID: showID})
		}
		showIDs[index] = cmp.Or(showIDs[index], newIDByHash[urlHash])
	}
	for _, rows := range []any{shows, states, aliases} {
		if err := tx.CreateInBatches(rows, batchRowCount).Error; err != nil {
			return nil, fmt.Errorf("create shows show_count=%d: %w", len(shows), err)
		}
	}
	return showIDs, nil
}

// registerFeed returns the id of the show at the last URL of a download, which it creates if there is none.
//
// Here and in moveShow only the last URL selects a show. Anybody can turn a URL of their own into an alias of a
// popular show by redirecting it there, so an alias earlier in a chain must not change that show or speak for it.
func (service *Service) registerFeed(ctx context.Context, result download) (showID string, err error) {
	err = service.changeAliases(ctx, func(tx *gorm.DB) error {
		showIDs, err := findOrCreateShows(tx, []string{result.getFeedURL()})
		if err != nil {
			return err
		}
		showID = showIDs[0]
		return addAliases(tx, showID, result.urls)
	})
	if err != nil {
		return "", fmt.Errorf("register feed: %w", err)
	}
	return showID, nil
}

// moveShow points a show at the last URL of a download that started at the show's own feed.
func (service *Service) moveShow(ctx context.Context, showID string, result download) error {
	err := service.changeAliases(ctx, func(tx *gorm.DB) error {
		knownIDs, err := findShowIDs(tx, []string{result.getFeedURL()})
		if err != nil {
			return err
		}
		targetID := cmp.Or(knownIDs[0], showID)
		if targetID != showID {
			if err := supersedeShow(tx, showID, targetID); err != nil {
				return err
			}
		}
		if err := addAliases(tx, targetID, result.urls); err != nil {
			return err
		}
		return tx.Model(&Show{ID: showID}).Update("feed_url", result.getFeedURL()).Error
	})
	if err != nil {
		return fmt.Errorf("move show: %w", err)
	}
	return nil
}

// addAliases leaves a URL that already names a show as it is.
func addAliases(tx *gorm.DB, showID string, feedURLs []string) error {
	aliases := make([]feedAlias, len(feedURLs))
	for index, feedURL := range feedURLs {
		aliases[index] = feedAlias{URLHash: hashFeedURL(feedURL), ShowID: showID}
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(aliases).Error
}

// supersedeShow handles a feed that has moved to the URL of another show. The other show takes over its URLs and
// its directory entry, so that the feed is listed once. The superseded show keeps working for its followers.
func supersedeShow(tx *gorm.DB, supersededID, showID string) error {
	statements := []string{
		`UPDATE feed_aliases SET show_id = @show WHERE show_id = @superseded`,
		`UPDATE shows SET (region, directory_source, directory_rank) =
			(SELECT region, directory_source, directory_rank FROM shows WHERE id = @superseded)
		WHERE id = @show AND directory_rank IS NULL`,
		`UPDATE shows SET region = '', directory_source = NULL, directory_rank = NULL WHERE id = @superseded`,
	}
	for _, statement := range statements {
		if err := tx.Exec(statement, map[string]any{"show": showID, "superseded": supersededID}).Error; err != nil {
			return fmt.Errorf("supersede show: %w", err)
		}
	}
	return nil
}
