package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cubby/server/internal/scan/schedule"
)

var (
	practiceEvent = expectedEvent{Title: "Team practice", Date: "2027-03-06", StartTime: "09:00", Location: "Elm Park"}
	practiceItem  = schedule.Item{Title: "Practice", Start: time.Date(2027, time.March, 6, 9, 0, 0, 0, time.UTC), Location: "Gym"}
)

func TestScoreItemsMatchesEachItemOnce(t *testing.T) {
	t.Parallel()

	actual := scoreItems([]expectedEvent{practiceEvent, practiceEvent}, []schedule.Item{practiceItem})

	require.InDelta(t, 2.0/3, actual.computeF1(), 1e-9)
}

func TestScoreItemsDoesNotMatchAllDayItemToTimedEvent(t *testing.T) {
	t.Parallel()
	item := practiceItem
	item.IsAllDay = true

	require.Zero(t, scoreItems([]expectedEvent{practiceEvent}, []schedule.Item{item}).computeF1())
}

func TestScoreItemsGivesFullScoreToCorrectlyEmptyResult(t *testing.T) {
	t.Parallel()

	require.InDelta(t, 1, scoreItems(nil, nil).computeF1(), 1e-9)
}

func TestScoreItemsJudgesTitleAndLocationSeparately(t *testing.T) {
	t.Parallel()

	actual := scoreItems([]expectedEvent{practiceEvent}, []schedule.Item{practiceItem})

	require.Equal(t, score{matchCount: 1, correctTitleCount: 1, locationCount: 1}, actual)
}
