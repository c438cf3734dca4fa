// Package httpapi implements api/openapi.yaml on Gin. A handler decodes the request, calls a
// service and writes the response; the rules live in the services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/auth"
	"vaoca/server/internal/progress"
	"vaoca/server/internal/realtime"
)

// Handler implements the API's operations. Every field is required.
type Handler struct {
	Auth         *auth.Service
	Progress     *progress.Store
	Broker       *realtime.Broker
	Sockets      *realtime.Server
	PingPostgres PingFunc
	PingRedis    PingFunc
}

// RouterOptions configures NewRouter.
type RouterOptions struct {
	Logger *slog.Logger
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
	// Extend, if not nil, adds middleware and routes before the API's routes are registered.
	Extend func(gin.IRouter)
}

// NewRouter returns the server's HTTP handler.
func NewRouter(handler *Handler, options RouterOptions) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), recoverPanics(), setResponseHeaders)
	if options.Extend != nil {
		options.Extend(router)
	}
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apierror.New(api.ErrorCodeNotFound, "no operation has this method and path"))
	})
	api.RegisterHandlersWithOptions(router, handler, api.GinServerOptions{
		Middlewares: []api.MiddlewareFunc{handler.authenticateRequest},
		ErrorHandler: func(c *gin.Context, parameterError error, _ int) {
			abortWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", parameterError))
		},
	})
	// gzhttp takes a compressor, about 1 MB, only while it writes a large response.
	return gzhttp.GzipHandler(router), nil
}
