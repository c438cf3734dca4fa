// Package isotime holds the API's time types, which pass through JSON and PostgreSQL unchanged.
package isotime

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// timestampLayout matches JavaScript's Date.toISOString; time.RFC3339Nano drops trailing zeros.
const timestampLayout = "2006-01-02T15:04:05.000Z"

// Timestamp is an instant with millisecond precision.
type Timestamp time.Time

// Valid reports whether the timestamp was parsed and lies in the years 1 to 9999.
func (t Timestamp) Valid() bool {
	instant := time.Time(t).UTC()
	return instant.After(time.Time{}) && instant.Year() <= 9999
}

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(make([]byte, 0, len(timestampLayout)), timestampLayout), nil
}

// UnmarshalText parses RFC 3339. Other text gives a timestamp that is not Valid instead of an
// error, so that validation rejects the one record and not the whole request body.
func (t *Timestamp) UnmarshalText(text []byte) error {
	*t = Timestamp{}
	if instant, err := time.Parse(time.RFC3339, string(text)); err == nil {
		*t = Timestamp(instant.UTC().Truncate(time.Millisecond))
	}
	return nil
}

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) {
	return time.Time(t), nil
}

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Timestamp", source)
	}
	*t = Timestamp(instant)
	return nil
}

// Date is a calendar date without a time zone, as YYYY-MM-DD.
type Date string

// Valid reports whether the date exists. Go accepts the year 0, but PostgreSQL does not.
func (d Date) Valid() bool {
	midnight, err := time.Parse(time.DateOnly, string(d))
	return err == nil && midnight.Year() >= 1
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}
