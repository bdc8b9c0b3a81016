package adminclient

import (
	"encoding/json"
	"errors"
	"net/http"

	"saybite/internal/adminapi"
)

// responseError is a response with an unsuccessful status.
type responseError struct {
	status int
	detail string
}

// newResponseError also accepts a body that holds no problem details, as from a proxy.
func newResponseError(response *http.Response) error {
	var problem adminapi.Problem
	if err := json.NewDecoder(response.Body).Decode(&problem); err != nil || problem.Detail == "" {
		problem.Detail = "the server responded with " + response.Status
	}
	return responseError{status: response.StatusCode, detail: problem.Detail}
}

func (e responseError) Error() string {
	return e.detail
}

// getStatus returns the HTTP status of err, or 0 if there was no response.
func getStatus(err error) int {
	responseErr, _ := errors.AsType[responseError](err)
	return responseErr.status
}

func isTransient(err error) bool {
	status := getStatus(err)
	return status == 0 || status == http.StatusTooManyRequests || status >= http.StatusInternalServerError
}
