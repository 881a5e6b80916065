package newsroomtest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"time"
)

// The paths of the endpoints below a base URL that ends in /v1.
const (
	ChatPath   = "/v1/chat/completions"
	SpeechPath = "/v1/audio/speech"
)

// ScriptPrefix starts every script of HandleChat.
const ScriptPrefix = "Good morning. "

// SpeechDuration is the duration of every file of HandleSpeech.
const SpeechDuration = 63 * time.Second

// ChatRequest is the part of a chat request that tests read.
type ChatRequest struct {
	Model    string
	Messages []struct{ Role, Content string }
}

// HandleChat answers with a script made of ScriptPrefix and the article's text.
func HandleChat(writer http.ResponseWriter, request *http.Request) {
	var chatRequest ChatRequest
	var material struct{ Text string }
	if json.NewDecoder(request.Body).Decode(&chatRequest) != nil || len(chatRequest.Messages) != 2 ||
		json.Unmarshal([]byte(chatRequest.Messages[1].Content), &material) != nil {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	WriteChatReply(writer, map[string]string{"script": ScriptPrefix + material.Text})
}

// WriteChatReply sends a complete reply whose message is content as JSON.
func WriteChatReply(writer http.ResponseWriter, content map[string]string) {
	message, _ := json.Marshal(content)
	_ = json.NewEncoder(writer).Encode(map[string]any{"choices": []any{map[string]any{
		"finish_reason": "stop",
		"message":       map[string]any{"role": "assistant", "content": string(message), "refusal": nil},
	}}})
}

// HandleSpeech answers with SpeechDuration of silence.
func HandleSpeech(writer http.ResponseWriter, _ *http.Request) {
	_, _ = writer.Write(NewSilentMP3(SpeechDuration))
}

// NewSilentMP3 returns MPEG-2 Layer III frames of 24 kHz mono at 8 kbit/s: 24 bytes for each 24 ms.
func NewSilentMP3(duration time.Duration) []byte {
	frame := append([]byte{0xFF, 0xF3, 0x14, 0xC0}, make([]byte, 20)...)
	return bytes.Repeat(frame, int(duration/(24*time.Millisecond)))
}
