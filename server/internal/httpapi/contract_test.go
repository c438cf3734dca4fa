package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/apptest"
	"vaoca/server/internal/httpapi"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	contract, err := apptest.LoadContract()
	require.NoError(t, err)

	for _, code := range contract.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, httpapi.StatusByErrorCode, api.ErrorCode(code.(string)))
	}
}

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := apptest.LoadContract()
	require.NoError(t, err)

	assert.NoError(t, contract.Validate(t.Context()))
}

func TestExactlyTheSecuredOperationsNeedAToken(t *testing.T) {
	server := apptest.StartServer(t)
	contract, err := apptest.LoadContract()
	require.NoError(t, err)

	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			inheritsSecurity := operation.Security == nil
			assert.Equal(t, inheritsSecurity, server.SendRequest(method, path, nil).Status == 401, "%s %s", method, path)
		}
	}
}
