package isotime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/internal/isotime"
)

func TestTimestampIsWrittenInUTCWithThreeDecimals(t *testing.T) {
	for input, expectedText := range map[string]string{
		"2027-01-09T13:00:00.100Z":      "2027-01-09T13:00:00.100Z",
		"2027-01-09T13:00:00Z":          "2027-01-09T13:00:00.000Z",
		"2027-01-09T13:00:00.9999999Z":  "2027-01-09T13:00:00.999Z",
		"2027-01-10T00:30:00.000+07:00": "2027-01-09T17:30:00.000Z",
	} {
		var timestamp isotime.Timestamp
		require.NoError(t, timestamp.UnmarshalText([]byte(input)))

		text, err := timestamp.MarshalText()

		require.NoError(t, err)
		assert.Equal(t, expectedText, string(text))
	}
}

func TestMalformedOrOutOfRangeTimestampIsNotValid(t *testing.T) {
	for _, input := range []string{"", "2027-01-09", "2027-01-09T13:00:00", "0000-12-31T00:00:00Z", "9999-12-31T23:00:00-07:00"} {
		var timestamp isotime.Timestamp
		require.NoError(t, timestamp.UnmarshalText([]byte(input)))

		assert.False(t, timestamp.Valid(), input)
	}
}

func TestDateIsValidOnlyIfItExists(t *testing.T) {
	for date, expectedValid := range map[isotime.Date]bool{
		"2028-02-29": true, "0001-01-01": true, "2027-02-29": false, "0000-01-01": false, "2027-1-9": false, "": false,
	} {
		assert.Equal(t, expectedValid, date.Valid(), date)
	}
}
