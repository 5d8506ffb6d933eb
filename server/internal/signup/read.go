package signup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/segmentio/encoding/json"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/recurrence"
)

// maxListedSignUpCount limits the sign-ups that are listed for one event, oldest first.
const maxListedSignUpCount = 100

// Content is the part of a sign-up that is the same for all its viewers.
type Content struct {
	// SignUp lacks the field that BuildSignUp sets.
	SignUp api.SignUp
}

// BuildSignUp returns the sign-up as userID, who has role, sees it.
func (c Content) BuildSignUp(userID uuid.UUID, role string) api.SignUp {
	signUp := c.SignUp
	signUp.CanEdit = membership.IsAuthorOrAdmin(userID, role, signUp.CreatedBy)
	return signUp
}

// slotRow is an element of the slots column of ListSignUpDetails.
type slotRow struct {
	ID       uuid.UUID  `json:"id"`
	Key      uuid.UUID  `json:"key"`
	Label    string     `json:"label"`
	Capacity int        `json:"capacity"`
	Claims   []claimRow `json:"claims"`
}

type claimRow struct {
	UserID        uuid.UUID  `json:"user_id"`
	DisplayName   string     `json:"display_name"`
	PhotoUploadID *uuid.UUID `json:"photo_upload_id"`
	HouseholdName string     `json:"household_name"`
	Note          string     `json:"note"`
}

// GetSignUp returns signUpID with its slots and claims.
func (s *Service) GetSignUp(ctx context.Context, userID, signUpID uuid.UUID) (api.SignUp, error) {
	return loadSignUp(ctx, s.store.Queries, userID, signUpID)
}

// ListEventSignUps returns the sign-ups that are linked to eventID.
func (s *Service) ListEventSignUps(ctx context.Context, userID, eventID uuid.UUID) (api.SignUpList, error) {
	row, err := s.store.GetVisibleEvent(ctx, db.GetVisibleEventParams{ID: eventID, UserID: userID})
	if db.IsNotFound(err) || row.Event.DeletedAt != nil {
		return api.SignUpList{}, errEventNotFound
	}
	if err != nil {
		return api.SignUpList{}, fmt.Errorf("get event %s: %w", eventID, err)
	}
	signUpIDs, err := s.store.ListSignUpIDsOfEvent(ctx, db.ListSignUpIDsOfEventParams{EventID: eventID, RowLimit: maxListedSignUpCount})
	if err != nil {
		return api.SignUpList{}, fmt.Errorf("list sign-ups of event %s: %w", eventID, err)
	}
	signUps, err := LoadSignUps(ctx, s.store.Queries, userID, signUpIDs)
	return api.SignUpList{Items: signUps}, err
}

// LoadSignUps returns the sign-ups among signUpIDs that userID sees, in start order, with one statement.
func LoadSignUps(ctx context.Context, queries *db.Queries, userID uuid.UUID, signUpIDs []uuid.UUID) ([]api.SignUp, error) {
	if len(signUpIDs) == 0 {
		return []api.SignUp{}, nil
	}
	rows, err := queries.ListSignUpDetails(ctx, db.ListSignUpDetailsParams{IDs: signUpIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("load %d sign-ups: %w", len(signUpIDs), err)
	}
	signUps := make([]api.SignUp, len(rows))
	for index, row := range rows {
		content, err := decodeContent(row)
		if err != nil {
			return nil, err
		}
		signUps[index] = content.BuildSignUp(userID, row.Role)
	}
	return signUps, nil
}

// LoadContents returns the contents of the sign-ups among signUpIDs that userID sees, by id, with one statement.
func LoadContents(ctx context.Context, queries *db.Queries, userID uuid.UUID, signUpIDs []uuid.UUID) (map[uuid.UUID]Content, error) {
	rows, err := queries.ListSignUpDetails(ctx, db.ListSignUpDetailsParams{IDs: signUpIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("load %d sign-ups: %w", len(signUpIDs), err)
	}
	contents := make(map[uuid.UUID]Content, len(rows))
	for _, row := range rows {
		if contents[row.SignUp.ID], err = decodeContent(row); err != nil {
			return nil, err
		}
	}
	return contents, nil
}

func loadSignUp(ctx context.Context, queries *db.Queries, userID, signUpID uuid.UUID) (api.SignUp, error) {
	signUps, err := LoadSignUps(ctx, queries, userID, []uuid.UUID{signUpID})
	if err != nil {
		return api.SignUp{}, err
	}
	if len(signUps) == 0 {
		return api.SignUp{}, errSignUpNotFound
	}
	return signUps[0], nil
}

func decodeContent(row db.ListSignUpDetailsRow) (Content, error) {
	slots, err := decodeSlots(row.Slots)
	signUp := api.SignUp{
		ID:         row.SignUp.ID,
		GroupID:    row.SignUp.GroupID,
		SeriesID:   row.SignUp.SeriesID,
		Detached:   row.SignUp.Detached,
		EventID:    row.SignUp.EventID,
		EventTitle: row.EventTitle,
		Title:      row.SignUp.Title,
		EventDate:  types.Date{Time: row.SignUp.EventDate},
		TimeZone:   row.SignUp.TimeZone,
		Start:      row.SignUp.StartAt,
		End:        row.SignUp.EndAt,
		Status:     api.ScheduleStatus(row.SignUp.Status),
		Slots:      slots,
		CreatedBy:  row.SignUp.CreatedBy,
		Version:    row.SignUp.Version,
	}
	if row.SignUp.SeriesID != nil {
		signUp.Repeat = new(recurrence.NewRule(row.Weekdays, row.UntilDate).ToAPI())
	}
	return Content{SignUp: signUp}, err
}

func decodeSlots(encoded []byte) ([]api.Slot, error) {
	var rows []slotRow
	if err := json.Unmarshal(encoded, &rows); err != nil {
		return nil, fmt.Errorf("decode slots: %w", err)
	}
	slots := make([]api.Slot, len(rows))
	for slotIndex, row := range rows {
		claims := make([]api.Claim, len(row.Claims))
		for claimIndex, claim := range row.Claims {
			claims[claimIndex] = api.Claim{
				User:          api.NewPerson(claim.UserID, claim.DisplayName, claim.PhotoUploadID),
				HouseholdName: claim.HouseholdName,
				Note:          claim.Note,
			}
		}
		slots[slotIndex] = api.Slot{ID: row.ID, Key: row.Key, Label: row.Label, Capacity: row.Capacity, Claims: claims}
	}
	return slots, nil
}
