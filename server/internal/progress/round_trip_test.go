package progress_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"vaoca/server/internal/apptest"
)

const email = "lan@example.com"

type object = apptest.Object

func requireRoundTrip(t *testing.T, records object) {
	t.Helper()
	device := apptest.StartServer(t).SignIn(email)
	device.Push(0, records).RequireJSON(200, object{"revision": 1})
	device.Pull(0).RequireRecords(1, records)
}

func createZeroValueRecords() object {
	settings := apptest.CreateSettings().With("reminderOn", false).With("dueReminderOn", false).With("showViReading", false)
	return object{
		"profile": object{"settings": settings, "settingsUpdatedAt": "1970-01-01T00:00:00.000Z", "badges": []object{}, "extendedUnlocks": []object{}},
		"xpByDay": []object{{"date": "2027-01-09", "xp": 0}},
		"cards": []object{
			{"wordId": "电阻", "due": "2027-01-09T00:00:00.000Z", "intervalDays": 0, "ease": 2.5, "reps": 0, "lapses": 0, "state": "new"},
		},
		"lessonProgress": []object{{"lessonId": "cnc-01", "status": "inProgress", "bestAccuracy": 0}},
		"attempts": []object{
			{"id": uuid.NewString(), "exerciseId": "cnc-01:order", "category": "wordOrder", "correct": false, "at": "2027-01-09T00:00:00.000Z", "selectedAnswer": ""},
		},
	}
}

func TestEveryRecordTypeRoundTripsExactly(t *testing.T) {
	requireRoundTrip(t, apptest.CreateRecordOfEachType())
}

func TestZeroValuesAndOmittedFieldsRoundTrip(t *testing.T) {
	requireRoundTrip(t, createZeroValueRecords())
}

func TestZeroValuesAndOmittedFieldsReplaceStoredValues(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)
	device.Push(0, apptest.CreateRecordOfEachType()).RequireStatus(200)
	records := createZeroValueRecords()

	device.Push(1, records).RequireStatus(200)

	device.Pull(1).RequireRecords(2, records)
}

func TestUnknownSettingsRoundTrip(t *testing.T) {
	settings := apptest.CreateSettings().
		With("handsFreePause", 2.5).With("autoplay", false).With("voice", nil).With("layout", object{"tabs": []string{"thống kê"}})

	requireRoundTrip(t, object{"profile": apptest.CreateProfile().With("settings", settings)})
}

func TestBoundaryValuesRoundTrip(t *testing.T) {
	requireRoundTrip(t, object{
		"xpByDay": []object{apptest.CreateXpDay("9999-12-31").With("xp", 1_000_000)},
		"cards": []object{
			apptest.CreateCard(strings.Repeat("电", 64)).With("ease", 1.3).With("intervalDays", 36500).
				With("due", "9999-12-31T23:59:59.999Z").With("lastReviewedAt", "1969-12-31T17:00:00.001Z"),
		},
		"attempts": []object{apptest.CreateAttempt().With("exerciseId", strings.Repeat("阻", 128)).With("selectedAnswer", strings.Repeat("ệ", 200))},
	})
}

func TestTextWithSQLAndMarkupCharactersRoundTrips(t *testing.T) {
	const text = "'); -- ? $1 @now <b>\"\\u0000\"</b>\n🙂"

	requireRoundTrip(t, object{
		"profile":  apptest.CreateProfile().With("settings", apptest.CreateSettings().With(text, text)),
		"cards":    []object{apptest.CreateCard(text)},
		"attempts": []object{apptest.CreateAttempt().With("selectedAnswer", text)},
	})
}
