package main

import (
	"fmt"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/internal/goldmesaj"
	"miyar.app/server/internal/sms"
	"miyar.app/server/internal/verimor"
)

// smsTimeout leaves time for the default account's attempt within one request of the app.
const smsTimeout = 6 * time.Second

type smsSettings struct {
	Provider          api.SmsProvider `env:"SMS_PROVIDER,notEmpty"`
	Username          string          `env:"SMS_USERNAME,notEmpty"`
	Password          string          `env:"SMS_PASSWORD,notEmpty"`
	SenderName        string          `env:"SMS_SENDER_NAME,notEmpty"`
	ServerIPAddresses []netip.Addr    `env:"SERVER_IP_ADDRESSES,notEmpty"`
	VerimorURL        string          `env:"VERIMOR_URL" envDefault:"https://sms.verimor.com.tr"`
	GoldMesajURL      string          `env:"GOLDMESAJ_URL" envDefault:"https://apiv3.goldmesaj.net/api"`
}

func configureSMS(dependencies *app.Dependencies) error {
	settings, err := env.ParseAs[smsSettings]()
	if err != nil {
		return err
	}
	providers := map[api.SmsProvider]sms.Provider{
		api.SmsProviderVerimor:   verimor.Client{Endpoint: sms.Endpoint{BaseURL: settings.VerimorURL, Timeout: smsTimeout}},
		api.SmsProviderGoldmesaj: goldmesaj.Client{Endpoint: sms.Endpoint{BaseURL: settings.GoldMesajURL, Timeout: smsTimeout}},
	}
	defaultProvider, ok := providers[settings.Provider]
	if !ok {
		return fmt.Errorf("SMS_PROVIDER is %q, expected verimor or goldmesaj", settings.Provider)
	}
	credentials := sms.Credentials{Username: settings.Username, Password: settings.Password, SenderName: settings.SenderName}
	dependencies.SMS = sms.Gateway{
		DefaultSender:     sms.Account{Provider: defaultProvider, Credentials: credentials},
		Providers:         providers,
		ServerIPAddresses: lo.Map(settings.ServerIPAddresses, func(address netip.Addr, _ int) string { return address.String() }),
	}
	return nil
}
