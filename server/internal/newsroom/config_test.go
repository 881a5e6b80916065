package newsroom

import (
	"strings"
	"testing"
	"time"
)

func TestValidateNamesTheInvalidSetting(t *testing.T) {
	for expected, config := range map[string]Config{
		"entry 2 of NEWSROOM_FEED_URLS": {FeedURLs: []string{"https://wire.example/feed", "wire.example/feed"}},
		"NEWSROOM_TEXT_URL":             {Text: EndpointConfig{Model: "writer"}},
		"NEWSROOM_TEXT_MODEL":           {Text: EndpointConfig{URL: "https://ai.example/v1"}},
		"NEWSROOM_SPEECH_VOICE":         {Speech: EndpointConfig{URL: "https://ai.example/v1", Model: "speaker"}},
	} {
		config.EndpointTimeout = time.Minute

		if err := config.Validate(); err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("error = %v, expected it to name %s", err, expected)
		}
	}
}

func TestTheDefaultSourcesAreValid(t *testing.T) {
	if err := (Config{FeedURLs: DefaultFeedURLs, EndpointTimeout: time.Minute}).Validate(); err != nil {
		t.Error(err)
	}
}
