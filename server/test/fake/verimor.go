package fake

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"miyar.app/server/internal/sms"
)

var verimorFailures = []struct {
	cause  error
	status int
	body   string
}{
	{sms.ErrCredentialsRejected, http.StatusUnauthorized, "Geçersiz kullanıcı adı/şifre"},
	{sms.ErrIPNotAllowed, http.StatusUnauthorized, "Hesabınızda izinli IP ayarları yapılmamış"},
	{sms.ErrInsufficientCredit, http.StatusBadRequest, "INSUFFICIENT_CREDITS"},
	{sms.ErrSenderNameRejected, http.StatusBadRequest, "INVALID_SOURCE_ADDRESS"},
}

type verimorSendRequest struct {
	Username   string `json:"username"`
	Password   string `json:"password"`
	SenderName string `json:"source_addr"`
	Messages   []struct {
		Destination string `json:"dest"`
		Text        string `json:"msg"`
	} `json:"messages"`
}

// NewVerimorHandler serves a provider's accounts over Verimor's HTTP protocol.
func NewVerimorHandler(provider *SMSProvider) http.Handler {
	const campaignID = 20212
	router := http.NewServeMux()
	router.HandleFunc("POST /v2/send.json", func(w http.ResponseWriter, r *http.Request) {
		var request verimorSendRequest
		if json.NewDecoder(r.Body).Decode(&request) != nil || len(request.Messages) != 1 {
			http.Error(w, "INVALID_JSON", http.StatusBadRequest)
			return
		}
		credentials := sms.Credentials{Username: request.Username, Password: request.Password, SenderName: request.SenderName}
		message := sms.Message{Phone: "+" + strings.TrimPrefix(request.Messages[0].Destination, "00"), Text: request.Messages[0].Text}
		writeVerimorResponse(w, campaignID, provider.SendMessage(r.Context(), credentials, message))
	})
	router.HandleFunc("GET /v2/balance", func(w http.ResponseWriter, r *http.Request) {
		balance, err := provider.GetBalance(r.Context(), readQueryCredentials(r))
		writeVerimorResponse(w, balance, err)
	})
	router.HandleFunc("GET /v2/headers", func(w http.ResponseWriter, r *http.Request) {
		names, err := provider.ListSenderNames(r.Context(), readQueryCredentials(r))
		writeVerimorResponse(w, names, err)
	})
	return router
}

func readQueryCredentials(r *http.Request) sms.Credentials {
	return sms.Credentials{Username: r.URL.Query().Get("username"), Password: r.URL.Query().Get("password")}
}

func writeVerimorResponse(w http.ResponseWriter, body any, err error) {
	for _, failure := range verimorFailures {
		if errors.Is(err, failure.cause) {
			http.Error(w, failure.body, failure.status)
			return
		}
	}
	if err != nil || json.NewEncoder(w).Encode(body) != nil {
		w.WriteHeader(http.StatusInternalServerError)
	}
}
