package jobs

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/feature/s3/transfermanager"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"saybite/internal/config"
)

const (
	storageResponseTimeout = 30 * time.Second
	uploadPartTimeout      = 2 * time.Minute
	// uploadConcurrency bounds an upload's memory, because each part in flight has an 8 MiB buffer.
	uploadConcurrency = 2
)

// ErrStorageUnavailable is wrapped by the error of a failed S3 request.
var ErrStorageUnavailable = errors.New("the file storage is unavailable")

// storage keeps uploads in an S3 bucket.
type storage struct {
	client   *s3.Client
	uploader *transfermanager.Client
	bucket   *string
}

func newStorage(settings config.Storage) storage {
	httpClient := awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
		transport.ResponseHeaderTimeout = storageResponseTimeout
	})
	clientOptions := s3.Options{
		BaseEndpoint: aws.String(settings.Endpoint),
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		HTTPClient:   httpClient,
		// A self-hosted store rarely has a host name for each bucket.
		UsePathStyle: true,
	}
	partClient := s3.New(clientOptions, func(options *s3.Options) { options.HTTPClient = httpClient.WithTimeout(uploadPartTimeout) })
	uploader := transfermanager.New(partClient, func(options *transfermanager.Options) {
		options.Concurrency = uploadConcurrency
		// By default, an interrupted upload is aborted with its canceled context, which leaves its parts.
		options.FailTimeout = storageResponseTimeout
	})
	return storage{client: s3.New(clientOptions), uploader: uploader, bucket: aws.String(settings.Bucket)}
}

// saveUpload streams content to the bucket. After an error, no object exists.
func (s storage) saveUpload(ctx context.Context, uploadID string, content io.Reader) error {
	_, err := s.uploader.UploadObject(ctx, &transfermanager.UploadObjectInput{Bucket: s.bucket, Key: getObjectKey(uploadID), Body: content})
	return wrapStorageError(err)
}

func (s storage) downloadUpload(ctx context.Context, uploadID, path string) error {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: getObjectKey(uploadID)})
	if err != nil {
		return wrapStorageError(err)
	}
	defer object.Body.Close()
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, object.Body)
	return errors.Join(err, file.Close())
}

// deleteUpload also succeeds when the object does not exist.
func (s storage) deleteUpload(ctx context.Context, uploadID string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: getObjectKey(uploadID)})
	return wrapStorageError(err)
}

func getObjectKey(uploadID string) *string {
	return aws.String("uploads/" + uploadID)
}

func wrapStorageError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
}
