// Package adminclient calls the /admin routes of a running server.
package adminclient

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"

	"saybite/internal/adminapi"
	"saybite/internal/importer"
)

// requestTimeout applies to every request but an upload.
const requestTimeout = 30 * time.Second

// Client is the session of one operator. It is not safe for concurrent use.
type Client struct {
	api       *adminapi.Client
	serverURL *url.URL
	// credentials renew the token, which expires during a long import.
	credentials adminapi.Credentials
	token       string
}

// New returns a Client for serverURL, which must use HTTPS unless it addresses this machine.
func New(serverURL string) (*Client, error) {
	parsedURL, err := url.Parse(serverURL)
	if err != nil || !isConfidential(parsedURL) {
		return nil, fmt.Errorf("URL must start with https://, or with http:// for localhost, not %q", serverURL)
	}
	// A redirect could send the password to another host, or without encryption.
	httpClient := &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	api, err := adminapi.NewClient(serverURL, adminapi.WithHTTPClient(httpClient))
	return &Client{api: api, serverURL: parsedURL}, err
}

func isConfidential(serverURL *url.URL) bool {
	isLoopback := serverURL.Hostname() == "localhost" || net.ParseIP(serverURL.Hostname()).IsLoopback()
	return serverURL.Scheme == "https" || (serverURL.Scheme == "http" && isLoopback)
}

// SignIn obtains the token that the other methods send.
func (c *Client) SignIn(ctx context.Context, email, password string) error {
	c.credentials = adminapi.Credentials{Email: email, Password: password}
	return c.renewToken(ctx)
}

func (c *Client) renewToken(ctx context.Context) error {
	accessToken, err := sendRequest[adminapi.AccessToken](ctx, func(ctx context.Context) (*http.Response, error) {
		return c.api.CreateToken(ctx, c.credentials)
	})
	if getStatus(err) == http.StatusNotFound {
		return fmt.Errorf("%s has no /admin routes. Check the URL, and that the server has the settings in docs/operators.md", c.serverURL)
	}
	if err != nil {
		return fmt.Errorf("sign in: %w", err)
	}
	c.token = accessToken.Token
	return nil
}

// CreateJob uploads the size bytes of content, and returns the job that will import them.
func (c *Client) CreateJob(ctx context.Context, options importer.Options, content io.Reader, size int64) (adminapi.Job, error) {
	params := adminapi.CreateJobParams{Dataset: options.Dataset, IsDefaultName: options.IsDefaultName, Attribution: options.Attribution}
	for column, header := range options.ColumnMapping {
		params.Column = append(params.Column, column+"="+header)
	}
	// With these headers, the server can refuse the upload before it starts.
	announceBody := func(_ context.Context, request *http.Request) error {
		request.ContentLength = size
		request.Header.Set("Expect", "100-continue")
		return nil
	}
	response, err := c.api.CreateJobWithBody(ctx, &params, "application/octet-stream", content, c.authorizeRequest, announceBody)
	if err != nil {
		return adminapi.Job{}, err
	}
	defer response.Body.Close()
	return decodeResponse[adminapi.Job](response)
}

// ListJobs returns the latest jobs, newest first.
func (c *Client) ListJobs(ctx context.Context) ([]adminapi.Job, error) {
	return sendRequest[[]adminapi.Job](ctx, func(ctx context.Context) (*http.Response, error) {
		return c.api.ListJobs(ctx, c.authorizeRequest)
	})
}

// CancelJob requests the cancellation of a job. WatchJob gives the outcome.
func (c *Client) CancelJob(ctx context.Context, jobID int64) error {
	_, err := sendRequest[adminapi.Job](ctx, func(ctx context.Context) (*http.Response, error) {
		return c.api.CancelJob(ctx, jobID, c.authorizeRequest)
	})
	return err
}

func (c *Client) authorizeRequest(_ context.Context, request *http.Request) error {
	request.Header.Set("Authorization", "Bearer "+c.token)
	return nil
}

func sendRequest[Body any](ctx context.Context, send func(context.Context) (*http.Response, error)) (body Body, err error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	response, err := send(ctx)
	if err != nil {
		return body, err
	}
	defer response.Body.Close()
	return decodeResponse[Body](response)
}

func decodeResponse[Body any](response *http.Response) (body Body, err error) {
	if response.StatusCode >= http.StatusMultipleChoices {
		return body, newResponseError(response)
	}
	err = json.NewDecoder(response.Body).Decode(&body)
	return body, err
}
