package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/auth"
)

const principalKey = "principal"

// publicRoutes are the operations with `security: []`. Every other route needs a session token.
var publicRoutes = map[string]bool{
	"/auth/methods":           true,
	"/auth/email-link":        true,
	"/auth/email-link/verify": true,
	"/auth/otp/request":       true,
	"/auth/otp/verify":        true,
	"/sync/events":            true,
	"/healthz":                true,
}

// authenticateRequest runs before the request body is read.
func (h *Handler) authenticateRequest(c *gin.Context) {
	if publicRoutes[c.FullPath()] {
		return
	}
	scheme, sessionToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		abortWithError(c, apierror.New(api.ErrorCodeUnauthorized, "Authorization header has no bearer token"))
		return
	}
	principal, err := h.Auth.Authenticate(c.Request.Context(), sessionToken)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(principalKey, principal)
}

func getPrincipal(c *gin.Context) auth.Principal {
	return c.MustGet(principalKey).(auth.Principal)
}

// logRequests logs the route pattern and not the URL, in which a client can put anything.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		if err := c.Errors.Last(); err != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics passes no writer, because Gin's own panic log includes the request.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
