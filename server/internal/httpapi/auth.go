package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"vaoca/server/api"
	"vaoca/server/internal/auth"
)

// GetAuthMethods implements GET /auth/methods.
func (h *Handler) GetAuthMethods(c *gin.Context) {
	c.JSON(http.StatusOK, api.AuthMethods{
		EmailEnabled: h.Auth.IsMethodEnabled(auth.MethodEmail),
		PhoneEnabled: h.Auth.IsMethodEnabled(auth.MethodPhone),
	})
}

// RequestEmailLink implements POST /auth/email-link.
func (h *Handler) RequestEmailLink(c *gin.Context) {
	request, err := decodeAuthRequest[api.EmailLinkRequest](c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.requestChallenge(c, auth.MethodEmail, request.Email)
}

// RequestOtp implements POST /auth/otp/request.
func (h *Handler) RequestOtp(c *gin.Context) {
	request, err := decodeAuthRequest[api.OtpRequest](c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.requestChallenge(c, auth.MethodPhone, request.Phone)
}

// VerifyEmailLink implements POST /auth/email-link/verify.
func (h *Handler) VerifyEmailLink(c *gin.Context) {
	request, err := decodeAuthRequest[api.EmailLinkVerifyRequest](c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if request.Code != nil {
		h.verifyCode(c, auth.MethodEmail, request.ChallengeID, *request.Code)
		return
	}
	session, err := h.Auth.VerifyLinkToken(c.Request.Context(), request.ChallengeID, *request.LinkToken)
	writeResult(c, http.StatusOK, session, err)
}

// VerifyOtp implements POST /auth/otp/verify.
func (h *Handler) VerifyOtp(c *gin.Context) {
	request, err := decodeAuthRequest[api.OtpVerifyRequest](c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.verifyCode(c, auth.MethodPhone, request.ChallengeID, request.Code)
}

// DeleteSession implements DELETE /auth/session.
func (h *Handler) DeleteSession(c *gin.Context) {
	h.finishRevocation(c, h.Auth.RevokeSession(c.Request.Context(), getPrincipal(c).SessionID))
}

// DeleteAccount implements DELETE /account.
func (h *Handler) DeleteAccount(c *gin.Context) {
	h.finishRevocation(c, h.Auth.DeleteAccount(c.Request.Context(), getPrincipal(c).UserID))
}

func (h *Handler) requestChallenge(c *gin.Context, method auth.Method, identifier string) {
	challengeID, err := h.Auth.RequestChallenge(c.Request.Context(), method, identifier, c.ClientIP())
	writeResult(c, http.StatusAccepted, api.Challenge{ChallengeID: challengeID}, err)
}

func (h *Handler) verifyCode(c *gin.Context, method auth.Method, challengeID, code string) {
	guess := auth.CodeGuess{Method: method, ChallengeID: challengeID, Code: code, ClientIP: c.ClientIP()}
	session, err := h.Auth.VerifyCode(c.Request.Context(), guess)
	writeResult(c, http.StatusOK, session, err)
}

// finishRevocation notifies the user's sockets, which closes those whose session has ended.
func (h *Handler) finishRevocation(c *gin.Context, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.Broker.NotifyAccountChanged(getPrincipal(c).UserID)
	c.Status(http.StatusNoContent)
}
