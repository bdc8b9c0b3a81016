// Package bulk adds PostgreSQL's COPY to a GORM transaction.
package bulk

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// Transaction is a GORM transaction in which Copy can run.
type Transaction struct {
	*gorm.DB
	connection *sql.Conn
}

// RunTransaction commits the changes of operation, unless it returns an error or ctx is canceled.
// Its isolation level lets a statement see what was committed while an earlier one waited for a lock.
func RunTransaction(ctx context.Context, db *gorm.DB, operation func(Transaction) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		return session.Transaction(func(tx *gorm.DB) error {
			return operation(Transaction{DB: tx.Session(&gorm.Session{NewDB: true}), connection: connection})
		}, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	})
}

// Copy inserts one row for each item, in order. buildRow returns the values of columns.
func Copy[Item any](tx Transaction, table string, columns []string, items []Item, buildRow func(Item) []any) error {
	rows := pgx.CopyFromSlice(len(items), func(index int) ([]any, error) { return buildRow(items[index]), nil })
	err := tx.connection.Raw(func(driverConnection any) error {
		_, err := driverConnection.(*stdlib.Conn).Conn().CopyFrom(tx.Statement.Context, pgx.Identifier{table}, columns, rows)
		return err
	})
	if err != nil {
		return fmt.Errorf("copy %d rows to %s: %w", len(items), table, err)
	}
	return nil
}
