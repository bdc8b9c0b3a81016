package routes

import (
	"context"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"saybite/internal/adminapi"
	"saybite/internal/importer"
)

const signInAttemptsPerMinute = 10

// Authenticator issues and verifies the tokens of operators.
type Authenticator interface {
	CreateToken(ctx context.Context, email, password string) (token string, err error)
	VerifyToken(ctx context.Context, token string, now time.Time) (email string, err error)
}

// JobService manages background imports.
type JobService interface {
	CreateJob(ctx context.Context, operatorEmail string, options importer.Options, content io.Reader) (adminapi.Job, error)
	GetJob(ctx context.Context, id int64) (adminapi.Job, error)
	ListJobs(ctx context.Context) ([]adminapi.Job, error)
	CancelJob(ctx context.Context, id int64) (adminapi.Job, error)
}

// AdminServices holds what the handlers of the /admin routes need.
type AdminServices struct {
	Authenticator  Authenticator
	Jobs           JobService
	MaxUploadBytes int64
}

// operatorEmailKey is the gin.Context key of the authenticated operator's email.
type operatorEmailKey struct{}

// adminHandlers implements adminapi.ServerInterface.
type adminHandlers struct {
	services AdminServices
}

// registerAdminOperations replaces the generated registration, which gives every route the same
// middleware. Authentication precedes validation, so that no anonymous body is read.
func registerAdminOperations(router gin.IRouter, services AdminServices, validator requestValidator) {
	handlers := adminHandlers{services}
	operations := adminapi.ServerInterfaceWrapper{Handler: handlers, ErrorHandler: abortWithParameterError}
	router.POST("/admin/tokens",
		limitRequestRate(newRateLimiter(signInAttemptsPerMinute)), validator.requireValidRequest, operations.CreateToken)

	authenticated := router.Group("/admin", handlers.requireOperator)
	authenticated.POST("/jobs", validator.requireValidParameters, operations.CreateJob)
	validated := authenticated.Group("", validator.requireValidRequest)
	validated.GET("/jobs", operations.ListJobs)
	validated.POST("/jobs/:jobId/cancel", operations.CancelJob)
	validated.GET("/jobs/:jobId/events", operations.WatchJob)
}

func (h adminHandlers) requireOperator(c *gin.Context) {
	email, err := h.verifyBearerToken(c, time.Now())
	if err != nil {
		abortWithHandlerError(c, err)
		return
	}
	c.Set(operatorEmailKey{}, email)
}

func (h adminHandlers) verifyBearerToken(c *gin.Context, now time.Time) (string, error) {
	ctx, cancel := withDatabaseTimeout(c)
	defer cancel()
	return h.services.Authenticator.VerifyToken(ctx, getBearerToken(c), now)
}

func getBearerToken(c *gin.Context) string {
	if scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	return ""
}

func (h adminHandlers) CreateToken(c *gin.Context) {
	var credentials adminapi.Credentials
	if err := c.ShouldBindJSON(&credentials); err != nil {
		abortWithRequestError(c, err)
		return
	}
	ctx, cancel := withDatabaseTimeout(c)
	defer cancel()
	token, err := h.services.Authenticator.CreateToken(ctx, credentials.Email, credentials.Password)
	sendResult(c, http.StatusOK, adminapi.AccessToken{Token: token}, err)
}

func (h adminHandlers) ListJobs(c *gin.Context) {
	ctx, cancel := withDatabaseTimeout(c)
	defer cancel()
	jobs, err := h.services.Jobs.ListJobs(ctx)
	sendResult(c, http.StatusOK, jobs, err)
}

func (h adminHandlers) CancelJob(c *gin.Context, jobID adminapi.JobID) {
	ctx, cancel := withDatabaseTimeout(c)
	defer cancel()
	job, err := h.services.Jobs.CancelJob(ctx, jobID)
	sendResult(c, http.StatusAccepted, job, err)
}

func sendResult(c *gin.Context, status int, body any, err error) {
	if err != nil {
		abortWithHandlerError(c, err)
		return
	}
	c.JSON(status, body)
}
