package accounts_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func listDevices(client apitest.Client) map[uuid.UUID]api.Device {
	devices := apitest.DecodeBody[api.DeviceList](client.Get("/devices")).Items
	return lo.KeyBy(devices, func(device api.Device) uuid.UUID { return device.ID })
}

func revokeStaffDevice(server *apitest.Server) {
	server.Manager.Delete("/devices/" + server.Shop.Staff.SessionID.String()).RequireSuccess()
}

func TestDeviceShowsItsUserAndLastRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.AdvanceTime(time.Hour)
	server.Staff.Get("/me").RequireSuccess()

	device := listDevices(server.Manager)[server.Shop.Staff.SessionID]

	assert.Equal(t, server.Shop.Staff.Name, device.UserName)
	assert.WithinDuration(t, server.Clock.Now(), device.LastSeenAt, 0)
}

func TestOnlyTheRequestingDeviceIsCurrent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	current := lo.PickBy(listDevices(server.Manager), func(_ uuid.UUID, device api.Device) bool { return device.IsCurrent })

	assert.Equal(t, []uuid.UUID{server.Shop.Manager.SessionID}, lo.Keys(current))
}

func TestRevocationAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	revokeStaffDevice(server)

	requireSignedOut(server.Staff)
}

func TestRevocationKeepsTheUsersOtherDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tablet := server.NewClient(lo.Must(server.Auth.CreateSession(t.Context(), server.Shop.Staff.Actor, "iPad")))

	revokeStaffDevice(server)

	tablet.Get("/me").RequireSuccess()
}

func TestRevokedDeviceIsNotListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	revokeStaffDevice(server)

	assert.NotContains(t, listDevices(server.Manager), server.Shop.Staff.SessionID)
}

func TestManagerSeesOnlyDevicesWithinTheirBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, []uuid.UUID{server.Shop.OtherBranchManager.SessionID}, lo.Keys(listDevices(server.OtherBranchManager)))
}
