package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"vaoca/server/api"
)

const pingTimeout = 2 * time.Second

// PingFunc checks that a backing service answers.
type PingFunc func(context.Context) error

// GetHealth implements GET /healthz. A Redis outage keeps status 200, because a load balancer
// that removed every instance would also stop sync.
func (h *Handler) GetHealth(c *gin.Context) {
	health := api.Health{
		Status:   api.HealthStatusOk,
		Postgres: isReachable(c.Request.Context(), h.PingPostgres),
		Redis:    isReachable(c.Request.Context(), h.PingRedis),
	}
	status := http.StatusOK
	switch {
	case !health.Postgres:
		health.Status, status = api.HealthStatusUnavailable, http.StatusServiceUnavailable
	case !health.Redis:
		health.Status = api.HealthStatusDegraded
	}
	c.JSON(status, health)
}

func isReachable(ctx context.Context, ping PingFunc) bool {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	return ping(ctx) == nil
}
