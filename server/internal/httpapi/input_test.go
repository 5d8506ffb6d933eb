package httpapi_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
)

// foreignPrefix turns a placeholder such as {eventId} into that of another group's resource, {foreign.eventId}.
const foreignPrefix = "foreign."

// initialVersionPattern matches the version of a valid body, which an accepted update makes stale.
var initialVersionPattern = regexp.MustCompile(`"version": ?1([,}])`)

var idNames = []string{
	"groupId", "userId", "memberId", "householdId", "childId", "eventId", "seriesId", "signUpId", "slotId", "slotKey",
	"postId", "optionId", "commentId", "uploadId", "threadId", "messageId", "reportId", "scanId",
}

func listIDPlaceholders(prefix string) []any {
	placeholders := make([]any, len(idNames))
	for index, name := range idNames {
		placeholders[index] = "{" + prefix + name + "}"
	}
	return placeholders
}

// inputFixture is a group whose author is an admin, so that the author may call every operation.
type inputFixture struct {
	accessFixture
	values *strings.Replacer
}

func createInputFixture(t *testing.T, server *apitest.Server, foreign *inputFixture) *inputFixture {
	t.Helper()
	group := server.CreateUser(t).CreateGroup(t, api.GroupInput{Name: "U10 Hornets"})
	group.Admin.RegisterDevice(t)
	author := group.CreateMember(t, "Maya")
	group.Admin.Put(t, group.MemberPath(author)+"/role", api.RoleInput{Role: api.RoleAdmin})
	fixture := createAccessFixture(t, group, author)
	// The report of the access fixture is about the author, who therefore cannot resolve it.
	report := api.ReportInput{
		ID: new(uuid.New()), TargetType: api.ReportTargetTypeMember, TargetID: group.Admin.ID, Reason: api.ReportReasonSpam,
	}
	require.Less(t, author.Post(t, group.Path("/reports"), report).Status, http.StatusMultipleChoices)
	selectID := func(query string) string {
		return apitest.QueryColumn[uuid.UUID](t, server, fixture.ids.Replace(query))[0].String()
	}
	pairs := []string{
		"{reportId}", report.ID.String(),
		"{email}", author.Email,
		"{password}", apitest.Password,
		"{memberId}", group.Admin.ID.String(),
		"{householdId}", author.HouseholdID.String(),
		"{childId}", selectID("SELECT id FROM children WHERE household_id = '" + author.HouseholdID.String() + "'"),
		"{slotKey}", selectID("SELECT key FROM slots WHERE id = '{slotId}'"),
		"{optionId}", selectID("SELECT id FROM poll_options WHERE poll_id = (SELECT id FROM polls WHERE post_id = '{postId}')"),
	}
	if foreign != nil {
		pairs = append(pairs, "{code}", foreign.InviteCode)
		for _, name := range idNames {
			pairs = append(pairs, "{"+foreignPrefix+name+"}", foreign.fillPlaceholders("{"+name+"}"))
		}
	}
	return &inputFixture{accessFixture: fixture, values: strings.NewReplacer(pairs...)}
}

func (f *inputFixture) fillPlaceholders(text string) string {
	return strings.ReplaceAll(f.ids.Replace(f.values.Replace(text)), "{newId}", uuid.NewString())
}

// send sends request as the author, and fails the test without stopping it if the status is 5xx.
func (f *inputFixture) send(t *testing.T, request operation) int {
	t.Helper()
	path := f.fillPlaceholders(request.path + request.query)
	body := f.fillPlaceholders(request.body)
	if initialVersionPattern.MatchString(body) {
		body = initialVersionPattern.ReplaceAllString(body, `"version": `+f.getVersion(t, path)+"$1")
	}
	response := f.author.Send(t, request.method, path, apitest.RawJSON(body))
	assert.Less(t, response.Status, http.StatusInternalServerError,
		"%s %.300s %.600s", request.method, request.path+request.query, request.body)
	return response.Status
}

// getVersion returns the current version of the resource that path updates, or 1 if path names none.
func (f *inputFixture) getVersion(t *testing.T, path string) string {
	t.Helper()
	response := f.author.Get(t, strings.TrimSuffix(path, "/preview"))
	if response.Status != http.StatusOK {
		return "1"
	}
	return strconv.Itoa(apitest.Decode[struct{ Version int }](t, response).Version)
}

// listInputRequests returns the requests that differ from a valid request for base in one parameter or body value.
func listInputRequests(t *testing.T, base operation, spec *openapi3.T) []operation {
	t.Helper()
	definition := spec.Paths.Value(base.path).GetOperation(base.method)
	bodies, hasBodies := inputBodies[base.id]
	if !hasBodies {
		bodies = []string{base.body}
	}
	base.path, base.body = cmp.Or(inputPaths[base.id], base.path), bodies[0]
	requests := []operation{base}
	for _, parameter := range definition.Parameters {
		requests = append(requests, listParameterRequests(t, base, parameter.Value)...)
	}
	if definition.RequestBody == nil {
		return requests
	}
	if content := definition.RequestBody.Value.GetMediaType("application/json"); content != nil {
		for _, body := range bodies {
			base.body = body
			requests = append(requests, listBodyRequests(t, base, content.Schema.Value)...)
		}
	}
	return requests
}

