package upload_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
)

func requireDownloadStatus(t *testing.T, user *apitest.User, photo api.Upload, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, user.Get(t, photo.URL).Status)
	require.Equal(t, expectedStatus, user.Get(t, *photo.ThumbnailURL).Status)
}

func createPostedPhoto(t *testing.T, group *apitest.Group, author *apitest.Member) (api.Upload, api.Post) {
	t.Helper()
	photo := author.UploadPhoto(t)
	return photo, author.CreatePost(t, group, api.PostInput{UploadIDs: &[]uuid.UUID{photo.ID}})
}

func createProfilePhoto(t *testing.T, user *apitest.User) api.Upload {
	t.Helper()
	photo := user.UploadPhoto(t)
	apitest.RequireStatus(t, user.Patch(t, "/me", map[string]any{"photoUploadId": photo.ID}), http.StatusOK)
	return photo
}

func createApprovalGroupWithPhoto(t *testing.T) (*apitest.Group, api.Upload) {
	t.Helper()
	user := apitest.NewServer(t).CreateUser(t)
	photo := user.UploadPhoto(t)
	return user.CreateGroup(t, api.GroupInput{Name: "Room 12", PhotoUploadID: &photo.ID, Privacy: new(api.GroupPrivacyAdminApproval)}), photo
}

func TestUnusedUploadIsVisibleToItsUploaderOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)

	photo := member.UploadPhoto(t)

	requireDownloadStatus(t, member.User, photo, http.StatusOK)
	requireDownloadStatus(t, group.Admin.User, photo, http.StatusNotFound)
}

func TestPostedUploadIsVisibleToMembersOnly(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	photo, _ := createPostedPhoto(t, group, group.Admin)

	requireDownloadStatus(t, group.CreateMember(t).User, photo, http.StatusOK)
	requireDownloadStatus(t, group.Server.CreateUser(t), photo, http.StatusNotFound)
	apitest.RequireStatus(t, group.Server.Get(t, photo.URL), http.StatusUnauthorized)
}

func TestRemovedMemberLosesAccessToPostedUploads(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	member := group.CreateMember(t)
	adminPhoto, _ := createPostedPhoto(t, group, group.Admin)
	ownPhoto, _ := createPostedPhoto(t, group, member)

	group.RemoveMember(t, member)

	requireDownloadStatus(t, member.User, adminPhoto, http.StatusNotFound)
	requireDownloadStatus(t, member.User, ownPhoto, http.StatusNotFound)
}

func TestDeletingPostEndsAccessToItsUploads(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	photo, post := createPostedPhoto(t, group, group.CreateMember(t))

	apitest.RequireStatus(t, group.Admin.Delete(t, apitest.FormatPostPath(post, "")), http.StatusNoContent)

	requireDownloadStatus(t, group.Admin.User, photo, http.StatusNotFound)
}

func TestGroupPhotoIsVisibleToPendingMember(t *testing.T) {
	t.Parallel()
	group, photo := createApprovalGroupWithPhoto(t)

	pendingMember := group.CreateMember(t)

	requireDownloadStatus(t, pendingMember.User, photo, http.StatusOK)
	requireDownloadStatus(t, group.Server.CreateUser(t), photo, http.StatusNotFound)
}

func TestProfilePhotoIsVisibleToUsersWhoShareAGroup(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)

	photo := createProfilePhoto(t, group.Admin.User)

	requireDownloadStatus(t, group.CreateMember(t).User, photo, http.StatusOK)
	requireDownloadStatus(t, group.Server.CreateUser(t), photo, http.StatusNotFound)
}

func TestProfilePhotoIsVisibleToItsOwnerWithoutAGroup(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)

	photo := createProfilePhoto(t, user)

	requireDownloadStatus(t, user, photo, http.StatusOK)
}

func TestAdminSeesPendingMembersPhotoButNotTheReverse(t *testing.T) {
	t.Parallel()
	group, _ := createApprovalGroupWithPhoto(t)
	pendingMember := group.CreateMember(t)

	pendingPhoto, adminPhoto := createProfilePhoto(t, pendingMember.User), createProfilePhoto(t, group.Admin.User)

	requireDownloadStatus(t, group.Admin.User, pendingPhoto, http.StatusOK)
	requireDownloadStatus(t, pendingMember.User, adminPhoto, http.StatusNotFound)
}

func TestInvitePhotoNeedsNoToken(t *testing.T) {
	t.Parallel()
	group, _ := createApprovalGroupWithPhoto(t)

	response := group.Server.Get(t, "/invites/"+strings.ToLower(group.InviteCode)+"/photo")

	apitest.RequireStatus(t, response, http.StatusOK)
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestInvitePhotoIsNotFoundAfterCodeReset(t *testing.T) {
	t.Parallel()
	group, _ := createApprovalGroupWithPhoto(t)
	apitest.RequireStatus(t, group.Admin.Post(t, group.Path("/invite-code"), nil), http.StatusOK)

	response := group.Server.Get(t, "/invites/"+group.InviteCode+"/photo")

	apitest.RequireErrorCode(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFileCannotBeProfilePhoto(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	file := user.CreateUpload(t, "me.jpg", pdfContent)

	response := user.Patch(t, "/me", map[string]any{"photoUploadId": file.ID})

	apitest.RequireFieldError(t, response, api.ErrorCodeInvalidImage, "photoUploadId")
}
