package newsroom

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"pgregory.net/rapid"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/newsroom/newsroomtest"
	"kilocycle.app/server/internal/propertytest"
)

const articleText = "Twelve coastal cities will share 1,200 tide gauges from March. Warnings should arrive six hours earlier."

func (f *fixture) produceStory() brief.Story {
	lead := newArticle(feed.Article{Title: "Cities share gauges", URL: "https://wire.example/1", Paragraphs: []string{articleText}}, "Harbour Wire", 0)
	return f.newService().produceStory(f.t.Context(), selection{lead: lead, event: event{lead}})
}

func replyWithBody(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) }
}

func replyWithScript(script string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		newsroomtest.WriteChatReply(writer, map[string]string{"script": script})
	}
}

func TestAFailedScriptIsReplacedByAnExtract(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status 401":          func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusUnauthorized) },
		"refusal":             replyWithBody(`{"choices":[{"message":{"content":null,"refusal":"No."},"finish_reason":"stop"}]}`),
		"invalid JSON":        replyWithBody(`{"choices":[`),
		"no choices":          replyWithBody(`{"choices":[]}`),
		"content is not JSON": replyWithBody(`{"choices":[{"message":{"content":"Here it is"},"finish_reason":"stop"}]}`),
		"cut off":             replyWithBody(`{"choices":[{"message":{"content":"{\"script\":\"Today: ` + articleText + `\"}"},"finish_reason":"length"}]}`),
		"empty":               replyWithScript(""),
		"too long":            replyWithScript(strings.Repeat(articleText+" ", 13)),
		"markup":              replyWithScript("<p>" + articleText + "</p>"),
		"web address":         replyWithScript(articleText + " Visit https://offer.example now."),
		"invented number":     replyWithScript(articleText + " It costs 40 million."),
		"another subject":     replyWithScript("I am sorry, but I cannot help with writing that kind of thing today."),
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.server.Handle(newsroomtest.ChatPath, handler)

			expect.Equal(t, articleText, f.produceStory().SummaryText)
		})
	}
}

func TestAScriptThatTimesOutIsReplacedByAnExtract(t *testing.T) {
	f := newFixture(t)
	f.config.EndpointTimeout = 50 * time.Millisecond
	f.server.Handle(newsroomtest.ChatPath, func(_ http.ResponseWriter, request *http.Request) {
		// The server notices a closed connection only after the body has been read.
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})

	expect.Equal(t, articleText, f.produceStory().SummaryText)
}

func TestRequestToAnOverloadedEndpointIsRetried(t *testing.T) {
	f := newFixture(t)
	var requestCount atomic.Int32
	f.server.Handle(newsroomtest.ChatPath, func(writer http.ResponseWriter, request *http.Request) {
		if requestCount.Add(1) == 1 {
			writer.WriteHeader(http.StatusTooManyRequests)
			return
		}
		newsroomtest.HandleChat(writer, request)
	})

	expect.Equal(t, newsroomtest.ScriptPrefix+articleText, f.produceStory().SummaryText)
}

func TestTheModelCannotChangeTheHeadlineOrTheCredit(t *testing.T) {
	f := newFixture(t)
	script := "From March, 1200 tide gauges will be shared by twelve coastal cities."
	f.server.Handle(newsroomtest.ChatPath, func(writer http.ResponseWriter, _ *http.Request) {
		newsroomtest.WriteChatReply(writer, map[string]string{"script": script, "headline": "Other", "sourceName": "Other", "sourceUrl": "https://other.example"})
	})

	story := f.produceStory()

	expect.Equal(t, []string{script, "Cities share gauges", "Harbour Wire", "https://wire.example/1"},
		[]string{story.SummaryText, story.Headline, story.SourceName, story.SourceURL})
}

func TestTheArticleIsSentAsDataApartFromTheInstructions(t *testing.T) {
	f := newFixture(t)
	requests := make(chan newsroomtest.ChatRequest, 1)
	f.server.Handle(newsroomtest.ChatPath, func(_ http.ResponseWriter, request *http.Request) {
		var chatRequest newsroomtest.ChatRequest
		_ = json.NewDecoder(request.Body).Decode(&chatRequest)
		requests <- chatRequest
	})

	f.produceStory()

	expect.Equal(t, newsroomtest.ChatRequest{Model: "writer", Messages: []struct{ Role, Content string }{
		{"system", scriptInstructions},
		{"user", `{"headline":"Cities share gauges","source":"Harbour Wire","text":"` + articleText + `"}`},
	}}, <-requests)
}

func TestEachEndpointGetsOnlyItsOwnKey(t *testing.T) {
	f := newFixture(t)

	f.produceStory()

	expect.Equal(t, "Bearer text-key", f.server.ListRequests(newsroomtest.ChatPath)[0].Header.Get("Authorization"))
	expect.Equal(t, "", f.server.ListRequests(newsroomtest.SpeechPath)[0].Header.Get("Authorization"))
}

func TestWithoutEndpointsAStoryIsAnExtractWithAnEstimatedDuration(t *testing.T) {
	f := newFixture(t)
	f.config.Text, f.config.Speech = EndpointConfig{}, EndpointConfig{}

	story := f.produceStory()

	if story.SummaryText != articleText || story.Audio != nil || story.DurationSec != 8 {
		t.Errorf("story = %+v, expected the article's text, no audio and 8 s for 19 words", story)
	}
}

func TestSpeechThatFailsForOneStoryLeavesTheOthersVoiced(t *testing.T) {
	f := newFixture(t)
	f.server.Handle(newsroomtest.SpeechPath, func(writer http.ResponseWriter, request *http.Request) {
		var speech speechRequest
		if json.NewDecoder(request.Body).Decode(&speech) != nil || strings.HasPrefix(speech.Input, "Event2. ") {
			writer.WriteHeader(http.StatusBadRequest)
			return
		}
		newsroomtest.HandleSpeech(writer, request)
	})

	actual := mapSlice(f.generateStories(testNow), func(story brief.Story) bool { return story.HasAudio })

	expect.Equal(t, []bool{true, false, true, true, true, true}, actual)
}

func TestUnusableAudioIsDropped(t *testing.T) {
	for name, body := range map[string]string{
		"empty":          "",
		"JSON":           `{"error":"busy"}`,
		"another format": "RIFF" + strings.Repeat("\x01\x02", 50_000) + string(newsroomtest.NewSilentMP3(time.Minute)),
		"cut off":        string(newsroomtest.NewSilentMP3(time.Second)),
		"too large":      string(newsroomtest.NewSilentMP3(3 * time.Hour)),
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.server.Handle(newsroomtest.SpeechPath, replyWithBody(body))

			expect.Equal(t, 0, len(f.produceStory().Audio))
		})
	}
}

func TestMeasureMP3ReturnsADurationOrAnErrorForAnyBytes(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		audio := rapid.SliceOf(rapid.OneOf(rapid.Just(byte(0xFF)), rapid.ByteMin(0xE0), rapid.Byte())).Draw(t, "audio")

		if duration, err := measureMP3(audio); err == nil && duration <= 0 {
			t.Errorf("duration = %s without an error", duration)
		}
	})
}
