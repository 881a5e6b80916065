package feed

import (
	"mime"
	"net/url"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/mmcdole/gofeed"
)

const (
	// Publishers who do not know the size write a placeholder such as 1 or 1024.
	minAudioBytes = 10_000
	maxAudioBytes = 10 << 30
	// assumedAudioType is the type of an enclosure that gives no hint of its format.
	assumedAudioType = "audio/mpeg"
)

var audioTypeByExtension = map[string]string{
	".aac":  "audio/aac",
	".flac": "audio/flac",
	".m4a":  "audio/mp4",
	".m4b":  "audio/mp4",
	".mp3":  "audio/mpeg",
	".oga":  "audio/ogg",
	".ogg":  "audio/ogg",
	".opus": "audio/ogg",
	".wav":  "audio/wav",
}

// findAudio returns an Item with the audio fields of entry, or false when it has no audio.
func findAudio(entry *gofeed.Item, baseURL *url.URL) (Item, bool) {
	if item, isFound := findEnclosure(slices.Concat(entry.Enclosures, listMediaContents(entry)), baseURL, findAudioType); isFound {
		return item, true
	}
	return findEnclosure(entry.Enclosures, baseURL, inferUntypedAudioType)
}

// findEnclosure returns the audio fields of the first of enclosures for which getAudioType does not return "".
func findEnclosure(enclosures []*gofeed.Enclosure, baseURL *url.URL, getAudioType func(mediaType, fileURL string) string) (Item, bool) {
	for _, enclosure := range enclosures {
		fileURL := ResolveURL(enclosure.URL, baseURL)
		mediaType, _, _ := mime.ParseMediaType(enclosure.Type)
		if audioType := getAudioType(mediaType, fileURL); fileURL != "" && audioType != "" {
			return Item{AudioURL: fileURL, AudioType: audioType, AudioBytes: parseAudioBytes(enclosure.Length)}, true
		}
	}
	return Item{}, false
}

// listMediaContents returns the files that entry names with Media RSS, which some hosts write in place of an enclosure.
func listMediaContents(entry *gofeed.Item) []*gofeed.Enclosure {
	var enclosures []*gofeed.Enclosure
	for _, content := range slices.Concat(entry.Extensions["media"]["content"], findExtension(entry, "media", "group").Children["content"]) {
		enclosures = append(enclosures, &gofeed.Enclosure{URL: content.Attrs["url"], Type: content.Attrs["type"], Length: content.Attrs["fileSize"]})
	}
	return enclosures
}

// findAudioType returns "" unless mediaType or the file extension says that the file is audio.
func findAudioType(mediaType, fileURL string) string {
	if strings.HasPrefix(mediaType, "audio/") {
		return mediaType
	}
	extension := getExtension(getFileName(fileURL))
	// Ogg is also a video container. The other extensions overrule a wrong type.
	if extension == ".ogg" && strings.HasPrefix(mediaType, "video/") {
		return ""
	}
	return audioTypeByExtension[extension]
}

// inferUntypedAudioType accepts a file without a specific type whose URL has an audio file name in its query,
// or no extension at all.
func inferUntypedAudioType(mediaType, fileURL string) string {
	if mediaType != "" && !strings.HasSuffix(mediaType, "/octet-stream") {
		return ""
	}
	_, query, _ := strings.Cut(fileURL, "?")
	for parameter := range strings.SplitSeq(query, "&") {
		if audioType, isAudio := audioTypeByExtension[getExtension(parameter)]; isAudio {
			return audioType
		}
	}
	if getExtension(getFileName(fileURL)) == "" {
		return assumedAudioType
	}
	return ""
}

// GetAudioFileLocation returns the host and path of audioURL when they name an audio file, and otherwise "".
// The query of such a URL is a signature or a tracking value, while that of a script selects the episode.
func GetAudioFileLocation(audioURL string) string {
	parsedURL, err := url.Parse(audioURL)
	if err != nil || audioTypeByExtension[getExtension(parsedURL.Path)] == "" {
		return ""
	}
	return parsedURL.Host + parsedURL.Path
}

func getExtension(fileName string) string {
	return strings.ToLower(path.Ext(fileName))
}

func parseAudioBytes(length string) int64 {
	byteCount, err := strconv.ParseInt(strings.TrimSpace(length), 10, 64)
	if err != nil || byteCount < minAudioBytes || byteCount > maxAudioBytes {
		return 0
	}
	return byteCount
}
