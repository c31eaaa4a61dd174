package main

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/internal/phone"
	"miyar.app/server/internal/validation"
	"miyar.app/server/test/fixture"
)

// devTools implements what only the dev server offers: the /dev routes and the sample data.
type devTools struct {
	dependencies app.Dependencies
	services     app.Services
	fakes        fixture.Fakes
}

type login struct {
	Phone string   `json:"phone"`
	Role  api.Role `json:"role"`
	Name  string   `json:"name"`
	Token string   `json:"token,omitempty" db:"-"`
}

type organisationRequest struct {
	fixture.ShopOptions
	Seed bool `json:"seed"`
}

type organisationResponse struct {
	ID       uuid.UUID    `json:"id"`
	Branches []api.Branch `json:"branches"`
	Logins   []login      `json:"logins"`
}

func (d devTools) newRouter(product http.Handler) http.Handler {
	router := chi.NewRouter()
	router.Get("/dev/logins", d.serveLogins)
	router.Get("/dev/sms", d.serveLatestMessage)
	router.Post("/dev/organisations", d.serveNewOrganisation)

	root := http.NewServeMux()
	root.Handle("/dev/", router)
	root.Handle("/", product)
	// The browser preview has another origin. The phone app needs no CORS.
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Content-Disposition", "Retry-After"},
		MaxAge:         3600,
	})(root)
}

func (d devTools) serveLogins(w http.ResponseWriter, r *http.Request) {
	logins, err := d.listSampleLogins(r.Context())
	writeResult(w, logins, err)
}

func (d devTools) serveLatestMessage(w http.ResponseWriter, r *http.Request) {
	var number phone.Number
	if text := r.URL.Query().Get("phone"); text != "" {
		var err error
		if number, err = phone.Parse("phone", text); err != nil {
			http.Error(w, "phone is not a valid number", http.StatusBadRequest)
			return
		}
	}
	message, ok := d.fakes.SMS.FindLatestMessage(number.E164)
	if !ok {
		http.Error(w, "no message was sent to phone", http.StatusNotFound)
		return
	}
	writeResult(w, message, nil)
}

func (d devTools) serveNewOrganisation(w http.ResponseWriter, r *http.Request) {
	var request organisationRequest
	err := json.NewDecoder(r.Body).Decode(&request)
	if err == nil || errors.Is(err, io.EOF) {
		err = validation.CheckStruct(request)
	}
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	shop, err := fixture.CreateShop(r.Context(), d.services, request.ShopOptions)
	if err == nil && request.Seed {
		err = d.seedShop(r.Context(), shop)
	}
	logins := lo.Map([]fixture.Login{shop.Manager, shop.Staff, shop.OtherBranchManager}, func(user fixture.Login, _ int) login {
		return login{Phone: user.Phone, Role: user.Role, Name: user.Name, Token: user.Token}
	})
	writeResult(w, organisationResponse{ID: shop.OrgID, Branches: shop.Branches, Logins: logins}, err)
}

func writeResult(w http.ResponseWriter, body any, err error) {
	if err == nil {
		w.Header().Set("Content-Type", "application/json")
		err = json.NewEncoder(w).Encode(body)
	}
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
	}
}
