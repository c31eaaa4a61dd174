package main

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"miyar.app/server/internal/accounts"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/validation"
)

// organisationFlags has the flag names as JSON tags, so that a field error names its flag.
type organisationFlags struct {
	Name         string     `json:"name" validate:"notblank,max=200,text"`
	Sector       api.Sector `json:"sector" validate:"enum"`
	BranchName   string     `json:"branch" validate:"notblank,max=60,text"`
	ManagerName  string     `json:"manager-name" validate:"notblank,max=100,text"`
	ManagerPhone string     `json:"manager-phone"`
}

func newCreateOrganisationCommand() *cobra.Command {
	var values organisationFlags
	command := &cobra.Command{
		Use:   "create-organisation",
		Short: "Create an organisation with its first branch and manager",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return createOrganisation(command, values) },
	}
	flags := command.Flags()
	flags.StringVar(&values.Name, "name", "", "trade name of the business")
	flags.StringVar((*string)(&values.Sector), "sector", "", "jewellery, real_estate, car_rental, lodging, finance, legal, membership or other")
	flags.StringVar(&values.BranchName, "branch", "Merkez", "name of the first branch")
	flags.StringVar(&values.ManagerName, "manager-name", "", "full name of the first manager")
	flags.StringVar(&values.ManagerPhone, "manager-phone", "", "mobile number with which that manager signs in")
	for _, name := range []string{"name", "sector", "manager-name", "manager-phone"} {
		lo.Must0(command.MarkFlagRequired(name))
	}
	return command
}

func createOrganisation(command *cobra.Command, values organisationFlags) error {
	if err := validation.CheckStruct(values); err != nil {
		return convertFieldError(err)
	}
	pool, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()

	organisation := api.Organisation{ID: uuid.New(), Name: values.Name, Sector: values.Sector, IsSetupPending: true}
	branch := api.Branch{ID: uuid.New(), Name: values.BranchName}
	manager := accounts.InitialUser{
		ID: uuid.New(), Name: values.ManagerName, Phone: values.ManagerPhone, Role: api.RoleManager, BranchIDs: []uuid.UUID{branch.ID},
	}
	service := accounts.Service{Pool: pool, Clock: clock.System{}}
	if err := service.CreateOrganisation(command.Context(), organisation, []api.Branch{branch}, []accounts.InitialUser{manager}); err != nil {
		return convertFieldError(err)
	}
	fmt.Fprintf(command.OutOrStdout(), "Created organisation %s. Its manager can now sign in by SMS.\n", organisation.ID)
	return nil
}

// convertFieldError names the flag that holds an invalid field.
func convertFieldError(err error) error {
	invalid, ok := errors.AsType[*problem.Error](err)
	if !ok || len(invalid.Fields) == 0 {
		return err
	}
	field := invalid.Fields[0]
	flagName := lo.Ternary(field.Field == "fields.phone", "manager-phone", field.Field)
	return fmt.Errorf("flag --%s is rejected: %s", flagName, field.Code)
}
