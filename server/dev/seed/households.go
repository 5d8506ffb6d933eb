package seed

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
)

// The first names of the adults who have test logins.
const (
	dana   = "Dana"
	priya  = "Priya"
	marcus = "Marcus"
	lucia  = "Lucía"
)

type sampleHousehold struct {
	lastName   string
	adultNames []string
	childNames []string
	sharePhone bool
	shareEmail bool
}

var households = []sampleHousehold{
	{"Whitfield", []string{dana}, []string{"Nora"}, true, true},
	{"Nair", []string{priya}, []string{"Anaya"}, false, true},
	{"Okafor", []string{marcus}, []string{"Theo", "Zuri"}, true, false},
	{"García", []string{lucia, "Andres"}, []string{"Mateo"}, true, true},
	{"Chen", []string{"Wei", "Laura"}, []string{"Oliver"}, true, true},
	{"Brooks", []string{"Tasha"}, []string{"Jaylen"}, true, false},
	{"Haddad", []string{"Samir"}, []string{"Layla", "Omar"}, false, true},
	{"Kowalski", []string{"Beth"}, []string{"Henry"}, true, true},
	{"Lindqvist", []string{"Erik"}, []string{"Freya"}, false, false},
	{"Morales", []string{"Elena"}, []string{"Sofia"}, true, true},
	{"Nguyen", []string{"Kim"}, []string{"Ben"}, true, false},
	{"Park", []string{"Grace"}, []string{"Mina"}, false, true},
	{"Sullivan", []string{"Tom"}, []string{"Maeve", "Finn"}, true, true},
	{"Thompson", []string{"Renee"}, []string{"Isaiah"}, true, false},
	{"Abrams", []string{"Josh"}, []string{"Talia"}, true, true},
	{"Diallo", []string{"Aminata"}, []string{"Sekou"}, false, true},
	{"Reyes", []string{"Carlos"}, []string{"Diego"}, true, true},
}

func formatEmail(firstName string) string {
	return strings.ToLower(strings.ReplaceAll(firstName, "í", "i")) + "@example.com"
}

// findHousehold returns the household whose first adult is adultName, and its input.
func findHousehold(adultName string) (sampleHousehold, api.HouseholdInput) {
	index := slices.IndexFunc(households, func(household sampleHousehold) bool { return household.adultNames[0] == adultName })
	household := households[index]
	children := make([]api.ChildInput, len(household.childNames))
	for childIndex, name := range household.childNames {
		children[childIndex].Name = name
	}
	return household, api.HouseholdInput{
		Name:     household.lastName + " family",
		Children: &children,
		// 555-0100 to 555-0199 are reserved for fiction.
		Phone:      new(fmt.Sprintf("+120255501%02d", 10+index)),
		Email:      new(formatEmail(adultName)),
		SharePhone: &household.sharePhone,
		ShareEmail: &household.shareEmail,
	}
}

// createGroup creates the group of sample with all of its households.
func (s *seeder) createGroup(ctx context.Context, sample sampleGroup) (seededGroup, error) {
	adminHousehold, input := findHousehold(sample.memberNames[0])
	adminID, err := s.getOrCreateUser(ctx, sample.memberNames[0], adminHousehold.lastName)
	if err != nil {
		return seededGroup{}, err
	}
	group, err := s.Group.CreateGroup(ctx, adminID, sample.input)
	if err != nil {
		return seededGroup{}, err
	}
	if _, err := s.Household.UpdateOwnHousehold(ctx, adminID, group.ID, input); err != nil {
		return seededGroup{}, err
	}
	for _, name := range sample.memberNames[1:] {
		s.clock.Advance(7 * time.Minute)
		if err := s.addHousehold(ctx, group, name); err != nil {
			return seededGroup{}, fmt.Errorf("add the household of %s: %w", name, err)
		}
	}
	return seededGroup{sampleGroup: sample, id: group.ID, adminID: adminID, eventIDs: map[string]uuid.UUID{}}, nil
}

func (s *seeder) addHousehold(ctx context.Context, group api.Group, adultName string) error {
	household, input := findHousehold(adultName)
	if err := s.acceptInvite(ctx, adultName, household.lastName, *group.InviteCode, &input); err != nil {
		return err
	}
	for _, otherName := range household.adultNames[1:] {
		invite, err := s.Group.CreateHouseholdInvite(ctx, s.userIDs[adultName], group.ID)
		if err != nil {
			return err
		}
		if err := s.acceptInvite(ctx, otherName, household.lastName, invite.Code, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) acceptInvite(ctx context.Context, firstName, lastName, code string, household *api.HouseholdInput) error {
	userID, err := s.getOrCreateUser(ctx, firstName, lastName)
	if err != nil {
		return err
	}
	_, err = s.Group.AcceptInvite(ctx, userID, code, api.InviteAcceptanceInput{Household: household})
	return err
}

func (s *seeder) getOrCreateUser(ctx context.Context, firstName, lastName string) (uuid.UUID, error) {
	if userID, exists := s.userIDs[firstName]; exists {
		return userID, nil
	}
	session, err := s.Auth.Register(ctx, api.RegistrationInput{
		DisplayName: firstName + " " + lastName, Email: formatEmail(firstName), Password: Password, TimeZone: new(s.zone.String()),
	})
	s.userIDs[firstName] = session.User.ID
	return session.User.ID, err
}
