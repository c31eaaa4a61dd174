package fake

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"path"
	"strings"
	"sync"

	"github.com/samber/lo"

	"miyar.app/server/internal/mysoft"
)

// MysoftClientSecret is the only secret that Mysoft accepts, with any client ID.
const MysoftClientSecret = "deneme"

// MysoftExchange is a request to Mysoft and its response.
type MysoftExchange struct {
	Request      *http.Request
	RequestBody  []byte
	Status       int
	ResponseBody []byte
}

// MysoftInterceptor wraps one operation. Calling next lets Mysoft process the request.
type MysoftInterceptor func(request *http.Request, next func() *http.Response) (*http.Response, error)

// Mysoft simulates Mysoft's API in memory. It is the http.RoundTripper of the real client.
type Mysoft struct {
	Fault
	router       *http.ServeMux
	interceptors sync.Map

	// mutex guards the remaining fields, and is held while a request is processed.
	mutex      sync.Mutex
	tokens     map[string]bool
	callCounts map[string]int
	observer   func(MysoftExchange)
	documents  map[string]*MysoftDocument
	prefixes   []string
}

func NewMysoft() *Mysoft {
	m := &Mysoft{
		router: http.NewServeMux(), tokens: map[string]bool{}, callCounts: map[string]int{}, documents: map[string]*MysoftDocument{},
	}
	m.router.HandleFunc("POST /oauth/token", m.serveToken)
	m.registerCompanyOperations()
	m.registerOutboxOperations()
	return m
}

// HandleOperation serves a pattern such as "GET /api/Tenant/getDocumentNumberList" to requests with
// a valid token. The result becomes the envelope's `data`, and an error `succeed: false`.
func (m *Mysoft) HandleOperation(pattern string, handler func(*http.Request) (any, error)) {
	m.router.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		if !m.tokens[strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")] {
			w.WriteHeader(http.StatusUnauthorized)
			return
		}
		data, err := handler(r)
		envelope := map[string]any{"succeed": err == nil}
		if rejection, ok := errors.AsType[*mysoft.RejectionError](err); ok {
			envelope["errorCode"], envelope["message"] = rejection.Code, rejection.Message
		} else if err != nil {
			envelope["message"] = err.Error()
		} else if data != nil {
			envelope["data"] = data
		}
		writeMysoftJSON(w, http.StatusOK, envelope)
	})
}

// InterceptOperation wraps the operation whose path ends in name. A nil interceptor removes it.
func (m *Mysoft) InterceptOperation(name string, interceptor MysoftInterceptor) {
	m.interceptors.Store(name, interceptor)
}

// ObserveExchanges calls observer for each later request that Mysoft processes.
func (m *Mysoft) ObserveExchanges(observer func(MysoftExchange)) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.observer = observer
}

// CountCalls returns how many requests with a path that ends in name Mysoft has processed.
func (m *Mysoft) CountCalls(name string) int {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.callCounts[name]
}

// RevokeTokens invalidates every token issued so far.
func (m *Mysoft) RevokeTokens() {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	clear(m.tokens)
}

// RoundTrip implements http.RoundTripper.
func (m *Mysoft) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := m.GetError(); err != nil {
		return nil, err
	}
	next := func() *http.Response { return m.processRequest(request) }
	stored, _ := m.interceptors.Load(path.Base(request.URL.Path))
	if interceptor, _ := stored.(MysoftInterceptor); interceptor != nil {
		return interceptor(request, next)
	}
	return next(), nil
}

func (m *Mysoft) processRequest(request *http.Request) *http.Response {
	body := lo.Must(io.ReadAll(request.Body))
	copyRequest := func() *http.Request {
		clone := request.Clone(request.Context())
		clone.Body = io.NopCloser(bytes.NewReader(body))
		return clone
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	recorder := httptest.NewRecorder()
	m.router.ServeHTTP(recorder, copyRequest())
	m.callCounts[path.Base(request.URL.Path)]++
	if m.observer != nil {
		m.observer(MysoftExchange{Request: copyRequest(), RequestBody: body, Status: recorder.Code, ResponseBody: recorder.Body.Bytes()})
	}
	return recorder.Result()
}

func (m *Mysoft) serveToken(w http.ResponseWriter, r *http.Request) {
	if r.PostFormValue("grant_type") != "client_credentials" || r.PostFormValue("client_secret") != MysoftClientSecret {
		writeMysoftJSON(w, http.StatusBadRequest, map[string]any{"error": "invalid_client"})
		return
	}
	token := rand.Text()
	m.tokens[token] = true
	writeMysoftJSON(w, http.StatusOK, map[string]any{"access_token": token, "token_type": "bearer", "expires_in": 300, "refresh_token": nil})
}

func writeMysoftJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	lo.Must0(json.NewEncoder(w).Encode(body))
}
