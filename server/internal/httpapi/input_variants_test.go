package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

var (
	wrongTypeValues = []any{nil, true, 1.5, "text", []any{nil}, map[string]any{}}

	extremeIntegers = []any{
		-1, 0, math.MaxInt16 + 1, math.MaxInt32, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64,
		json.RawMessage("9223372036854775808"), json.RawMessage("1e400"),
	}
	extremeDates = []any{
		"0000-01-01", "0001-01-01", "2027-02-30", "2027-03-14", "9999-12-31", "10000-01-01",
	}
	extremeDateTimes = []any{
		"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "2027-02-30T12:00:00Z", "2027-03-14T07:00:00Z",
		"2027-03-06T15:00:00.999999999Z", "2027-03-06T15:00:00+24:00", "2027-06-30T23:59:60Z", "2400-01-01T00:00:00Z",
		"9999-12-31T12:00:00Z", "9999-12-31T23:59:59Z", "9999-12-31T23:59:59-23:59",
	}
	extremeStrings = []any{
		"", " \t\n", "\u00a0\u200b", "a\x00b", "a\r\nb", `%_\'"<>{{.}}`, "\u202eİß",
		json.RawMessage(`"\ud800"`), json.RawMessage("\"\xff\""),
	}
	// extremeStringsByName holds values for the strings whose meaning the schema does not state.
	extremeStringsByName = map[string][]any{
		"timeZone":  {"Local", "America", "../UTC", "Etc/GMT+12", "Pacific/Kiritimati"},
		"startTime": {"00:00", "02:30", "23:59", "24:00"},
		"email":     {"@", "Name <a@example.com>", strings.Repeat("İ", 242) + "@example.com"},
		"phone":     {"+", "+0", "+1" + strings.Repeat("9", 38), "tel:1;phone-context=", "٢٠٢٥٥٥٠١٧٧"},
		"region":    {"ZZ", "us"},
		"links":     {"https://", "https://example.com/%00", "https://example.com/" + strings.Repeat("é", 1980)},
		"cursor":    {encodeCursor(0x00), encodeCursor(0x01), encodeCursor(0x7f), encodeCursor(0x80), encodeCursor(0xff)},
	}
	// idVariants holds unknown ids, and the ids of each kind of resource in the caller's group and in another group.
	idVariants = slices.Concat(
		[]any{"not-a-uuid", uuid.Nil.String(), uuid.Max.String(), "urn:uuid:{newId}", "{newId}"},
		listIDPlaceholders(""),
		listIDPlaceholders(foreignPrefix),
	)
)

func encodeCursor(fill byte) string {
	return base64.RawURLEncoding.EncodeToString(slices.Repeat([]byte{fill}, 24))
}

// listVariants returns values that differ from base in one place, by an invalid or extreme value for that place.
// name is the property or parameter that schema describes. A nil base stands for the simplest valid value.
func listVariants(name string, schema *openapi3.Schema, base any) []any {
	if base == nil {
		base = createSample(schema)
	}
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return slices.Concat(wrongTypeValues, listObjectVariants(schema, base.(map[string]any)))
	case schema.Type.Is(openapi3.TypeArray):
		return slices.Concat(wrongTypeValues, listArrayVariants(name, schema, base.([]any)))
	case len(schema.Enum) > 0:
		return slices.Concat(wrongTypeValues, schema.Enum)
	case schema.Type.Is(openapi3.TypeInteger):
		return slices.Concat(wrongTypeValues, extremeIntegers, listIntegerBounds(schema))
	case schema.Type.Is(openapi3.TypeString):
		return slices.Concat(wrongTypeValues, listStringVariants(name, schema))
	default:
		return append([]any{false}, wrongTypeValues...)
	}
}

func listObjectVariants(schema *openapi3.Schema, base map[string]any) []any {
	var variants []any
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		withoutProperty := maps.Clone(base)
		delete(withoutProperty, name)
		variants = append(variants, withoutProperty)
		for _, value := range listVariants(name, schema.Properties[name].Value, base[name]) {
			variant := maps.Clone(base)
			variant[name] = value
			variants = append(variants, variant)
		}
	}
	return variants
}

func listArrayVariants(name string, schema *openapi3.Schema, base []any) []any {
	variants := []any{[]any{}, slices.Concat(base, base)}
	if schema.MaxItems != nil {
		maxItemCount := int(*schema.MaxItems)
		variants = append(variants, slices.Repeat(base[:1], maxItemCount), slices.Repeat(base[:1], maxItemCount+1))
	}
	for _, item := range listVariants(name, schema.Items.Value, base[0]) {
		variants = append(variants, append([]any{item}, base[1:]...))
	}
	return variants
}

func listIntegerBounds(schema *openapi3.Schema) []any {
	var values []any
	for _, bound := range []*float64{schema.Min, schema.Max} {
		if bound != nil {
			values = append(values, *bound-1, *bound, *bound+1)
		}
	}
	return values
}

func listStringVariants(name string, schema *openapi3.Schema) []any {
	switch schema.Format {
	case "uuid":
		return idVariants
	case "date":
		return extremeDates
	case "date-time":
		return extremeDateTimes
	}
	maxLength := 10_000
	if schema.MaxLength != nil {
		maxLength = int(*schema.MaxLength)
	}
	longStrings := []any{createIncompressibleText(maxLength), strings.Repeat("a", maxLength+1)}
	return slices.Concat(extremeStrings, extremeStringsByName[name], longStrings)
}

// createIncompressibleText returns length four-byte characters. PostgreSQL limits an index entry after compression.
func createIncompressibleText(length int) string {
	const firstIdeograph, ideographCount = 0x20000, 0xa6e0
	random := rand.New(rand.NewPCG(1, 1))
	characters := make([]rune, length)
	for index := range characters {
		characters[index] = firstIdeograph + random.Int32N(ideographCount)
	}
	return string(characters)
}

func createSample(schema *openapi3.Schema) any {
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		sample := map[string]any{}
		for _, name := range schema.Required {
			sample[name] = createSample(schema.Properties[name].Value)
		}
		return sample
	case schema.Type.Is(openapi3.TypeArray):
		sample := make([]any, max(1, schema.MinItems))
		for index := range sample {
			sample[index] = createSample(schema.Items.Value)
		}
		return sample
	case schema.Type.Is(openapi3.TypeInteger):
		return 2
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Format == "uuid":
		return "{newId}"
	case schema.Format == "date":
		return "2027-03-16"
	default:
		return "Text"
	}
}
