package podcast

import (
	"testing"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
)

func (f *fixture) publishCorpusFeed(name string) string {
	return f.publisher.ServeBody(feedPath, string(feedtest.ReadCorpusFeed(f.tb, name)))
}

func TestShowKeepsItsEpisodeIDsThroughARealHostMove(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publishCorpusFeed("art19-deprogram-2022.xml"))
	idsBefore := queryColumn[string](f, "SELECT id FROM episodes ORDER BY id")
	f.publishCorpusFeed("buzzsprout-deprogram-2026.xml")

	f.refreshShow(show)

	expect.Equal(t, idsBefore, queryColumn[string](f, "SELECT id FROM episodes WHERE is_in_feed AND id IN ? ORDER BY id", idsBefore))
}

func TestRealBulletinWithARepeatedTitleIsANewEpisode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publishCorpusFeed("ndr-2024-03-13.xml"))
	previousBulletin := f.listEpisodes(show)[0]
	f.publishCorpusFeed("ndr-2024-03-14.xml")

	f.refreshShow(show)

	if bulletin := f.listEpisodes(show)[0]; bulletin.ID == previousBulletin.ID || bulletin.Title != previousBulletin.Title {
		t.Errorf("newest episode = %+v, expected a new id with the title of %+v", bulletin, previousBulletin)
	}
}
