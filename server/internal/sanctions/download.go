package sanctions

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/sanctions/listfile"
	"miyar.app/server/internal/sanctions/store"
)

const (
	// refreshAge is under a day, so that an hourly task refreshes each list every day.
	refreshAge      = 23 * time.Hour
	downloadTimeout = 5 * time.Minute
	maxFileBytes    = 256 << 20
)

// remoteFile is one request of a download. It is a POST if it has a body.
type remoteFile struct {
	name, url   string
	requestBody []byte
}

// ListSourceURLs returns the URL of each list that has one.
func (s Settings) ListSourceURLs() map[api.SanctionsList]string {
	return lo.OmitByValues(map[api.SanctionsList]string{
		api.SanctionsListEu:    s.EUURL,
		api.SanctionsListMasak: s.MASAKURL,
		api.SanctionsListOfac:  s.OFACURL,
		api.SanctionsListUk:    s.UKURL,
		api.SanctionsListUn:    s.UNURL,
	}, []string{""})
}

func (s Settings) listRemoteFiles(list api.SanctionsList, url string) []remoteFile {
	switch list {
	case api.SanctionsListMasak:
		return lo.Map(s.MASAKTypes, func(sanctionType string, index int) remoteFile {
			body := lo.Must(json.Marshal(map[string]string{"ad": "", "uyruk": "", "orgut": "", "yaptirim": sanctionType}))
			return remoteFile{name: fmt.Sprintf("part-%d.json", index+1), url: url, requestBody: body}
		})
	case api.SanctionsListOfac:
		return lo.Map(listfile.OFACFileNames, func(name string, _ int) remoteFile {
			return remoteFile{name: name, url: strings.TrimSuffix(url, "/") + "/" + name}
		})
	case api.SanctionsListUn:
		return []remoteFile{{name: listfile.UNFileName, url: url}}
	case api.SanctionsListUk:
		return []remoteFile{{name: listfile.UKFileName, url: url}}
	case api.SanctionsListEu:
		return []remoteFile{{name: "eu.csv", url: url}}
	}
	return nil
}

// RefreshLists downloads and imports each list that is due. One that fails does not stop the others.
func (s *Service) RefreshLists(ctx context.Context) error {
	statuses, err := store.New(s.Pool).ListStatuses(ctx)
	if err != nil {
		return fmt.Errorf("list sanctions lists: %w", err)
	}
	dueURLs := s.Settings.ListSourceURLs()
	for _, status := range statuses {
		if s.Clock.Now().Sub(status.RefreshedAt) < refreshAge {
			delete(dueURLs, api.SanctionsList(status.List))
		}
	}
	var failures []error
	for list, url := range dueURLs {
		failures = append(failures, s.refreshList(ctx, list, url))
	}
	return errors.Join(failures...)
}

func (s *Service) refreshList(ctx context.Context, list api.SanctionsList, url string) error {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()
	files := listfile.Files{}
	for _, file := range s.Settings.listRemoteFiles(list, url) {
		content, err := downloadFile(ctx, file)
		if err != nil {
			return fmt.Errorf("download %s of list %s: %w", file.name, list, err)
		}
		files[file.name] = content
	}
	entities, err := listfile.ParseList(list, files)
	if err != nil {
		return err
	}
	return s.ReplaceList(ctx, list, entities, DefaultMaxLossPercent)
}

func downloadFile(ctx context.Context, file remoteFile) ([]byte, error) {
	method := lo.Ternary(file.requestBody == nil, http.MethodGet, http.MethodPost)
	request, err := http.NewRequestWithContext(ctx, method, file.url, bytes.NewReader(file.requestBody))
	if err != nil {
		return nil, err
	}
	if file.requestBody != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status is %d", response.StatusCode)
	}
	return io.ReadAll(http.MaxBytesReader(nil, response.Body, maxFileBytes))
}
