// Package validation checks the `validate` tags that api/openapi.yaml puts on the models.
package validation

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strconv"
	"strings"

	"github.com/go-playground/validator/v10"
)

var (
	slugPattern = regexp.MustCompile(`^[A-Za-z0-9_.:-]{1,64}$`)
	validate    = newValidator()
)

// CheckStruct returns an error that names the first invalid field by its JSON path, and the rule
// that it violates. The error never holds the field's value.
func CheckStruct(value any) error {
	err := validate.Struct(value)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fieldError := fieldErrors[0]
	_, path, _ := strings.Cut(fieldError.Namespace(), ".")
	rule := fieldError.Tag()
	// The tag of an alternation, such as "eq=0.75|eq=1", already holds its parameters.
	if fieldError.Param() != "" && !strings.Contains(rule, "=") {
		rule += "=" + fieldError.Param()
	}
	return fmt.Errorf("%s violates rule %s", path, rule)
}

// IsEmail reports whether address is an unquoted ASCII email address of a length that SMTP allows.
func IsEmail(address string) bool {
	return validate.Var(address, `max=254,printascii,excludes=",endsnotwith=.,email`) == nil
}

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	for tag, rule := range map[string]validator.Func{
		"enum":           callValidMethod,
		"timestamp":      callValidMethod,
		"local_date":     callValidMethod,
		"slug":           isSlug,
		"no_nul":         hasNoNUL,
		"json_no_nul":    hasNoNULInJSON,
		"json_max_bytes": fitsJSONByteLimit,
	} {
		if err := instance.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return instance
}

func callValidMethod(field validator.FieldLevel) bool {
	value, ok := field.Field().Interface().(interface{ Valid() bool })
	return ok && value.Valid()
}

func isSlug(field validator.FieldLevel) bool {
	return slugPattern.MatchString(field.Field().String())
}

// hasNoNUL rejects U+0000, which PostgreSQL stores neither in text nor in jsonb.
func hasNoNUL(field validator.FieldLevel) bool {
	return !strings.ContainsRune(field.Field().String(), 0)
}

func hasNoNULInJSON(field validator.FieldLevel) bool {
	encoded, err := json.Marshal(field.Field().Interface())
	withoutEscapedBackslashes := strings.ReplaceAll(string(encoded), `\\`, "")
	return err == nil && !strings.Contains(withoutEscapedBackslashes, `\u0000`)
}

func fitsJSONByteLimit(field validator.FieldLevel) bool {
	maxBytes, err := strconv.Atoi(field.Param())
	if err != nil {
		panic(fmt.Errorf("json_max_bytes parameter: %w", err))
	}
	encoded, err := json.Marshal(field.Field().Interface())
	return err == nil && len(encoded) <= maxBytes
}
