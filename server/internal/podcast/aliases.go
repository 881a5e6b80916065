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

// assignFeedURLs makes feedURLs, the steps of a move, lead to one show, and returns its id: the show known under
// the latest of them, or else a new one.
func (service *Service) assignFeedURLs(ctx context.Context, feedURLs []string) (showID string, err error) {
	err = service.changeAliases(ctx, func(tx *gorm.DB) error {
		knownIDs, err := findShowIDs(tx, feedURLs)
		if err != nil {
			return err
		}
		knownIDs = slices.DeleteFunc(knownIDs, func(id string) bool { return id == "" })
		if len(knownIDs) == 0 {
			if knownIDs, err = findOrCreateShows(tx, feedURLs[len(feedURLs)-1:]); err != nil {
				return err
			}
		}
		showID = knownIDs[len(knownIDs)-1]

		for _, knownID := range knownIDs {
			if err := supersedeShow(tx, knownID, showID); err != nil {
				return err
			}
		}
		aliases := make([]feedAlias, len(feedURLs))
		for index, feedURL := range feedURLs {
			aliases[index] = feedAlias{URLHash: hashFeedURL(feedURL), ShowID: showID}
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(aliases).Error
	})
	if err != nil {
		return "", fmt.Errorf("assign feed URLs to a show: %w", err)
	}
	return showID, nil
}

// supersedeShow handles a feed that has moved to the URL of another show. The other show takes over its URLs and
// its directory entry, so that the feed is listed once. The superseded show keeps working for its followers.
func supersedeShow(tx *gorm.DB, supersededID, showID string) error {
	if supersededID == showID {
		return nil
	}
	statements := []string{
		`UPDATE feed_aliases SET show_id = @show WHERE show_id = @superseded`,
		`UPDATE shows SET (region, directory_source, directory_rank) =
			(SELECT region, directory_source, directory_rank FROM shows WHERE id = @superseded)
		WHERE id = @show AND directory_rank IS NULL`,
		`UPDATE shows SET region = '', directory_source = NULL, directory_rank = NULL WHERE id = @superseded`,
	}
	for _, statement := range statements {
		if err := tx.Exec(statement, map[string]any{"show": showID, "superseded": supersededID}).Error; err != nil {
			return fmt.Errorf("supersede show_id=%s by show_id=%s: %w", supersededID, showID, err)
		}
	}
	return nil
}
