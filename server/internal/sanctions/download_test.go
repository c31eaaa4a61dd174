package sanctions_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/test/apitest"
)

func serveUNList(w http.ResponseWriter, _ *http.Request) {
	fmt.Fprint(w, `<CONSOLIDATED_LIST><INDIVIDUALS><INDIVIDUAL><FIRST_NAME>HAMID MISALI</FIRST_NAME></INDIVIDUAL></INDIVIDUALS></CONSOLIDATED_LIST>`)
}

func startPublisher(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	publisher := httptest.NewServer(handler)
	t.Cleanup(publisher.Close)
	return publisher.URL
}

func TestDefaultSettingsNameNoSource(t *testing.T) {
	t.Parallel()

	assert.Empty(t, apitest.NewServer(t).Sanctions.Settings.ListSourceURLs())
}

func TestListIsDownloadedOnceADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var requestCount atomic.Int32
	server.Sanctions.Settings.UNURL = startPublisher(t, func(w http.ResponseWriter, r *http.Request) {
		requestCount.Add(1)
		serveUNList(w, r)
	})

	for range 25 {
		require.NoError(t, server.Sanctions.RefreshLists(t.Context()))
		server.Clock.AdvanceTime(time.Hour)
	}

	assert.EqualValues(t, 2, requestCount.Load())
}

func TestOFACFilesAreDownloadedThroughRedirects(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	routes := http.NewServeMux()
	routes.Handle("GET /exports/sdn.csv", http.RedirectHandler("/signed", http.StatusFound))
	routes.HandleFunc("GET /exports/", func(w http.ResponseWriter, _ *http.Request) { fmt.Fprint(w, "\x1a") })
	routes.HandleFunc("GET /signed", func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(w, "7,\"MISALI, Hamid\",individual,,,,,,,,,\r\n\x1a")
	})
	server.Sanctions.Settings.OFACURL = startPublisher(t, routes.ServeHTTP) + "/exports/"

	require.NoError(t, server.Sanctions.RefreshLists(t.Context()))

	assert.Len(t, searchName(server.Staff, "Hamid Misali").Hits, 1)
}

func TestMASAKListIsRequestedOncePerType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Sanctions.Settings.MASAKURL = startPublisher(t, func(w http.ResponseWriter, r *http.Request) {
		var request map[string]string
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&request))
		row := map[string]string{"ad_soyad_unvan": "CEMAL NUMUNE", "dogum_tarihi": "", "yaptirim_turu": request["yaptirim"]}
		assert.NoError(t, json.NewEncoder(w).Encode(map[string]any{"numRows": 1, "data": []any{row}}))
	})

	require.NoError(t, server.Sanctions.RefreshLists(t.Context()))

	var actual []string
	for _, hit := range searchName(server.Staff, "Cemal Numune").Hits {
		actual = append(actual, hit.Entity.Programs...)
	}
	assert.Len(t, actual, 4)
	assert.Equal(t, server.Sanctions.Settings.MASAKTypes, actual)
}

func TestInterruptedDownloadKeepsThePreviousVersion(t *testing.T) {
	t.Parallel()
	server := newServerWithList(t)
	server.Sanctions.Settings.OFACURL = startPublisher(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Length", "1000")
		fmt.Fprint(w, "7,")
	})
	server.Clock.AdvanceTime(24 * time.Hour)

	require.ErrorContains(t, server.Sanctions.RefreshLists(t.Context()), "unexpected EOF")

	assert.Len(t, searchName(server.Staff, "Ivan Primerov").Hits, 1)
}

func TestFailingSourceDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Sanctions.Settings.EUURL = startPublisher(t, http.NotFound)
	server.Sanctions.Settings.UNURL = startPublisher(t, serveUNList)

	require.ErrorContains(t, server.Sanctions.RefreshLists(t.Context()), "list eu: status is 404")

	assert.Len(t, searchName(server.Staff, "Hamid Misali").Hits, 1)
}
