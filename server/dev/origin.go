package main

import (
	"net/http"
	"net/url"
	"slices"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowLocalhostOrigins admits the browser preview on any port, and answers other cross-origin
// requests with 403.
func allowLocalhostOrigins() gin.HandlerFunc {
	options := cors.DefaultConfig()
	options.AllowOriginFunc = isLocalhostOrigin
	options.AddAllowHeaders("Authorization")
	options.AddExposeHeaders("Retry-After")
	return cors.New(options)
}

// checkSocketOrigin also admits phones: React Native sends the server's own origin.
func checkSocketOrigin(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	return origin == "" || origin == "http://"+request.Host || isLocalhostOrigin(origin)
}

func isLocalhostOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	return err == nil && slices.Contains([]string{"localhost", "127.0.0.1", "::1"}, originURL.Hostname())
}
