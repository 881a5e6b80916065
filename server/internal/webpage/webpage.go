// Package webpage holds the layout, style sheet and fonts that all server-rendered pages share.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
)

// ContentSecurityPolicy allows no inline script or style, and no request to another origin.
const ContentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; " +
	"media-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// StaticFiles holds the files that the layout refers to. A file's URL path is its path here.
//
//go:embed static
var StaticFiles embed.FS

//go:embed templates
var layoutFiles embed.FS

// Page is a template inside the shared layout.
type Page struct {
	template *template.Template
}

// MustParse parses a page, which defines the templates "title" and "content", and optionally
// "head" (inside <head>), "navigation" (beside the wordmark) and "footer".
func MustParse(files fs.FS, patterns ...string) *Page {
	layout := template.Must(template.ParseFS(layoutFiles, "templates/layout.html"))
	return &Page{template: template.Must(layout.ParseFS(files, patterns...))}
}

// Render returns the whole document, so that a template error never sends a partial page.
func (page *Page) Render(data any) ([]byte, error) {
	var document bytes.Buffer
	if err := page.template.Execute(&document, data); err != nil {
		return nil, fmt.Errorf("render page: %w", err)
	}
	return document.Bytes(), nil
}
