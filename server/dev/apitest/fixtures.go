package apitest

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"cubby/server/api"
)

const (
	// Password is the password of every fixture user.
	Password = "correct horse battery"
	// TimeZone is the time zone of every fixture user.
	TimeZone = "America/New_York"
)

var userCount atomic.Int64

// User is a signed-in account. Its embedded Client sends its token.
type User struct {
	*Client
	ID          uuid.UUID
	DisplayName string
	Email       string
}

// Member is a User in a Group.
type Member struct {
	*User
	HouseholdID uuid.UUID
}

// Group is a group with its first admin.
type Group struct {
	ID         uuid.UUID
	Name       string
	InviteCode string
	Server     *Server
	Admin      *Member
}

// CreateUser registers a user with a unique name and email.
func (s *Server) CreateUser(t testing.TB) *User {
	t.Helper()
	number := userCount.Add(1)
	input := api.RegistrationInput{
		DisplayName: fmt.Sprintf("Parent %04d", number),
		Email:       fmt.Sprintf("parent%04d@example.com", number),
		Password:    Password,
		TimeZone:    new(TimeZone),
	}
	session := Decode[api.Session](t, s.Post(t, "/auth/signup", input))
	return &User{Client: s.NewClient(session.Token), ID: session.User.ID, DisplayName: input.DisplayName, Email: input.Email}
}

// NewGroup starts a Server and creates an invite-only group called "U10 Hornets" on it.
func NewGroup(t testing.TB, options ...Option) *Group {
	t.Helper()
	return NewServer(t, options...).CreateUser(t).CreateGroup(t, api.GroupInput{Name: "U10 Hornets"})
}

// CreateGroup creates a group with u as its admin.
func (u *User) CreateGroup(t testing.TB, input api.GroupInput) *Group {
	t.Helper()
	group := Decode[api.Group](t, u.Post(t, "/groups", input))
	admin := &Member{User: u, HouseholdID: group.HouseholdID}
	return &Group{ID: group.ID, Name: group.Name, InviteCode: *group.InviteCode, Server: u.Server, Admin: admin}
}

// CreatePhotoUpload inserts the row of a photo that u uploaded. The photo has no content in the bucket.
func (u *User) CreatePhotoUpload(t testing.TB) uuid.UUID {
	t.Helper()
	uploadID := uuid.New()
	u.Server.Exec(t, `INSERT INTO uploads (id, created_by, kind, name, content_type, size_bytes, width, height, created_at)
		VALUES ($1, $2, 'photo', 'photo.jpg', 'image/jpeg', 1, 1, 1, $3)`, uploadID, u.ID, u.Server.Clock.Now())
	return uploadID
}

// AcceptInvite sends the request that joins the group or household of code. household can be nil.
func (u *User) AcceptInvite(t testing.TB, code string, household *api.HouseholdInput) *Response {
	t.Helper()
	return u.Post(t, "/invites/"+code+"/accept", api.InviteAcceptanceInput{Household: household})
}

// Path returns the group's path followed by suffix, such as "/events".
func (g *Group) Path(suffix string) string {
	return "/groups/" + g.ID.String() + suffix
}

// MemberPath returns the path of member in the group.
func (g *Group) MemberPath(member *Member) string {
	return g.Path("/members/" + member.ID.String())
}

// Join adds user to the group with household. In an adminApproval group, the member is pending.
func (g *Group) Join(t testing.TB, user *User, household api.HouseholdInput) *Member {
	t.Helper()
	joined := Decode[api.Group](t, user.AcceptInvite(t, g.InviteCode, &household))
	return &Member{User: user, HouseholdID: joined.HouseholdID}
}

// CreateMember adds a new user with a household of their own, which has the given children.
func (g *Group) CreateMember(t testing.TB, childNames ...string) *Member {
	t.Helper()
	children := make([]api.ChildInput, len(childNames))
	for index, name := range childNames {
		children[index].Name = name
	}
	user := g.Server.CreateUser(t)
	return g.Join(t, user, api.HouseholdInput{Name: fmt.Sprintf("Family %.8s", user.ID), Children: &children})
}

// CreateMembers calls CreateMember count times.
func (g *Group) CreateMembers(t testing.TB, count int) []*Member {
	t.Helper()
	members := make([]*Member, count)
	for index := range members {
		members[index] = g.CreateMember(t)
	}
	return members
}

// CreateAdmin adds a new member and promotes them.
func (g *Group) CreateAdmin(t testing.TB) *Member {
	t.Helper()
	member := g.CreateMember(t)
	RequireStatus(t, g.Admin.Put(t, g.MemberPath(member)+"/role", api.RoleInput{Role: api.RoleAdmin}), http.StatusNoContent)
	return member
}

// CreateSecondAdult adds a new user to the household of member.
func (g *Group) CreateSecondAdult(t testing.TB, member *Member) *Member {
	t.Helper()
	invite := Decode[api.HouseholdInvite](t, member.Post(t, g.Path("/household/invite"), nil))
	user := g.Server.CreateUser(t)
	RequireStatus(t, user.AcceptInvite(t, invite.Code, nil), http.StatusOK)
	return &Member{User: user, HouseholdID: member.HouseholdID}
}

// RemoveMember removes member as the group's first admin.
func (g *Group) RemoveMember(t testing.TB, member *Member) {
	t.Helper()
	RequireStatus(t, g.Admin.Delete(t, g.MemberPath(member)), http.StatusNoContent)
}

// ListNotificationKinds returns the kinds of u's stored notifications, oldest first.
func (u *User) ListNotificationKinds(t testing.TB) []api.NotificationKind {
	t.Helper()
	return QueryColumn[api.NotificationKind](
		t,
		u.Server,
		"SELECT kind FROM notifications WHERE user_id = $1 ORDER BY created_at, ctid",
		u.ID,
	)
}

// InsertMembers inserts count active members, each with a household, without requests or sessions.
func (g *Group) InsertMembers(t testing.TB, count int) {
	t.Helper()
	g.Server.Exec(t, `
		WITH ids AS MATERIALIZED (SELECT gen_random_uuid() AS id, number FROM generate_series(1, $2::integer) number),
		new_users AS (
			INSERT INTO users (id, display_name, email, created_at)
			SELECT id, 'Adult ' || number % 50, id || '@example.com', $3 FROM ids),
		new_households AS (
			INSERT INTO households (id, group_id, name, is_complete, created_at)
			SELECT id, $1, 'Household ' || number % 50, true, $3 FROM ids)
		INSERT INTO memberships (group_id, user_id, household_id, role, status, joined_at)
		SELECT $1, id, id, 'member', 'active', $3 FROM ids`, g.ID, count, g.Server.Clock.Now())
}
