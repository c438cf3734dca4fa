package progress_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaoca/server/api"
	"vaoca/server/internal/apptest"
)

// requireRejection pushes each invalid value, and expects a 422 that names its field.
func requireRejection(t *testing.T, invalidValuesByField map[string][]any, createRecords func(field string, value any) object) {
	t.Helper()
	device := apptest.StartServer(t).SignIn(email)
	for field, values := range invalidValuesByField {
		for _, value := range values {
			t.Run(fmt.Sprintf("%s=%.30s", field, fmt.Sprint(value)), func(t *testing.T) {
				body := device.WithTest(t).Push(0, createRecords(field, value)).RequireError(422, "invalid_records")
				assert.Contains(t, body.Message, "."+field)
			})
		}
	}
	device.Pull(0).RequireRecords(0, nil)
}

func TestInvalidCardIsRejected(t *testing.T) {
	requireRejection(t, map[string][]any{
		"wordId":         {"", strings.Repeat("电", 65), "电\x00阻"},
		"due":            {nil, "tomorrow", "+275760-09-13T00:00:00.000Z"},
		"intervalDays":   {nil, -1, 36501},
		"ease":           {nil, 1.29, 1001},
		"reps":           {nil, -1, 1 << 31},
		"lapses":         {nil, -1, 1 << 31},
		"state":          {nil, "suspended"},
		"lastReviewedAt": {"", "2027-01-09"},
	}, func(field string, value any) object {
		return object{"cards": []object{apptest.CreateCard("电阻").With(field, value)}}
	})
}

func TestInvalidAttemptIsRejected(t *testing.T) {
	requireRejection(t, map[string][]any{
		"id":             {"", "1", "ABCDEF00-0000-4000-8000-000000000000"},
		"exerciseId":     {"", strings.Repeat("x", 129), "\x00"},
		"category":       {nil, "spelling"},
		"correct":        {nil},
		"at":             {nil, "2027-02-30T00:00:00.000Z"},
		"wordId":         {"", strings.Repeat("x", 65), "\x00"},
		"selectedAnswer": {strings.Repeat("x", 201), "\x00"},
	}, func(field string, value any) object {
		return object{"attempts": []object{apptest.CreateAttempt().With(field, value)}}
	})
}

func TestInvalidLessonProgressIsRejected(t *testing.T) {
	requireRejection(t, map[string][]any{
		"lessonId":     {"", "bài 1", strings.Repeat("x", 65), "cnc\x00"},
		"status":       {nil, "locked"},
		"bestAccuracy": {nil, -0.1, 1.01},
		"completedAt":  {"Invalid Date"},
	}, func(field string, value any) object {
		return object{"lessonProgress": []object{apptest.CreateLessonProgress("cnc-01").With(field, value)}}
	})
}

func TestInvalidXpDayIsRejected(t *testing.T) {
	requireRejection(t, map[string][]any{
		"date": {nil, "09/01/2027", "0000-01-01"},
		"xp":   {nil, -1, 1_000_001},
	}, func(field string, value any) object {
		return object{"xpByDay": []object{apptest.CreateXpDay("2027-01-09").With(field, value)}}
	})
}

func TestInvalidSettingIsRejected(t *testing.T) {
	requireRejection(t, map[string][]any{
		"activeTrackId": {""},
		"dailyGoalMin":  {nil, 7},
		"reminderTime":  {"24:00", "20:60", "8:00"},
		"reminderOn":    {nil},
		"dueReminderOn": {nil},
		"audioSpeed":    {0, 0.8},
		"showViReading": {nil},
		"hanziScript":   {"pinyin"},
	}, func(field string, value any) object {
		return object{"profile": apptest.CreateProfile().With("settings", apptest.CreateSettings().With(field, value))}
	})
}

func TestInvalidProfileIsRejected(t *testing.T) {
	settings := apptest.CreateSettings()
	unlock := object{"setId": "set-1", "date": "2027-01-09"}
	requireRejection(t, map[string][]any{
		"settings":          {nil, settings.With("note", strings.Repeat("x", 4096)), settings.With("note", "\x00"), settings.With("\x00", 1)},
		"settingsUpdatedAt": {nil},
		"badges":            {nil, []object{{"id": "streak-7"}}},
		"extendedUnlocks":   {nil, []object{unlock.With("date", "today")}, apptest.CreateList(501, func(int) object { return unlock })},
	}, func(field string, value any) object {
		return object{"profile": apptest.CreateProfile().With(field, value)}
	})
}

func TestRejectionNamesEveryInvalidRecordAndNoValidOne(t *testing.T) {
	device := apptest.StartServer(t).SignIn(email)

	body := device.Push(0, object{
		"profile":        apptest.CreateProfile().With("badges", nil),
		"xpByDay":        []object{apptest.CreateXpDay("2027-01-08"), apptest.CreateXpDay("2027-01-09").With("xp", -1)},
		"cards":          []object{apptest.CreateCard("电阻").With("ease", 0), apptest.CreateCard("电容")},
		"lessonProgress": []object{apptest.CreateLessonProgress("cnc-01").With("bestAccuracy", 85)},
		"attempts":       []object{apptest.CreateAttempt(), apptest.CreateAttempt().With("id", "17")},
	}).RequireError(422, "invalid_records")

	assert.Equal(t, []api.InvalidRecord{
		{Type: "profile", ID: "profile"},
		{Type: "xpByDay", ID: "2027-01-09"},
		{Type: "cards", ID: "电阻"},
		{Type: "lessonProgress", ID: "cnc-01"},
		{Type: "attempts", ID: "17"},
	}, body.InvalidRecords)
}
