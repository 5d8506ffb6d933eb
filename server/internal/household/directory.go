package household

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/membership"
	"cubby/server/internal/optional"
)

const pageSize = 200

// ListHouseholds returns a page of groupID's directory, by name, as userID may see it.
func (s *Service) ListHouseholds(
	ctx context.Context,
	userID, groupID uuid.UUID,
	params api.ListHouseholdsParams,
) (api.HouseholdList, error) {
	viewer, err := membership.RequireActive(ctx, s.store.Queries, userID, groupID)
	if err != nil {
		return api.HouseholdList{}, err
	}
	cursor, err := db.ParseCursor(params.Cursor, db.AscendingStart)
	if err != nil {
		return api.HouseholdList{}, err
	}
	rows, err := s.store.ListHouseholds(ctx, db.ListHouseholdsParams{
		GroupID:           groupID,
		ViewerHouseholdID: viewer.HouseholdID,
		Search:            strings.TrimSpace(optional.Or(params.Search, "")),
		CursorText:        cursor.Text,
		CursorID:          cursor.ID,
		RowLimit:          pageSize + 1,
	})
	if err != nil {
		return api.HouseholdList{}, fmt.Errorf("list households of group %s: %w", groupID, err)
	}
	rows, nextCursor := db.TrimPage(rows, pageSize, func(row db.ListHouseholdsRow) db.Cursor {
		return db.Cursor{Text: row.SortKey, ID: row.Household.ID}
	})

	page := make([]db.Household, len(rows))
	for index, row := range rows {
		page[index] = row.Household
	}
	items, err := loadHouseholds(ctx, s.store.Queries, page, viewer.HouseholdID)
	return api.HouseholdList{Items: items, NextCursor: nextCursor}, err
}

// loadHouseholds adds the adults and children to rows, and hides what the viewer's household may not see.
func loadHouseholds(
	ctx context.Context,
	queries *db.Queries,
	rows []db.Household,
	viewerHouseholdID uuid.UUID,
) ([]api.Household, error) {
	households := make([]api.Household, len(rows))
	householdIDs := make([]uuid.UUID, len(rows))
	byID := make(map[uuid.UUID]*api.Household, len(rows))
	for index, row := range rows {
		households[index], householdIDs[index], byID[row.ID] = buildHousehold(row), row.ID, &households[index]
	}

	adults, err := queries.ListHouseholdAdults(ctx, householdIDs)
	if err != nil {
		return nil, fmt.Errorf("list adults of households: %w", err)
	}
	for _, adult := range adults {
		household := byID[adult.HouseholdID]
		household.Adults = append(household.Adults, api.NewPerson(adult.UserID, adult.DisplayName, adult.PhotoUploadID))
		household.HasAdmin = household.HasAdmin || membership.IsAdmin(adult.Role)
	}
	children, err := queries.ListChildrenOfHouseholds(ctx, householdIDs)
	if err != nil {
		return nil, fmt.Errorf("list children of households: %w", err)
	}
	for _, child := range children {
		household := byID[child.HouseholdID]
		household.Children = append(household.Children, api.Child{ID: child.ID, Name: child.Name})
	}

	for _, household := range byID {
		if household.ID != viewerHouseholdID {
			hideUnsharedFields(household)
		}
	}
	return households, nil
}

func buildHousehold(row db.Household) api.Household {
	return api.Household{
		ID:            row.ID,
		Name:          row.Name,
		Adults:        []api.Person{},
		Children:      []api.Child{},
		Phone:         row.Phone,
		Email:         row.Email,
		SharePhone:    row.SharePhone,
		ShareEmail:    row.ShareEmail,
		ShareChildren: row.ShareChildren,
	}
}

func hideUnsharedFields(household *api.Household) {
	if !household.SharePhone {
		household.Phone = nil
	}
	if !household.ShareEmail {
		household.Email = nil
	}
	if !household.ShareChildren {
		household.Children = []api.Child{}
	}
}
