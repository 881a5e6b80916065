// Command kilocycle is the Kilocycle server and its administration tool.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "kilocycle:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:           "kilocycle",
		Short:         "The Kilocycle server. Settings come from environment variables.",
		SilenceErrors: true,
		SilenceUsage:  true,
	}
	command.AddCommand(
		newServeCommand(),
		newFeedCommand(),
		newDirectoryCommand(),
		newBriefCommand(),
		newMigrateCommand(),
		newCrashesCommand(),
	)
	return command
}
