package newsroom

import (
	"cmp"
	"context"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
)

const (
	maxConcurrentFetchCount = 8
	maxArticlesPerSource    = 100
	// Three days span a weekend, on which institutional sources publish little.
	maxArticleAge = 72 * time.Hour
	// A wrong time zone moves a date by less than this. A later date announces an event.
	maxFutureOffset = 24 * time.Hour
	// Of a feed without any dates, only the first entries can be assumed to be recent.
	maxUndatedArticleCount = 3

	excerptWordCount    = 40
	maxArticleWordCount = 700
)

// article is a recent entry of a source.
type article struct {
	brief.Report
	sourceName string
	// words are the start of the article's prose.
	words []string
	// age is between 0 and maxArticleAge.
	age time.Duration
}

// collectArticles returns the recent articles of every source that answers, and logs the others.
func (service *Service) collectArticles(ctx context.Context, now time.Time) []article {
	articlesBySource := make([][]article, len(service.sources))
	var group errgroup.Group
	group.SetLimit(maxConcurrentFetchCount)
	for index, source := range service.sources {
		group.Go(func() error {
			articles, err := service.fetchArticles(ctx, source, now)
			if err != nil {
				service.logger.WarnContext(ctx, "news source skipped", "source_number", index+1, "error", err)
			}
			articlesBySource[index] = articles
			return nil
		})
	}
	_ = group.Wait()
	return slices.Concat(articlesBySource...)
}

func (service *Service) fetchArticles(ctx context.Context, source source, now time.Time) ([]article, error) {
	response, err := service.feedClient.Get(ctx, httpclient.Request{URL: source.feedURL, Accept: feed.AcceptHeader, MaxBodyBytes: feed.MaxBytes})
	if err != nil {
		return nil, err
	}
	news, err := feed.ParseNews(response.Body, response.FinalURL, maxArticlesPerSource)
	if err != nil {
		return nil, err
	}
	return listRecentArticles(news.Articles, cmp.Or(source.name, news.Title, response.FinalURL.Hostname()), now), nil
}

func listRecentArticles(entries []feed.Article, sourceName string, now time.Time) []article {
	hasDates := slices.ContainsFunc(entries, func(entry feed.Article) bool { return !entry.PublishedAt.IsZero() })

	var articles []article
	for index, entry := range entries {
		age := now.Sub(entry.PublishedAt)
		if !hasDates && index < maxUndatedArticleCount {
			age = maxArticleAge
		}
		if age <= maxArticleAge && age >= -maxFutureOffset {
			articles = append(articles, newArticle(entry, sourceName, max(age, 0)))
		}
	}
	return articles
}

func newArticle(entry feed.Article, sourceName string, age time.Duration) article {
	words := listProseWords(entry.Paragraphs)
	return article{
		Report:     brief.Report{URL: entry.URL, Title: entry.Title, Excerpt: joinFirstWords(words, excerptWordCount)},
		sourceName: sourceName,
		words:      words[:min(len(words), maxArticleWordCount)],
		age:        age,
	}
}
