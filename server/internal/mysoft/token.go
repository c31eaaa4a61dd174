package mysoft

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/clientcredentials"
)

var credentialErrorStatuses = []int{http.StatusBadRequest, http.StatusUnauthorized, http.StatusForbidden}

// getToken returns the account's cached token, or a new one shortly before the cached one expires.
func (c *Client) getToken(ctx context.Context, account Account) (*oauth2.Token, error) {
	if cached, ok := c.tokens.Load(account); ok && cached.(*oauth2.Token).Valid() {
		return cached.(*oauth2.Token), nil
	}
	config := clientcredentials.Config{
		ClientID:     account.ClientID,
		ClientSecret: account.ClientSecret,
		TokenURL:     c.Settings.BaseURL + "/oauth/token",
		AuthStyle:    oauth2.AuthStyleInParams,
	}
	token, err := config.Token(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient))
	if failure, ok := errors.AsType[*oauth2.RetrieveError](err); ok && slices.Contains(credentialErrorStatuses, failure.Response.StatusCode) {
		return nil, ErrCredentialsRejected
	}
	if err != nil {
		return nil, fmt.Errorf("request token: %w", err)
	}
	c.tokens.Store(account, token)
	return token, nil
}
