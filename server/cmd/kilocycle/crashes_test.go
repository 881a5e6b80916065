package main

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
)

var crashGroupPattern = regexp.MustCompile(`(?m)^(\w+) +2 +2 .* 1\.0\.0 +ios +TypeError: x is undefined$`)

func TestCrashesCommandsPrintReportedCrashes(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	r.send(call{route: "POST /crashes", body: testCrashJSON}, http.StatusNoContent)
	r.send(call{route: "POST /crashes", body: testCrashJSON}, http.StatusNoContent)

	list, err := r.runCommand("crashes", "list")
	match := crashGroupPattern.FindStringSubmatch(list)
	if err != nil || match == nil {
		t.Fatalf("list: error = %v, output:\n%s", err, list)
	}
	details, err := r.runCommand("crashes", "show", match[1])

	if err != nil || !strings.Contains(details, "at stepPreset (bundle:1:2)") {
		t.Errorf("show: error = %v, output:\n%s", err, details)
	}
}

func TestCrashesListPrintsNoTerminalEscape(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	r.send(call{route: "POST /crashes", body: strings.Replace(testCrashJSON, "undefined", `\u001b[2J`, 1)}, http.StatusNoContent)

	list, err := r.runCommand("crashes", "list")

	if err != nil || !strings.Contains(list, "x is  [2J") {
		t.Errorf("error = %v, output = %q", err, list)
	}
}
