package standin

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"net"
	"net/http"

	"gorm.io/gorm"

	"saybite/internal/operators"
)

// TestLoginEmail is in a domain that RFC 2606 reserves for testing.
const TestLoginEmail = "operator@saybite.test"

// TestLogin adds one account to the stored operators. The account exists only in this process, so
// `saybite serve` on the same database does not accept it.
type TestLogin struct {
	operator        operators.Operator
	password        string
	storedOperators operators.Finder
}

// CreateTestLogin returns a TestLogin with a random password.
func CreateTestLogin(db *gorm.DB) (TestLogin, error) {
	password := rand.Text()
	operator, err := operators.NewOperator(TestLoginEmail, password)
	return TestLogin{operator: operator, password: password, storedOperators: operators.NewRepository(db)}, err
}

// FindOperator implements operators.Finder. It runs for each sign-in and each use of a token.
func (l TestLogin) FindOperator(ctx context.Context, email string) (operators.Operator, error) {
	if email == l.operator.Email && isLoopbackRequest(ctx) {
		return l.operator, nil
	}
	return l.storedOperators.FindOperator(ctx, email)
}

// isLoopbackRequest checks the address that accepted the connection, which no header can change.
func isLoopbackRequest(ctx context.Context) bool {
	address, ok := ctx.Value(http.LocalAddrContextKey).(*net.TCPAddr)
	return ok && address.IP.IsLoopback()
}

// PrintInstructions writes the credentials, and a command that uses them.
func (l TestLogin) PrintInstructions(output io.Writer, port int) {
	fmt.Fprintf(output, `Test operator login, valid on this machine until the server stops:
  npm run saybite -- import FILE --server http://localhost:%d --email %s
  Password: %s
`, port, l.operator.Email, l.password)
}