func listParameterRequests(t *testing.T, base operation, parameter *openapi3.Parameter) []operation {
	t.Helper()
	var requests []operation
	for _, value := range listVariants(parameter.Name, parameter.Schema.Value, nil) {
		request, text := base, formatParameter(value)
		if parameter.In == openapi3.ParameterInPath {
			request.path = strings.Replace(base.path, "{"+parameter.Name+"}", text, 1)
		} else {
			// The first occurrence of a repeated parameter would hide the variant.
			query, err := url.ParseQuery(strings.TrimPrefix(base.query, "?"))
			require.NoError(t, err)
			query.Del(parameter.Name)
			request.query = "?" + parameter.Name + "=" + text + "&" + query.Encode()
		}
		requests = append(requests, request)
	}
	return requests
}

// formatParameter escapes value for a URL, except for an id placeholder.
func formatParameter(value any) string {
	text := formatText(value)
	if slices.Contains(idVariants, any(text)) {
		return text
	}
	return url.QueryEscape(text)
}

func formatText(value any) string {
	if raw, isRaw := value.(json.RawMessage); isRaw {
		return string(raw)
	}
	return fmt.Sprint(value)
}

func listBodyRequests(t *testing.T, base operation, schema *openapi3.Schema) []operation {
	t.Helper()
	var validBody any
	require.NoError(t, json.Unmarshal([]byte(base.body), &validBody))
	bodies := []string{"", "{", strings.Repeat("[", 20_000)}
	for _, variant := range listVariants("", schema, validBody) {
		body, err := json.Marshal(variant)
		require.NoError(t, err)
		bodies = append(bodies, string(body))
	}
	requests := slices.Repeat([]operation{base}, len(bodies))
	for index, body := range bodies {
		requests[index].body = body
	}
	return requests
}

// isFixtureUsable reports whether later requests can still pass the checks that precede the operation's own code.
func isFixtureUsable(request operation, status int) bool {
	isDestructive := request.method == http.MethodDelete || request.id == "logOut" || request.id == "changePassword"
	return status != http.StatusTooManyRequests && (!isDestructive || status >= http.StatusMultipleChoices)
}

// sendRequests sends requests on a new fixture, which it replaces as needed. It returns the last fixture.
func sendRequests(t *testing.T, foreign *inputFixture, requests []operation) *inputFixture {
	t.Helper()
	fixture := createInputFixture(t, foreign.Server, foreign)
	statusCounts := map[int]int{}
	for _, request := range requests {
		status := fixture.send(t, request)
		statusCounts[status]++
		if !isFixtureUsable(request, status) {
			fixture = createInputFixture(t, foreign.Server, foreign)
		}
	}
	t.Logf("response counts by status: %v", statusCounts)
	return fixture
}

// readStoredValues sends each GET operation, because a stored extreme value can fail a later read.
func (f *inputFixture) readStoredValues(t *testing.T, operations []operation) {
	t.Helper()
	for _, operation := range operations {
		if operation.method == http.MethodGet {
			f.send(t, operation)
		}
	}
}

func TestInvalidAndExtremeInputCausesNo5xx(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	operations := listOperations(t, anyone, anyUser, anyMember, activeMember)
	server := apitest.NewServer(t, func(config *config.Config, _ *app.Dependencies) { config.AddressRateLimit = math.MaxInt32 })
	foreign := createInputFixture(t, server, nil)

	// The enclosing subtest returns after its parallel subtests.
	t.Run("operations", func(t *testing.T) {
		for _, base := range operations {
			t.Run(base.id, func(t *testing.T) {
				t.Parallel()
				fixture := sendRequests(t, foreign, listInputRequests(t, base, spec))
				if base.method != http.MethodGet {
					fixture.readStoredValues(t, operations)
				}
			})
		}
	})
	server.RunJobs(t)

	require.Empty(t, apitest.QueryColumn[string](t, server, "SELECT kind || errors::text FROM river_job WHERE errors IS NOT NULL"))
}

// The body of createUpload is a form, which the variants of a JSON body do not cover.
func TestExtremeUploadNameCausesNo5xx(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	for _, name := range listStringVariants("name", openapi3.NewStringSchema()) {
		response := user.SendUpload(t, formatText(name), []byte("Roster"))

		assert.Less(t, response.Status, http.StatusInternalServerError, "name %.100q", name)
	}
}
