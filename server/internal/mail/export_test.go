package mail

import "crypto/tls"

func (m *SMTPMailer) SetTLSConfig(tlsConfig *tls.Config) error {
	return m.client.SetTLSConfig(tlsConfig)
}
