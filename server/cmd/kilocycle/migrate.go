package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"kilocycle.app/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := connectToDatabase(command.Context())
			if err != nil {
				return err
			}
			defer database.Close(db)

			appliedCount, err := database.Migrate(command.Context(), db)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "The schema is current. Migrations applied: %d.\n", appliedCount)
			return nil
		},
	}
}
