package web

import (
	"net/http"

	"github.com/google/uuid"

	"cubby/server/internal/i18n"
	"cubby/server/internal/normalize"
	"cubby/server/internal/optional"
)

// gradientCount is the number of gradient-N classes in the stylesheet.
const gradientCount = 7

type inviteView struct {
	Title     string
	GroupName string
	PhotoURL  string
	Code      string
	// DisplayCode is Code with a space in its middle, as the app shows it.
	DisplayCode       string
	GradientIndex     int
	RequiresApproval  bool
	IsHouseholdInvite bool
}

// ServeInvite serves the invite page of the path value "code". It does not name the household of a household invite.
func (s *Site) ServeInvite(w http.ResponseWriter, r *http.Request) error {
	code := normalize.InviteCode(r.PathValue("code"))
	invite, err := s.groups.GetInvite(r.Context(), uuid.Nil, code)
	if err != nil {
		return err
	}
	return s.renderPage(w, r, http.StatusOK, "invite", inviteView{
		Title:             getTranslator(r).Translate("web.invite.title", i18n.Values{"Group": invite.GroupName}),
		GroupName:         invite.GroupName,
		PhotoURL:          optional.Or(invite.PhotoURL, ""),
		Code:              code,
		DisplayCode:       code[:len(code)/2] + " " + code[len(code)/2:],
		GradientIndex:     getGradientIndex(invite.GroupID),
		RequiresApproval:  invite.RequiresApproval,
		IsHouseholdInvite: invite.HouseholdName != nil,
	})
}

// getGradientIndex selects the same gradient for groupID as the app's getIdentityColors.
func getGradientIndex(groupID uuid.UUID) int {
	checksum := 0
	for _, character := range groupID.String() {
		checksum += int(character)
	}
	return checksum % gradientCount
}
