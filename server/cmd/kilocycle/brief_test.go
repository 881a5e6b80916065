package main

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/newsroom/newsroomtest"
)

// startNewsroomMocks gives the deployment a source with articleCount articles and a speech endpoint.
// The edition is due at any time of day.
func (d *deployment) startNewsroomMocks(articleCount int) *feedtest.Publisher {
	server := feedtest.StartPublisher(d.tb)
	server.Handle(newsroomtest.SpeechPath, newsroomtest.HandleSpeech)
	feed := newsroomtest.RenderFeed("Harbour Wire", newsroomtest.NewArticles(1, articleCount, time.Now()))

	d.environment["NEWSROOM_FEED_URLS"] = server.ServeBody("/feed.xml", feed)
	d.environment["NEWSROOM_PUBLISH_TIME"] = "00:00"
	d.environment["NEWSROOM_SPEECH_URL"] = server.URL + "/v1"
	d.environment["NEWSROOM_SPEECH_MODEL"] = "speaker"
	d.environment["NEWSROOM_SPEECH_VOICE"] = "anchor"
	return server
}

func (r *replica) waitForBrief() apigen.Brief {
	r.tb.Helper()
	expect.WaitUntil(r.tb, "an edition is published", func() bool { return databasetest.CountRows(r.tb, r.db, "brief_editions") > 0 })
	return fetchJSON[apigen.Brief](r, call{route: "GET /brief/today"})
}

func TestServePublishesAndServesTheBrief(t *testing.T) {
	d := newTestDeployment(t)
	d.startNewsroomMocks(5)
	r := d.startReplica()
	edition := r.waitForBrief()
	editionRoute := "GET /brief/" + edition.Date.String()
	audioRoute := "GET " + strings.TrimPrefix(*edition.Stories[0].AudioURL, d.environment["PUBLIC_URL"])
	audio := newsroomtest.NewSilentMP3(newsroomtest.SpeechDuration)

	t.Run("an edition can be cached and revalidated", func(t *testing.T) {
		header := r.send(call{route: editionRoute}, http.StatusOK).header
		if actual := header.Get("Cache-Control"); actual != "public, max-age=60" {
			t.Errorf("Cache-Control = %q", actual)
		}
		r.send(call{route: editionRoute, headers: map[string]string{"If-None-Match": header.Get("ETag")}}, http.StatusNotModified)
	})

	t.Run("a missing edition is not found", func(*testing.T) {
		r.expectFailure(call{route: "GET /brief/2020-01-01"}, http.StatusNotFound, "not_found")
	})

	t.Run("the audio of an unknown story is not found", func(*testing.T) {
		r.expectFailure(call{route: "GET /brief/stories/unknown/audio.mp3"}, http.StatusNotFound, "not_found")
	})

	t.Run("audio is sent whole", func(t *testing.T) {
		actual := r.send(call{route: audioRoute}, http.StatusOK)
		if !bytes.Equal(actual.body, audio) || actual.header.Get("Content-Type") != "audio/mpeg" {
			t.Errorf("byte_count=%d with header %v, expected %d bytes of audio/mpeg", len(actual.body), actual.header, len(audio))
		}
	})

	t.Run("audio resumes from a range", func(t *testing.T) {
		entityTag := r.send(call{route: audioRoute}, http.StatusOK).header.Get("ETag")
		headers := map[string]string{"Range": "bytes=1001-", "If-Range": entityTag, "Accept-Encoding": "gzip"}
		if actual := r.send(call{route: audioRoute, headers: headers}, http.StatusPartialContent); !bytes.Equal(actual.body, audio[1001:]) {
			t.Errorf("byte_count=%d, expected the last %d bytes", len(actual.body), len(audio)-1001)
		}
	})

	t.Run("a range past the end is refused", func(*testing.T) {
		r.send(call{route: audioRoute, headers: map[string]string{"Range": "bytes=9999999-"}}, http.StatusRequestedRangeNotSatisfiable)
	})
}

func TestACrashDuringGenerationDoesNotBlockTheEdition(t *testing.T) {
	d := newTestDeployment(t)
	server := d.startNewsroomMocks(5)
	server.Handle(newsroomtest.SpeechPath, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})
	crashedReplica := d.startReplica()
	expect.WaitUntil(t, "generation starts", func() bool { return len(server.ListRequests(newsroomtest.SpeechPath)) > 0 })
	_ = crashedReplica.stop(syscall.SIGKILL)
	server.Handle(newsroomtest.SpeechPath, newsroomtest.HandleSpeech)
	// The next replica would otherwise wait for the crashed one's leadership to expire.
	databasetest.Exec(t, d.db, "DELETE FROM river_leader")

	if actual := len(d.startReplica().waitForBrief().Stories); actual != 5 {
		t.Errorf("story_count=%d, expected 5", actual)
	}
}

func TestBriefGeneratePublishesOnce(t *testing.T) {
	d := newTestDeployment(t)
	d.startNewsroomMocks(5)

	for _, expected := range []string{"is published.\n1. Event1 (Harbour Wire, 63 s)", "was already published."} {
		if output, err := d.runCommand("brief", "generate"); err != nil || !strings.Contains(output, expected) {
			t.Errorf("output = %q with error %v, expected %q", output, err, expected)
		}
	}
}

func TestBriefGenerateFailsWithTooFewStories(t *testing.T) {
	d := newTestDeployment(t)
	d.startNewsroomMocks(4)

	if output, err := d.runCommand("brief", "generate"); err == nil || !strings.Contains(output, "story_count=4") {
		t.Errorf("output = %q with error %v, expected a failure that names story_count=4", output, err)
	}
}
