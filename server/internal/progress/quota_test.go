package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaoca/server/api"
	"vaoca/server/internal/apptest"
)

// startServerWithRows gives the signed-in user rowCount rows in table. columnsSQL is the select
// list after user_id and revision, and may use the row number n.
func startServerWithRows(t *testing.T, table, columnsSQL string, rowCount int) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.StartServer(t)
	device := server.SignIn(email)
	statement := "INSERT INTO " + table + " SELECT id, 0, " + columnsSQL + " FROM users, generate_series(1, ?) AS n"
	require.NoError(t, server.DB.Exec(statement, rowCount).Error)
	return server, device
}

const lessonColumnsSQL = "'lesson-' || n, 'done', 1"

func TestPushBeyondAQuotaNamesTheExcessRecords(t *testing.T) {
	for _, test := range []struct {
		recordType   api.RecordType
		table        string
		columnsSQL   string
		quota        int
		createRecord func(key string) object
	}{
		{"xpByDay", "xp_days", "date '1970-01-01' + n, 10", 20_000, apptest.CreateXpDay},
		{"cards", "cards", "n, now(), 1, 2.5, 0, 0, 'new'", 20_000, apptest.CreateCard},
		{"lessonProgress", "lesson_progress", lessonColumnsSQL, 2_000, apptest.CreateLessonProgress},
	} {
		t.Run(test.table, func(t *testing.T) {
			// A date is a valid key for all three record types.
			const lastFittingKey, excessKey = "2027-01-08", "2027-01-09"
			server, device := startServerWithRows(t, test.table, test.columnsSQL, test.quota-1)
			records := []object{test.createRecord(lastFittingKey), test.createRecord(excessKey)}

			body := device.Push(0, object{string(test.recordType): records}).RequireError(422, "quota_exceeded")

			assert.Equal(t, []api.InvalidRecord{{Type: test.recordType, ID: excessKey}}, body.InvalidRecords)
			assert.Equal(t, test.quota-1, server.CountRows(test.table))
		})
	}
}

func TestAccountAtItsQuotaCanUpdateStoredRecords(t *testing.T) {
	_, device := startServerWithRows(t, "lesson_progress", lessonColumnsSQL, 2_000)
	records := object{"lessonProgress": []object{apptest.CreateLessonProgress("lesson-7")}}

	device.Push(0, records).RequireStatus(200)

	device.Pull(0).RequireRecords(1, records)
}

func TestOnlyTheNewestTwentyThousandAttemptsAreKept(t *testing.T) {
	server, device := startServerWithRows(t, "attempts", "gen_random_uuid(), '2027-01-05', 'cnc-01:order', 'tone', true", 19_999)
	require.NoError(t, server.DB.Exec("UPDATE users SET attempt_count_upper_bound = 19999").Error)
	newestAttempt := apptest.CreateAttempt().With("at", "2027-01-09T00:00:00.000Z")
	oldestAttempt := apptest.CreateAttempt().With("at", "2027-01-01T00:00:00.000Z")

	device.Push(0, object{"attempts": []object{newestAttempt, oldestAttempt}}).RequireStatus(200)

	device.Pull(0).RequireRecords(1, object{"attempts": []object{newestAttempt}})
	assert.Equal(t, 20_000, server.CountRows("attempts"))
}
