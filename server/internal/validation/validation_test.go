package validation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaoca/server/internal/validation"
)

func TestErrorNamesTheJSONPathAndRuleButNotTheValue(t *testing.T) {
	type item struct {
		Text string `json:"text,omitempty" validate:"max=3"`
	}
	type list struct {
		Items []item `json:"items" validate:"dive"`
	}

	err := validation.CheckStruct(list{Items: []item{{Text: "ok"}, {Text: "private"}}})

	assert.EqualError(t, err, "items[1].text violates rule max=3")
}

func TestErrorListsEveryAlternativeOnce(t *testing.T) {
	type settings struct {
		Speed float64 `json:"speed" validate:"eq=0.75|eq=1"`
	}

	assert.EqualError(t, validation.CheckStruct(settings{Speed: 2}), "speed violates rule eq=0.75|eq=1")
}

func TestJSONNoNULDistinguishesNULFromItsEscapeSequence(t *testing.T) {
	type document struct {
		Values []string `validate:"json_no_nul"`
	}
	for text, expectedValid := range map[string]bool{"\x00": false, "\\\x00": false, `\u0000`: true, `\\u0000`: true} {
		assert.Equal(t, expectedValid, validation.CheckStruct(document{Values: []string{text}}) == nil, "%q", text)
	}
}

func TestJSONMaxBytesCountsEncodedBytes(t *testing.T) {
	type document struct {
		Text string `validate:"json_max_bytes=8"`
	}
	for text, expectedValid := range map[string]bool{"电阻": true, "电阻!": false} {
		assert.Equal(t, expectedValid, validation.CheckStruct(document{Text: text}) == nil, text)
	}
}

func TestIsEmailAcceptsOnlyPlainDeliverableAddresses(t *testing.T) {
	for address, expectedValid := range map[string]bool{
		"lan.nguyen+vaoca@example.com.vn":         true,
		`"lan nguyen"@example.com`:                false,
		"lan@example.com.":                        false,
		strings.Repeat("a", 243) + "@example.com": false,
	} {
		assert.Equal(t, expectedValid, validation.IsEmail(address), address)
	}
}
