package main

import (
	"context"
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"

	"github.com/spf13/cobra"

	"kilocycle.app/server/internal/crash"
	"kilocycle.app/server/internal/database"
)

func newCrashesCommand() *cobra.Command {
	command := &cobra.Command{Use: "crashes", Short: "Read the app's crash reports"}
	command.AddCommand(newCrashesListCommand(), newCrashesShowCommand())
	return command
}

func newCrashesListCommand() *cobra.Command {
	var dayCount, limit uint16
	command := &cobra.Command{
		Use:   "list",
		Short: "List crash reports grouped by cause, most frequent first",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithCrashService(command.Context(), func(service *crash.Service) error {
				groups, err := service.ListGroups(command.Context(), time.Now().AddDate(0, 0, -int(dayCount)), int(limit))
				if err != nil {
					return err
				}
				return printCrashGroups(command.OutOrStdout(), groups)
			})
		},
	}
	command.Flags().Uint16Var(&dayCount, "days", 30, "include the reports of this many days")
	command.Flags().Uint16Var(&limit, "limit", 50, "print at most this many groups")
	return command
}

func newCrashesShowCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "show FINGERPRINT",
		Short: "Print the latest report of a group with its stack traces",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runWithCrashService(command.Context(), func(service *crash.Service) error {
				report, err := service.GetLatestReport(command.Context(), arguments[0])
				if err != nil {
					return err
				}
				printCrashReport(command.OutOrStdout(), report)
				return nil
			})
		},
	}
}

func runWithCrashService(ctx context.Context, run func(*crash.Service) error) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return run(crash.NewService(db))
}

func printCrashGroups(output io.Writer, groups []crash.Group) error {
	if len(groups) == 0 {
		fmt.Fprintln(output, "No crash reports.")
		return nil
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "FINGERPRINT\tREPORTS\tFATAL\tLAST (UTC)\tVERSIONS\tPLATFORMS\tERROR")
	for _, group := range groups {
		fmt.Fprintf(table, "%s\t%d\t%d\t%s\t%.40s\t%.20s\t%.120s\n",
			group.Fingerprint, group.ReportCount, group.FatalCount, group.LastReceivedAt.UTC().Format(time.DateTime),
			replaceControlCharacters(group.AppVersions), replaceControlCharacters(group.Platforms),
			replaceControlCharacters(group.Name+": "+group.Message))
	}
	return table.Flush()
}

func printCrashReport(output io.Writer, report crash.Report) {
	text := fmt.Sprintf("%s: %s\nVersion %s on %s %s, at %s\n\nStack:\n%s\n\nComponent stack:\n%s",
		report.Name, report.Message, report.AppVersion, report.Platform, report.OSVersion,
		report.OccurredAt.UTC().Format(time.RFC3339), report.Stack, report.ComponentStack)
	for line := range strings.SplitSeq(text, "\n") {
		fmt.Fprintln(output, replaceControlCharacters(line))
	}
}

// replaceControlCharacters keeps a report, which anybody can send, from controlling the terminal.
func replaceControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return ' '
		}
		return character
	}, text)
}
