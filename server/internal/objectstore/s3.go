package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
	"github.com/minio/minio-go/v7/pkg/s3utils"
)

const (
	requestTimeout  = 20 * time.Second
	maxAttemptCount = 3
)

// S3Settings names an existing bucket on an S3-compatible server.
type S3Settings struct {
	URL       string `env:"S3_URL,notEmpty"`
	Region    string `env:"S3_REGION"`
	Bucket    string `env:"S3_BUCKET,notEmpty"`
	AccessKey string `env:"S3_ACCESS_KEY,notEmpty"`
	SecretKey string `env:"S3_SECRET_KEY,notEmpty"`
}

// S3Store keeps objects in one bucket.
type S3Store struct {
	Client *minio.Client
	Bucket string
}

// NewS3Store validates the settings. It opens no connection.
func NewS3Store(settings S3Settings) (S3Store, error) {
	endpoint, err := url.Parse(settings.URL)
	if err != nil || (endpoint.Scheme != "https" && endpoint.Scheme != "http") {
		return S3Store{}, errors.New("S3_URL is not an https or http URL")
	}
	if err := s3utils.CheckValidBucketName(settings.Bucket); err != nil {
		return S3Store{}, fmt.Errorf("S3_BUCKET is %q: %w", settings.Bucket, err)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(settings.AccessKey, settings.SecretKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     settings.Region,
		MaxRetries: maxAttemptCount,
	})
	if err != nil {
		return S3Store{}, fmt.Errorf("create client for S3_URL: %w", err)
	}
	return S3Store{Client: client, Bucket: settings.Bucket}, nil
}

// PutObject implements Store.
func (s S3Store) PutObject(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	options := minio.PutObjectOptions{SendContentMd5: true}
	if _, err := s.Client.PutObject(ctx, s.Bucket, key, bytes.NewReader(content), int64(len(content)), options); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// GetObject implements Store.
func (s S3Store) GetObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	object, err := s.Client.GetObject(ctx, s.Bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	defer object.Close()
	// The client sends the request on the first read.
	content, err := io.ReadAll(object)
	if response, ok := findErrorDocument(err); ok && response.Code == minio.NoSuchKey {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read object %s: %w", key, err)
	}
	return content, nil
}

// DeleteObject implements Store.
func (s S3Store) DeleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	if err := s.Client.RemoveObject(ctx, s.Bucket, key, minio.RemoveObjectOptions{}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

// IsRejection reports whether the S3 server refused a request for a reason that a retry does not
// remove, such as wrong credentials or a missing bucket.
func IsRejection(err error) bool {
	response, ok := findErrorDocument(err)
	return ok && response.StatusCode < http.StatusInternalServerError &&
		response.StatusCode != http.StatusTooManyRequests && response.Code != "RequestTimeout"
}

// findErrorDocument returns the S3 error that was a response's body. For any other body, such as a
// proxy's 404 page during an outage, the client derives a code like NoSuchKey from the status.
func findErrorDocument(err error) (minio.ErrorResponse, bool) {
	response, ok := errors.AsType[minio.ErrorResponse](err)
	return response, ok && response.XMLName.Local != ""
}
