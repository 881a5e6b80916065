package newsroom

import (
	"bytes"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/tcolgate/mp3"
)

const (
	// Tags make up the rest of an MP3 file. In another format, a few bytes look like frames by chance.
	minFrameByteRatio = 0.9
	// Audio shorter than this part of the estimate has been cut off.
	minDurationRatio = 0.4
)

type speechRequest struct {
	Model          string `json:"model"`
	Voice          string `json:"voice"`
	Input          string `json:"input"`
	ResponseFormat string `json:"response_format"`
}

// synthesizeSpeech returns an MP3 file of text and its measured duration.
func synthesizeSpeech(ctx context.Context, speechEndpoint *endpoint, voice, text string) ([]byte, time.Duration, error) {
	audio, err := speechEndpoint.post(ctx, "audio/speech", speechRequest{Model: speechEndpoint.Model, Voice: voice, Input: text, ResponseFormat: "mp3"})
	if err != nil {
		return nil, 0, err
	}
	duration, err := measureMP3(audio)
	if err != nil {
		return nil, 0, err
	}
	if expected := estimateDuration(text); duration.Seconds() < expected.Seconds()*minDurationRatio {
		return nil, 0, fmt.Errorf("audio duration=%s is too short for a text of expected_duration=%s", duration, expected)
	}
	return audio, duration, nil
}

func measureMP3(audio []byte) (time.Duration, error) {
	var (
		frame                        mp3.Frame
		duration                     time.Duration
		frameBytes, skippedByteCount int
	)
	decoder := mp3.NewDecoder(bytes.NewReader(audio))
	for decoder.Decode(&frame, &skippedByteCount) == nil {
		duration += frame.Duration()
		frameBytes += frame.Size()
	}
	if frameBytes == 0 || float64(frameBytes) < float64(len(audio))*minFrameByteRatio {
		return 0, fmt.Errorf("audio is not MP3: frame_bytes=%d of byte_count=%d", frameBytes, len(audio))
	}
	return duration, nil
}

func estimateDuration(text string) time.Duration {
	return time.Duration(float64(len(strings.Fields(text))) / wordsPerSecond * float64(time.Second))
}

// buildSpokenText puts a full stop after the headline, so that the voice pauses there.
func buildSpokenText(headline, script string) string {
	if !hasFinalPunctuation(headline) {
		headline += "."
	}
	return headline + " " + script
}
