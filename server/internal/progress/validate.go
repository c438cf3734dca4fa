package progress

import (
	"fmt"
	"slices"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/validation"
)

const profileRecordID = "profile"

type violation struct {
	record  api.InvalidRecord
	message string
}

// validateRecords returns an invalid_records error that names every invalid record, so that the
// device can push the others.
func validateRecords(request api.PushRequest) error {
	violations := slices.Concat(
		findProfileViolations(request.Profile),
		xpDays.findViolations(request.XpByDay),
		cards.findViolations(request.Cards),
		lessons.findViolations(request.LessonProgress),
		attempts.findViolations(request.Attempts),
	)
	if len(violations) == 0 {
		return nil
	}
	err := apierror.New(api.ErrorCodeInvalidRecords, "%s (invalid records: %d)", violations[0].message, len(violations))
	for _, violation := range violations {
		err.InvalidRecords = append(err.InvalidRecords, violation.record)
	}
	return err
}

func findProfileViolations(profile *api.Profile) []violation {
	if profile == nil {
		return nil
	}
	if err := validation.CheckStruct(profile); err != nil {
		return []violation{{
			record:  api.InvalidRecord{Type: api.RecordTypeProfile, ID: profileRecordID},
			message: fmt.Sprintf("profile.%v", err),
		}}
	}
	return nil
}

func (t table[Record]) findViolations(records []Record) []violation {
	var violations []violation
	for index := range records {
		if err := validation.CheckStruct(&records[index]); err != nil {
			violations = append(violations, violation{
				record:  api.InvalidRecord{Type: t.recordType, ID: t.getKey(records[index])},
				message: fmt.Sprintf("%s[%d].%v", t.recordType, index, err),
			})
		}
	}
	return violations
}
