package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

// operation is an OpenAPI operation with its accessCase.
type operation struct {
	accessCase
	id, method, path string
}

// accessFixture is a group in which author has created one resource of each kind.
type accessFixture struct {
	*apitest.Group
	author *apitest.Member
	ids    *strings.Replacer
}

func listOperations(t *testing.T, audiences ...audience) []operation {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			if entry := accessCases[definition.OperationID]; slices.Contains(audiences, entry.audience) {
				operations = append(operations, operation{accessCase: entry, id: definition.OperationID, method: method, path: path})
			}
		}
	}
	return operations
}

func createAccessFixture(t *testing.T, group *apitest.Group, author *apitest.Member) accessFixture {
	t.Helper()
	content := group.CreateContent(t, author)
	reportInput := api.ReportInput{
		TargetType: api.ReportTargetTypePost,
		TargetID:   content.Post.ID,
		Reason:     api.ReportReasonSpam,
		ID:         new(uuid.New()),
	}
	require.Less(t, group.CreateMember(t).Post(t, group.Path("/reports"), reportInput).Status, http.StatusMultipleChoices)
	return accessFixture{Group: group, author: author, ids: strings.NewReplacer(
		"/signup-series/{seriesId}", "/signup-series/"+content.SignUp.SeriesID.String(),
		"{seriesId}", content.Event.SeriesID.String(),
		"{groupId}", group.ID.String(),
		"{userId}", author.ID.String(),
		"{eventId}", content.Event.ID.String(),
		"{signUpId}", content.SignUp.ID.String(),
		"{slotId}", content.SignUp.Slots[0].ID.String(),
		"{postId}", content.Post.ID.String(),
		"{commentId}", content.Comment.ID.String(),
		"{uploadId}", content.Photo.ID.String(),
		"{threadId}", content.Thread.ID.String(),
		"{messageId}", content.MessageID.String(),
		"{reportId}", reportInput.ID.String(),
		"{scanId}", author.CreateScan(t, group, api.ScanInput{Text: new(group.Name + " game on March 6")}).ID.String(),
		"{code}", "UNKNOWN",
		"{kind}", "calendar",
	)}
}

func createGroupWithContent(t *testing.T, server *apitest.Server) accessFixture {
	t.Helper()
	group := server.CreateUser(t).CreateGroup(t, api.GroupInput{Name: "U10 Hornets"})
	return createAccessFixture(t, group, group.CreateMember(t))
}

func (f accessFixture) call(t *testing.T, client *apitest.Client, operation operation) *apitest.Response {
	t.Helper()
	return client.Send(
		t,
		operation.method,
		f.ids.Replace(operation.path)+operation.query,
		apitest.RawJSON(f.ids.Replace(operation.body)),
	)
}

