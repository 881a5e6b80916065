// Package feedtest builds feeds for tests, serves them on loopback, and reads the optional corpus of real feeds.
package feedtest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"io/fs"
	"os"
	"testing"
)

const corpusVariable = "PODCAST_FEED_CORPUS_DIRECTORY"

// ReadCorpusFeed returns the content of name.gz in the corpus. It skips the test when no corpus is configured.
func ReadCorpusFeed(tb testing.TB, name string) []byte {
	tb.Helper()
	reader, err := gzip.NewReader(bytes.NewReader(readCorpusFile(tb, name+".gz")))
	if err != nil {
		tb.Fatalf("open corpus feed name=%s: %v", name, err)
	}
	body, err := io.ReadAll(reader)
	if err != nil {
		tb.Fatalf("decompress corpus feed name=%s: %v", name, err)
	}
	return body
}

// ReadCorpusExpectations decodes the corpus's expected.json into target. It skips the test when no corpus is configured.
func ReadCorpusExpectations(tb testing.TB, target any) {
	tb.Helper()
	if err := json.Unmarshal(readCorpusFile(tb, "expected.json"), target); err != nil {
		tb.Fatalf("decode expected.json: %v", err)
	}
}

func readCorpusFile(tb testing.TB, fileName string) []byte {
	tb.Helper()
	directory := os.Getenv(corpusVariable)
	if directory == "" {
		tb.Skip(corpusVariable + " is not set")
	}
	content, err := fs.ReadFile(os.DirFS(directory), fileName)
	if err != nil {
		tb.Fatalf("read corpus file: %v", err)
	}
	return content
}
