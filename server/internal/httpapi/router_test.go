package httpapi_test

import (
	"regexp"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/app"
	"vaoca/server/internal/apptest"
)

func TestUnknownPathGetsAJSONError(t *testing.T) {
	apptest.StartServer(t).Get("/lessons").RequireError(404, "not_found")
}

func TestLargePullIsGzipped(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	device.Push(0, object{"attempts": createAttempts(20)}).RequireStatus(200)

	assert.True(t, device.Pull(0).WasGzipped)
}

func TestPullIsNotCacheable(t *testing.T) {
	response := apptest.StartServer(t).SignIn(email).Pull(0)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestPanicIsLoggedAndHiddenFromTheClient(t *testing.T) {
	server := apptest.StartServer(t, func(options *app.Options) {
		options.ExtendRouter = func(router gin.IRouter) { router.GET("/panic", func(*gin.Context) { panic("internal detail") }) }
	})

	server.Get("/panic").RequireJSON(500, object{"code": "internal_error", "message": "internal server error"})

	assert.Contains(t, server.Log.String(), "internal detail")
}

func TestRequestLogOmitsTheURL(t *testing.T) {
	server := apptest.StartServer(t)

	server.Get("/auth/email-link?linkToken=SECRET").RequireStatus(200)
	server.Get("/SECRET").RequireStatus(404)

	require.NoError(t, server.Stop())
	assert.Contains(t, server.Log.String(), "route=/auth/email-link status=200")
	assert.NotContains(t, server.Log.String(), "SECRET")
}

func TestForwardedAddressCountsOnlyBehindATrustedProxy(t *testing.T) {
	for _, test := range []struct {
		name           string
		trustedProxies []string
		expectedStatus int
	}{
		{"trusted", []string{"127.0.0.1"}, 202},
		{"untrusted", nil, 429},
	} {
		t.Run(test.name, func(t *testing.T) {
			server := apptest.StartServer(t, func(options *app.Options) {
				options.Config.TrustedProxies = test.trustedProxies
				options.Policy.IPRequestLimit.MaxCount = 1
			})
			server.WithHeader("X-Forwarded-For", "192.0.2.1").Post("/auth/otp/request", object{"phone": "0912345601"}).RequireStatus(202)

			response := server.WithHeader("X-Forwarded-For", "192.0.2.2").Post("/auth/otp/request", object{"phone": "0912345602"})

			response.RequireStatus(test.expectedStatus)
		})
	}
}

func TestEmailLinkPageRunsOnlyItsOwnScript(t *testing.T) {
	response := apptest.StartServer(t).Get("/auth/email-link").RequireStatus(200)

	script := regexp.MustCompile(`(?s)<script nonce="(\w+)">.*vaoca://sign-in\?`).FindSubmatch(response.Body)
	require.NotNil(t, script)
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'; script-src 'nonce-"+string(script[1])+"';")
}
