//go:build faults

package faults_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/test/deployment"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

const sendOperation = "invoiceOutbox"

var accountIBAN = fixture.GenerateIBAN(fixture.ZiraatBankCode, 1)

// faultInjector is in front of one provider.
type faultInjector struct {
	// failureStatus, unless zero, is the HTTP status that refuses each request without processing it.
	failureStatus atomic.Int64
	// isHanging withholds each response until the caller disconnects. An HTTP request is processed first.
	isHanging atomic.Bool

	failureCount, timeoutCount atomic.Int64
}

func (i *faultInjector) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		switch status := i.failureStatus.Load(); {
		case status != 0:
			// With status 200, this body is a rejection by the integrator.
			http.Error(w, `{"succeed": false}`, int(status))
			i.failureCount.Add(1)
		case i.isHanging.Load():
			next.ServeHTTP(httptest.NewRecorder(), r)
			<-r.Context().Done()
			i.timeoutCount.Add(1)
		default:
			next.ServeHTTP(w, r)
		}
	})
}

// NewSession implements smtp.Backend.
func (i *faultInjector) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	switch {
	case i.failureStatus.Load() != 0:
		i.failureCount.Add(1)
		return nil, errors.New("injected failure")
	case i.isHanging.Load():
		_, err := io.Copy(io.Discard, connection.Conn())
		i.timeoutCount.Add(1)
		return nil, errors.Join(errors.New("injected timeout"), err)
	default:
		return discardingSession{}, nil
	}
}

// discardingSession is an SMTP session that accepts every message.
type discardingSession struct{}

func (discardingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (discardingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (discardingSession) Data(io.Reader) error                 { return nil }
func (discardingSession) Reset()                               {}
func (discardingSession) Logout() error                        { return nil }

// providers holds the loopback servers that the deployment calls.
type providers struct {
	bucket, sms, kmts, smtp, integrator faultInjector
	// invoiceSends affects only the send, so that invoices get their number before they fail.
	invoiceSends faultInjector

	mysoft               *fake.Mysoft
	bankTransactionCount atomic.Int64
}

// startProviders puts the address of each provider into the deployment's environment.
func startProviders(t testing.TB, installation *deployment.Deployment) *providers {
	p, variables := &providers{mysoft: fake.NewMysoft()}, installation.Environment
	p.mysoft.HandleOperation("POST /api/Finance/getBankTransactionList", p.listBankTransactions)
	mysoftRouter := http.NewServeMux()
	mysoftHandler := &httputil.ReverseProxy{Rewrite: func(r *httputil.ProxyRequest) { r.Out.Body = r.In.Body }, Transport: p.mysoft}
	mysoftRouter.Handle("/", mysoftHandler)
	mysoftRouter.Handle("/api/InvoiceOutbox/"+sendOperation, p.invoiceSends.wrapHandler(mysoftHandler))

	for name, handler := range map[string]http.Handler{
		"S3_URL":      p.bucket.wrapHandler(httputil.NewSingleHostReverseProxy(lo.Must(url.Parse(variables["S3_URL"])))),
		"VERIMOR_URL": p.sms.wrapHandler(fake.NewVerimorHandler(installation.Verimor)),
		"KMTS_URL":    p.kmts.wrapHandler(http.HandlerFunc(serveLabel)),
		"MYSOFT_URL":  p.integrator.wrapHandler(mysoftRouter),
	} {
		server := httptest.NewServer(handler)
		t.Cleanup(server.Close)
		variables[name] = server.URL
	}

	listener, port := openListener()
	smtpServer := smtp.NewServer(&p.smtp)
	lo.Async(func() error { return smtpServer.Serve(listener) })
	t.Cleanup(func() { assert.NoError(t, smtpServer.Close()) })
	variables["SMTP_HOST"], variables["SMTP_PORT"], variables["SMTP_SECURITY"] = loopbackHost, port, "none"
	return p
}

// listBankTransactions serves bankTransactionCount equal deposits.
func (p *providers) listBankTransactions(r *http.Request) (any, error) {
	var request struct{ AfterValue, Limit int }
	err := json.NewDecoder(r.Body).Decode(&request)
	transactions := lo.Times(int(p.bankTransactionCount.Load()), func(index int) fake.MysoftBankTransaction {
		return fake.MysoftBankTransaction{
			ID: index + 1, IBAN: accountIBAN, CurrencyCode: "TRY", DocDate: time.Now().Format(time.RFC3339),
			PlusMinus: 1, Amount: 100, CurrentBalance: (index + 1) * 100,
		}
	})
	return lo.Slice(transactions, request.AfterValue, request.AfterValue+request.Limit), err
}

func serveLabel(w http.ResponseWriter, r *http.Request) {
	// The server notices a disconnect only after the body has been read.
	if _, err := io.Copy(io.Discard, r.Body); err == nil {
		fmt.Fprint(w, `{"product": "Gram altın", "purity": "995.0", "weight_g": "10", "refinery": "Örnek Rafineri", "activated": true}`)
	}
}
