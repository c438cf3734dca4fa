package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"vaoca/server/api"
)

// PullChanges implements GET /sync.
func (h *Handler) PullChanges(c *gin.Context, params api.PullChangesParams) {
	if err := validateRequest(params); err != nil {
		abortWithError(c, err)
		return
	}
	var sinceRevision int64
	if params.SinceRevision != nil {
		sinceRevision = *params.SinceRevision
	}
	principal := getPrincipal(c)
	changes, err := h.Progress.Pull(c.Request.Context(), principal.UserID, sinceRevision, principal.Revision)
	writeResult(c, http.StatusOK, changes, err)
}

// PushChanges implements PUT /sync.
func (h *Handler) PushChanges(c *gin.Context) {
	request, err := decodePushRequest(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	userID := getPrincipal(c).UserID
	revision, err := h.Progress.Push(c.Request.Context(), userID, request)
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.Broker.NotifyAccountChanged(userID)
	c.JSON(http.StatusOK, api.AccountRevision{Revision: revision})
}

// StreamRevisions implements GET /sync/events.
func (h *Handler) StreamRevisions(c *gin.Context) {
	if err := h.Sockets.Serve(c.Writer, c.Request); err != nil {
		abortWithError(c, err)
	}
}
