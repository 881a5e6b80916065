// Package databasetest gives each test its own PostgreSQL database.
//
// The server is the one at TEST_DATABASE_URL (default postgres:///postgres), whose role needs
// CREATEDB. An unreachable server fails the test.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river/riverdriver"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/migrations"
)

// maxConnections is low because parallel tests share the server's max_connections.
const maxConnections = 6

// Open returns a pool on a new, migrated database, which is dropped when the test ends.
func Open(tb testing.TB) *gorm.DB {
	tb.Helper()
	return Connect(tb, Create(tb))
}

// Connect returns a pool on the database at databaseURL, which is closed when the test ends.
func Connect(tb testing.TB, databaseURL string) *gorm.DB {
	tb.Helper()
	db, err := database.Open(tb.Context(), database.Config{URL: databaseURL, MaxConnections: maxConnections})
	if err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(func() {
		if err := database.Close(db); err != nil {
			tb.Error(err)
		}
	})
	return db
}

// Create returns the URL of a new, migrated database, which is dropped when the test ends.
func Create(tb testing.TB) string {
	tb.Helper()
	templateName, err := getTemplateName()
	if err != nil {
		tb.Fatal(err)
	}
	return cloneDatabase(tb, templateName)
}

// CreateEmpty is like Create, but applies no migration.
func CreateEmpty(tb testing.TB) string {
	tb.Helper()
	return cloneDatabase(tb, "template0")
}

// Exec runs a statement that prepares or alters test data.
func Exec(tb testing.TB, db *gorm.DB, statement string, arguments ...any) {
	tb.Helper()
	if err := db.Exec(statement, arguments...).Error; err != nil {
		tb.Fatalf("execute %q: %v", statement, err)
	}
}

// CountRows returns the number of rows in a table.
func CountRows(tb testing.TB, db *gorm.DB, tableName string) int {
	tb.Helper()
	var rowCount int64
	if err := db.Table(tableName).Count(&rowCount).Error; err != nil {
		tb.Fatalf("count rows of table=%s: %v", tableName, err)
	}
	return int(rowCount)
}

func cloneDatabase(tb testing.TB, templateName string) string {
	tb.Helper()
	name := generateDatabaseName()
	if err := executeAsAdmin(tb.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName); err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(func() {
		if err := executeAsAdmin(context.Background(), "DROP DATABASE "+name+" WITH (FORCE)"); err != nil {
			tb.Error(err)
		}
	})
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		tb.Fatal(err)
	}
	return databaseURL
}

// getTemplateName returns a migrated database that is named after the content of the migrations.
// It stays on the server, so that other test processes and later runs only clone it.
var getTemplateName = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("kilocycle_template_%x", digest[:6])

	admin, err := connectAsAdmin(ctx)
	if err != nil {
		return "", err
	}
	defer admin.Close(ctx)
	if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", fmt.Errorf("lock template=%s: %w", name, err)
	}
	var exists bool
	err = admin.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
})

// createTemplate migrates under a temporary name, so that a failed run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := generateDatabaseName()
	databaseURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if err := executeAsAdmin(ctx, "CREATE DATABASE "+temporaryName+" TEMPLATE template0"); err != nil {
		return err
	}
	db, err := database.Open(ctx, database.Config{URL: databaseURL, MaxConnections: maxConnections})
	if err != nil {
		return err
	}
	_, err = database.Migrate(ctx, db)
	if err := errors.Join(err, database.Close(db)); err != nil {
		return errors.Join(err, executeAsAdmin(ctx, "DROP DATABASE "+temporaryName))
	}
	return executeAsAdmin(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+name)
}

// hashMigrations digests our migrations and River's.
func hashMigrations() ([]byte, error) {
	hash := sha256.New()
	for _, files := range []fs.FS{migrations.Files, riverdatabasesql.New(nil).GetMigrationFS(riverdriver.MigrationLineMain)} {
		err := fs.WalkDir(files, ".", func(path string, entry fs.DirEntry, err error) error {
			if err != nil || entry.IsDir() {
				return err
			}
			content, err := fs.ReadFile(files, path)
			fmt.Fprintf(hash, "%s\n%s", path, content)
			return err
		})
		if err != nil {
			return nil, fmt.Errorf("hash migrations: %w", err)
		}
	}
	return hash.Sum(nil), nil
}

func generateDatabaseName() string {
	return "kilocycle_test_" + strings.ToLower(rand.Text())
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
}

func buildDatabaseURL(name string) (string, error) {
	parsed, err := url.Parse(getAdminURL())
	if err != nil {
		return "", fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func connectAsAdmin(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, getAdminURL())
	if err != nil {
		return nil, fmt.Errorf("connect to TEST_DATABASE_URL (the tests need a PostgreSQL server): %w", err)
	}
	return connection, nil
}

func executeAsAdmin(ctx context.Context, statement string) error {
	connection, err := connectAsAdmin(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("execute %q: %w", statement, err)
	}
	return nil
}
