package main

import (
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"

	"miyar.app/server/internal/app"
	"miyar.app/server/internal/goldmesaj"
	"miyar.app/server/internal/sms"
	"miyar.app/server/internal/verimor"
)

// smsTimeout leaves time for the default account's attempt within one request of the app.
const smsTimeout = 6 * time.Second

type smsSettings struct {
	Provider     string `env:"SMS_PROVIDER,notEmpty"`
	Username     string `env:"SMS_USERNAME,notEmpty"`
	Password     string `env:"SMS_PASSWORD,notEmpty"`
	SenderName   string `env:"SMS_SENDER_NAME,notEmpty"`
	VerimorURL   string `env:"VERIMOR_URL" envDefault:"https://sms.verimor.com.tr"`
	GoldMesajURL string `env:"GOLDMESAJ_URL" envDefault:"https://apiv3.goldmesaj.net/api"`
}

func configureSMS(dependencies *app.Dependencies) error {
	settings, err := env.ParseAs[smsSettings]()
	if err != nil {
		return err
	}
	providers := map[string]sms.Provider{
		"verimor":   verimor.Client{Endpoint: sms.Endpoint{BaseURL: settings.VerimorURL, Timeout: smsTimeout}},
		"goldmesaj": goldmesaj.Client{Endpoint: sms.Endpoint{BaseURL: settings.GoldMesajURL, Timeout: smsTimeout}},
	}
	defaultProvider, ok := providers[settings.Provider]
	if !ok {
		return fmt.Errorf("SMS_PROVIDER is %q, expected verimor or goldmesaj", settings.Provider)
	}
	dependencies.DefaultSMSSender = sms.Account{
		Provider:    defaultProvider,
		Credentials: sms.Credentials{Username: settings.Username, Password: settings.Password, SenderName: settings.SenderName},
	}
	return nil
}
