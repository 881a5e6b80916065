package podcast

import (
	"strings"
	"testing"

	"gorm.io/gorm"
	"pgregory.net/rapid"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/propertytest"
)

func (f *fixture) syncDirectoryOfTitles(titles ...string) {
	f.tb.Helper()
	entries := make([]DirectoryEntry, len(titles))
	for index, title := range titles {
		entries[index] = f.publishEntry(title, "Europe", "")
	}
	f.syncDirectory(entries...)
}

// insertGeneratedShows lists showCount shows. Titles have two of 5,000 words, and every tenth starts with "the".
func (f *fixture) insertGeneratedShows(showCount int) {
	databasetest.Exec(f.tb, f.db, `
		INSERT INTO shows (id, feed_url, title, search_title, search_words, category, region, description, artwork_url,
			episode_count, directory_source, directory_rank)
		SELECT number, 'https://example.com/' || number, title, title, title::tsvector, 'Category ' || number % 19,
			'Region ' || number % 9, repeat('description ', 40), 'https://example.com/art.png', 1, 'import', number
		FROM generate_series(1, ?::int) AS number,
			concat(CASE WHEN number % 10 = 0 THEN 'the ' END, left(md5((number % 5000)::text), 7), ' ',
				left(md5((number / 20)::text), 7)) AS title`, showCount)
	databasetest.Exec(f.tb, f.db, "VACUUM ANALYZE shows")
}

func (f *fixture) explainSearch(query string) string {
	statement := f.db.ToSQL(func(tx *gorm.DB) *gorm.DB {
		return buildShowQuery(tx, ShowFilter{Query: query}, nil).Limit(51).Find(&[]rankedShow{})
	})
	return strings.Join(queryColumn[string](f, "EXPLAIN "+statement), "\n")
}

func TestListShowsCombinesFilters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const science, history = `<itunes:category text="Science"/>`, `<itunes:category text="History"/>`
	f.syncDirectory(f.publishEntry("Tides", "Europe", science), f.publishEntry("Orbit", "Asia", science), f.publishEntry("Kings", "Europe", history))

	expect.Equal(t, []string{"Tides", "Orbit"}, f.listShowTitles(ShowFilter{Category: "Science"}))
	expect.Equal(t, []string{"Tides", "Kings"}, f.listShowTitles(ShowFilter{Region: "Europe"}))
	expect.Equal(t, []string{"Tides"}, f.listShowTitles(ShowFilter{Category: "Science", Region: "Europe"}))
	expect.Equal(t, nil, f.listShowTitles(ShowFilter{Region: "Asia", Query: "tides"}))
}

func TestSearchIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	titleByQuery := map[string]string{
		"historia CAFE": "Café con Historia",
		"lodz":          "Głos Łodzi i Łódź",
		"tromso":        "Tromsø i dag",
		"strasse":       "Die Straße",
		"ｆｒｅｑ":          "Frequenz",
		"bsides":        "B-Sides",
		"lennys":        "Lenny’s Podcast",
		"heure":         "L'Heure bleue",
		"ελληνοφρενεια": "Ελληνοφρένεια",
		"ラジオ":           "コテンラジオ",
		"कहानी":         "कहानी सुनो",
		"99%":           "99% Invisible",
	}
	var titles []string
	for _, title := range titleByQuery {
		titles = append(titles, title)
	}
	f.syncDirectoryOfTitles(append(titles, "ラシオ", "कहना")...)

	for query, title := range titleByQuery {
		expect.Equal(t, []string{title}, f.listShowTitles(ShowFilter{Query: query}))
	}
}

func TestSearchRanksExactThenPrefixThenWordThenPublisher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncDirectory(
		f.publishEntry("Harbour", "Europe", "<itunes:author>Tide Audio</itunes:author>"),
		f.publishEntry("Slow Tides", "Europe", ""),
		f.publishEntry("Tide Tables", "Europe", ""),
		f.publishEntry("Tide", "Europe", ""),
	)

	expect.Equal(t, []string{"Tide", "Tide Tables", "Slow Tides", "Harbour"}, f.listShowTitles(ShowFilter{Query: "tide"}))
}

func TestSearchTreatsAnyQueryAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncDirectoryOfTitles("Zzz")

	propertytest.Check(t, func(t *rapid.T) {
		query := rapid.StringMatching(`[a-y'"\\%_:*&|!()<>?@\x00\pM\p{Han}]{1,30}`).Draw(t, "query")

		page, err := f.service.ListShows(t.Context(), ShowFilter{Query: query}, firstPage)

		if err != nil || len(page.Rows) > 0 {
			t.Fatalf("found %d shows, err = %v, expected none", len(page.Rows), err)
		}
	})
}

func TestShowPagesCoverTheListOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncDirectoryOfTitles("Sea Two", "Deep Sea", "Sea", "Sea One", "Red Sea")

	for _, filter := range []ShowFilter{{}, {Query: "sea"}} {
		var titles []string
		for request := (PageRequest{Limit: 2}); len(titles) == 0 || request.Cursor != ""; {
			page, err := f.service.ListShows(t.Context(), filter, request)
			expect.NoError(t, err)
			titles, request.Cursor = append(titles, getShowTitles(page.Rows)...), page.NextCursor
		}

		expect.Equal(t, f.listShowTitles(filter), titles)
	}
}

func TestFacetsCountListedShowsAndGiveTheirArtwork(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncDirectory(
		f.publishEntry("One", "Europe", `<itunes:image href="https://example.com/1.png"/>`),
		f.publishEntry("Two", "Europe", ""),
		f.publishEntry("Three", "Asia", ""),
		DirectoryEntry{FeedURL: f.publisher.URL + "/dead", Region: "Africa"},
	)

	regions, err := f.service.ListRegions(t.Context())

	expect.NoError(t, err)
	expect.Equal(t, []Facet{
		{Name: "Asia", ShowCount: 1, ArtworkURLs: []string{}},
		{Name: "Europe", ShowCount: 2, ArtworkURLs: []string{"https://example.com/1.png"}},
	}, regions)
}

func TestSearchUsesItsIndex(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertGeneratedShows(10_000)

	if plan := f.explainSearch("c4ca"); !strings.Contains(plan, "shows_search_index") {
		t.Errorf("the plan does not use shows_search_index:\n%s", plan)
	}
}
