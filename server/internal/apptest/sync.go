package apptest

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"

	"vaoca/server/api"
)

// Object is a JSON object. Tests use it in place of the generated models, so that they can send
// invalid values and compare exact wire formats.
type Object map[string]any

// With returns a copy of the object with one property set.
func (o Object) With(name string, value any) Object {
	clone := maps.Clone(o)
	clone[name] = value
	return clone
}

// EncodeJSON panics if a property has no JSON form.
func (o Object) EncodeJSON() string {
	encoded, err := json.Marshal(o)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}

// Push sends records, an object with any of the record properties of PUT /sync.
func (c *Client) Push(baseRevision int, records Object) Response {
	c.t.Helper()
	return c.SendRequest(http.MethodPut, "/sync", []byte(AddEmptyLists(records).With("baseRevision", baseRevision).EncodeJSON()))
}

// Pull requests the records written after sinceRevision.
func (c *Client) Pull(sinceRevision int) Response {
	c.t.Helper()
	return c.Get(fmt.Sprintf("/sync?sinceRevision=%d", sinceRevision))
}

// PullAll returns every record of the account.
func (c *Client) PullAll() api.PullResponse {
	c.t.Helper()
	return DecodeBody[api.PullResponse](c.Get("/sync").RequireStatus(200))
}

// RequireRecords fails the test unless the pull returned exactly that revision and those records.
func (r Response) RequireRecords(expectedRevision int, expectedRecords Object) {
	r.t.Helper()
	r.RequireJSON(200, AddEmptyLists(expectedRecords).With("revision", expectedRevision))
}

// AddEmptyLists returns records with an empty list for each record type that it lacks.
func AddEmptyLists(records Object) Object {
	body := Object{"xpByDay": []Object{}, "cards": []Object{}, "lessonProgress": []Object{}, "attempts": []Object{}}
	maps.Copy(body, records)
	return body
}

// CreateRecordOfEachType returns one valid record of each type.
func CreateRecordOfEachType() Object {
	return Object{
		"profile":        CreateProfile(),
		"xpByDay":        []Object{CreateXpDay("2027-01-09")},
		"cards":          []Object{CreateCard("电阻")},
		"lessonProgress": []Object{CreateLessonProgress("cnc-01")},
		"attempts":       []Object{CreateAttempt()},
	}
}

// CreateList returns recordCount records.
func CreateList(recordCount int, createRecord func(index int) Object) []Object {
	records := make([]Object, recordCount)
	for index := range records {
		records[index] = createRecord(index)
	}
	return records
}

// CreateSettings returns valid settings.
func CreateSettings() Object {
	return Object{
		"activeTrackId": "cnc", "dailyGoalMin": 10, "reminderTime": "20:00", "reminderOn": true,
		"dueReminderOn": true, "audioSpeed": 0.75, "showViReading": true, "hanziScript": "simplified",
	}
}

// CreateProfile returns a valid profile.
func CreateProfile() Object {
	return Object{
		"settings":          CreateSettings(),
		"settingsUpdatedAt": "2027-01-09T08:00:00.000Z",
		"badges":            []Object{{"id": "streak-7", "earnedAt": "2027-01-08T13:00:00.120Z"}},
		"extendedUnlocks":   []Object{{"setId": "set-2", "date": "2027-01-09"}},
	}
}

// CreateXpDay returns a valid XP record.
func CreateXpDay(date string) Object {
	return Object{"date": date, "xp": 120}
}

// CreateCard returns a valid card.
func CreateCard(wordID string) Object {
	return Object{
		"wordId": wordID, "due": "2027-01-09T11:10:00.001Z", "intervalDays": 10.0 / 1440, "ease": 2.3499999999999996,
		"reps": 2, "lapses": 1, "state": "relearning", "lastReviewedAt": "2027-01-09T11:00:00.999Z",
	}
}

// CreateLessonProgress returns a valid lesson record.
func CreateLessonProgress(lessonID string) Object {
	return Object{"lessonId": lessonID, "status": "done", "bestAccuracy": 6.0 / 7, "completedAt": "2027-01-09T10:30:00.500Z"}
}

// CreateAttempt returns a valid attempt with a new ID.
func CreateAttempt() Object {
	return Object{
		"id": uuid.NewString(), "exerciseId": "cnc-01:reading:点(decimal)", "category": "tone", "correct": true,
		"at": "2027-01-09T10:29:00.010Z", "wordId": "点(decimal)", "selectedAnswer": "diǎn",
	}
}
