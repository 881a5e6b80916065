package newsroom

import (
	"cmp"
	"slices"

	"kilocycle.app/server/internal/brief"
)

// minSimilarity is the cosine similarity from which two reports count as one event.
const minSimilarity = 0.3

// event holds the articles that report one thing, newest first.
type event []article

// groupArticles returns the events of articles, without those that a report in coveredReports already describes.
// Articles with one URL count once. The result does not depend on the order of articles.
func groupArticles(articles []article, coveredReports []brief.Report) []event {
	articles = sortDistinctArticles(articles)
	reports := slices.Clone(coveredReports)
	for _, article := range articles {
		reports = append(reports, article.Report)
	}
	// A group's number is the index of its first report, so the covered groups have the lowest numbers.
	groupNumbers := assignGroups(buildTermVectors(reports))[len(coveredReports):]

	eventByNumber := make([]event, len(reports))
	for index, number := range groupNumbers {
		eventByNumber[number] = append(eventByNumber[number], articles[index])
	}
	return slices.DeleteFunc(eventByNumber[len(coveredReports):], func(event event) bool { return len(event) == 0 })
}

func sortDistinctArticles(articles []article) []article {
	sortedArticles := slices.SortedFunc(slices.Values(articles), func(a, b article) int {
		return cmp.Or(cmp.Compare(a.age, b.age), cmp.Compare(a.URL, b.URL), cmp.Compare(a.sourceName, b.sourceName),
			cmp.Compare(a.Title, b.Title), cmp.Compare(a.Excerpt, b.Excerpt))
	})
	seenURLs := map[string]bool{}
	return slices.DeleteFunc(sortedArticles, func(article article) bool {
		isSeen := seenURLs[article.URL]
		seenURLs[article.URL] = true
		return isSeen
	})
}

// assignGroups puts each vector into the group of the most similar earlier one, or starts a group with it.
func assignGroups(vectors []termVector) []int {
	type posting struct {
		vectorIndex int
		weight      float64
	}
	postingsByTerm := map[string][]posting{}
	groupNumbers := make([]int, len(vectors))
	similarities := make([]float64, len(vectors))

	for index, vector := range vectors {
		clear(similarities)
		for _, entry := range vector {
			for _, earlier := range postingsByTerm[entry.term] {
				similarities[earlier.vectorIndex] += entry.weight * earlier.weight
			}
			postingsByTerm[entry.term] = append(postingsByTerm[entry.term], posting{index, entry.weight})
		}

		groupNumbers[index] = index
		if similarity := slices.Max(similarities); similarity >= minSimilarity {
			groupNumbers[index] = groupNumbers[slices.Index(similarities, similarity)]
		}
	}
	return groupNumbers
}
