package httpapi

import (
	"crypto/rand"
	_ "embed"
	"fmt"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

const contentSecurityPolicyFormat = "default-src 'none'; script-src 'nonce-%[1]s'; style-src 'nonce-%[1]s'; base-uri 'none'; frame-ancestors 'none'"

var (
	//go:embed email_link_page.html
	emailLinkPageSource string
	emailLinkPage       = template.Must(template.New("email-link").Parse(emailLinkPageSource))
)

// GetEmailLinkPage implements GET /auth/email-link. It has no side effect, because mail scanners
// open links.
func (h *Handler) GetEmailLinkPage(c *gin.Context) {
	nonce := rand.Text()
	c.Header("Content-Security-Policy", fmt.Sprintf(contentSecurityPolicyFormat, nonce))
	c.Render(http.StatusOK, render.HTML{Template: emailLinkPage, Data: gin.H{"Nonce": nonce}})
}