func (f accessFixture) requireNotFound(t *testing.T, client *apitest.Client, operations []operation) {
	t.Helper()
	for _, operation := range operations {
		t.Run(operation.id, func(t *testing.T) {
			apitest.RequireErrorCode(t, f.call(t, client, operation), http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestEveryOperationHasAccessCase(t *testing.T) {
	t.Parallel()

	var operationIDs []string
	for _, operation := range listOperations(t, anyone, anyUser, anyMember, activeMember) {
		operationIDs = append(operationIDs, operation.id)
	}

	require.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(accessCases)))
}

func TestPublicOperationsNeedNoToken(t *testing.T) {
	t.Parallel()
	fixture := createGroupWithContent(t, apitest.NewServer(t))

	for _, operation := range listOperations(t, anyone) {
		t.Run(operation.id, func(t *testing.T) {
			require.NotEqual(t, http.StatusUnauthorized, fixture.call(t, fixture.Server.Client, operation).Status)
		})
	}
}

func TestOtherOperationsRejectMissingToken(t *testing.T) {
	t.Parallel()
	fixture := createGroupWithContent(t, apitest.NewServer(t))

	for _, operation := range listOperations(t, anyUser, anyMember, activeMember) {
		t.Run(operation.id, func(t *testing.T) {
			apitest.RequireErrorCode(
				t,
				fixture.call(t, fixture.Server.Client, operation),
				http.StatusUnauthorized,
				api.ErrorCodeUnauthorized,
			)
		})
	}
}

func TestGroupOperationsAreNotFoundForAdminOfAnotherGroup(t *testing.T) {
	t.Parallel()
	fixture := createGroupWithContent(t, apitest.NewServer(t))
	outsider := fixture.Server.CreateUser(t).CreateGroup(t, api.GroupInput{Name: "Room 12"}).Admin

	fixture.requireNotFound(t, outsider.Client, listOperations(t, anyMember, activeMember))
}

func TestGroupOperationsAreNotFoundForPendingMember(t *testing.T) {
	t.Parallel()
	fixture := createGroupWithContent(t, apitest.NewServer(t))
	fixture.Admin.Patch(t, fixture.Path(""), api.GroupPatch{Privacy: new(api.GroupPrivacyAdminApproval)})

	fixture.requireNotFound(t, fixture.CreateMember(t).Client, listOperations(t, activeMember))
}

func TestGroupOperationsAreNotFoundForRemovedAuthor(t *testing.T) {
	t.Parallel()
	fixture := createGroupWithContent(t, apitest.NewServer(t))
	fixture.RemoveMember(t, fixture.author)
	// The fixture's {userId} is the author, and blocking oneself is invalid input whatever the membership.
	operations := slices.DeleteFunc(listOperations(t, anyMember, activeMember), func(operation operation) bool {
		return operation.id == "blockUser"
	})

	fixture.requireNotFound(t, fixture.author.Client, operations)
}

// This shows that the 404 responses above come from the membership check and not from a wrong request.
func TestGroupOperationsAreFoundForAdmin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, operation := range listOperations(t, anyMember, activeMember) {
		t.Run(operation.id, func(t *testing.T) {
			fixture := createGroupWithContent(t, server)

			response := fixture.call(t, fixture.Admin.Client, operation)

			expectedStatuses := []int{
				http.StatusOK,
				http.StatusCreated,
				http.StatusNoContent,
				http.StatusForbidden,
				http.StatusConflict,
			}
			require.Contains(t, expectedStatuses, response.Status, "response body: %s", response.Body)
		})
	}
}

func TestUserOperationsRevealNothingToNonMember(t *testing.T) {
	t.Parallel()
	fixture := createGroupWithContent(t, apitest.NewServer(t))

	for _, operation := range listOperations(t, anyUser) {
		t.Run(operation.id, func(t *testing.T) {
			body := string(fixture.call(t, fixture.Server.CreateUser(t).Client, operation).Body)

			require.NotContains(t, body, fixture.ID.String())
			require.NotContains(t, body, fixture.Name)
			require.NotContains(t, body, fixture.author.DisplayName)
		})
	}
}

func TestUnsharedValuesReachNoOtherUser(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	viewers := []*apitest.Member{group.Admin, group.CreateMember(t)}
	sockets := []*apitest.Socket{viewers[0].OpenSocket(t), viewers[1].OpenSocket(t)}
	group.Admin.RegisterDevice(t)
	author := group.Join(t, group.Server.CreateUser(t), api.HouseholdInput{
		Name:          "Reyes",
		Phone:         new("+12025550177"),
		Email:         new("unshared@example.com"),
		Children:      &[]api.ChildInput{{Name: "Zephyrine"}},
		ShareChildren: new(false),
	})
	fixture := createAccessFixture(t, group, author)
	group.Server.RunJobs(t)

	received := map[string]any{"pushes": group.Admin.ListPushes()}
	for index, viewer := range viewers {
		received[viewer.DisplayName+" socket"] = sockets[index].DrainEvents(t)
		for _, operation := range listOperations(t, anyUser, anyMember, activeMember) {
			if operation.method == http.MethodGet {
				received[viewer.DisplayName+" "+operation.id] = string(fixture.call(t, viewer.Client, operation).Body)
			}
		}
	}

	require.Contains(t, received[group.Admin.DisplayName+" getAttendance"], "Reyes")
	for source, value := range received {
		content, err := json.Marshal(value)
		require.NoError(t, err)
		require.NotRegexp(t, "2025550177|unshared@|Zephyrine|"+author.Email, string(content), source)
	}
}
