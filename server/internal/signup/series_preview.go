package signup

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"cubby/server/api"
	"cubby/server/internal/db"
)

// PreviewSignUpSeriesUpdate returns what UpdateSignUpSeries would do with patch, and saves nothing.
func (s *Service) PreviewSignUpSeriesUpdate(
	ctx context.Context, userID, seriesID uuid.UUID, patch api.SignUpSeriesPatch,
) (api.SignUpSeriesPreview, error) {
	state, err := loadEditableSeriesState(ctx, s.store.Queries, userID, seriesID)
	if err != nil {
		return api.SignUpSeriesPreview{}, err
	}
	occurrences, err := s.store.ListVisibleSeriesSignUps(ctx, db.ListVisibleSeriesSignUpsParams{SeriesID: seriesID, UserID: userID})
	if err != nil {
		return api.SignUpSeriesPreview{}, fmt.Errorf("list occurrences of series %s: %w", seriesID, err)
	}
	write := s.newWriteContext(userID, state.series.GroupID)
	plan, err := write.planSeriesUpdate(state, occurrences, patch)
	if err != nil {
		return api.SignUpSeriesPreview{}, err
	}
	if plan == nil {
		plan = &seriesPlan{}
	}
	claims, err := s.store.ListSignUpClaims(ctx, listIDs(plan.updated))
	if err != nil {
		return api.SignUpSeriesPreview{}, fmt.Errorf("list claims of series %s: %w", seriesID, err)
	}
	return plan.buildPreview(occurrences, claims, write.now), nil
}

// buildPreview describes p against the stored occurrences and the claims of p.updated.
func (p *seriesPlan) buildPreview(occurrences []db.SignUp, claims []db.ListSignUpClaimsRow, now time.Time) api.SignUpSeriesPreview {
	preview := api.SignUpSeriesPreview{Items: []api.SignUpOccurrencePreview{}}
	addItem := func(signUp db.SignUp, action api.OccurrenceAction) {
		preview.Items = append(preview.Items, api.SignUpOccurrencePreview{OccurrenceDate: types.Date{Time: signUp.EventDate}, Action: action})
		if action != api.OccurrenceActionDetached && action != api.OccurrenceActionUnchanged {
			preview.ChangedCount++
		}
	}
	for _, signUp := range occurrences {
		if signUp.DeletedAt == nil && !hasEnded(signUp, now) {
			addItem(signUp, p.getAction(signUp))
		}
	}
	for _, signUp := range p.listAdded() {
		addItem(signUp, api.OccurrenceActionAdded)
	}
	slices.SortFunc(preview.Items, func(a, b api.SignUpOccurrencePreview) int { return a.OccurrenceDate.Compare(b.OccurrenceDate.Time) })
	for _, claim := range claims {
		if p.deletesClaim(claim) {
			preview.DeletedClaimCount++
		}
	}
	return preview
}

// getAction returns what p does to signUp, a stored occurrence that is neither deleted nor ended.
func (p *seriesPlan) getAction(signUp db.SignUp) api.OccurrenceAction {
	isRemoved := slices.ContainsFunc(p.updated, func(updated db.SignUp) bool { return updated.ID == signUp.ID && updated.DeletedAt != nil })
	switch {
	case signUp.Detached:
		return api.OccurrenceActionDetached
	case isRemoved:
		return api.OccurrenceActionRemoved
	case p.isContentChanged:
		return api.OccurrenceActionChanged
	default:
		return api.OccurrenceActionUnchanged
	}
}
