// Package standin holds the test login, and in-memory servers that speak the protocols of Redis, S3
// and SMTP. Each server listens on a free loopback port, and returns the settings that address it.
package standin

import (
	"net/http/httptest"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"saybite/internal/config"
)

const bucketName = "saybite"

// Redis is a stand-in for a Redis server.
type Redis struct {
	*miniredis.Miniredis
	Settings config.Queue
}

// StartRedis returns an empty Redis. Stop it with Close.
func StartRedis() (Redis, error) {
	server, err := miniredis.Run()
	if err != nil {
		return Redis{}, err
	}
	return Redis{Miniredis: server, Settings: config.Queue{RedisURL: "redis://" + server.Addr(), Name: "saybite"}}, nil
}

// S3 is a stand-in for an S3-compatible store. It does not check credentials.
type S3 struct {
	*httptest.Server
	Settings config.Storage
}

// StartS3 returns a store with one empty bucket. Stop it with Close.
func StartS3() (S3, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		return S3{}, err
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	settings := config.Storage{Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "unused", SecretAccessKey: "unused"}
	return S3{Server: server, Settings: settings}, nil
}
