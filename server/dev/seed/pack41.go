package seed

import (
	"image"
	"time"

	"cubby/server/api"
)

const (
	pinewoodDerby = "Pinewood Derby"
	communityHall = "Elm Street Community Hall"
)

func (s *seeder) buildPack41() sampleGroup {
	return sampleGroup{
		input:       api.GroupInput{ID: &pack41ID, Name: "Pack 41", Description: new("Cub Scouts")},
		memberNames: []string{marcus, dana, "Carlos", "Tom", "Wei", "Renee"},
		events:      s.buildPack41Events(),
		signUps: []sampleSignUp{{
			input: api.SignUpInput{Title: "Derby volunteers", Slots: []api.SlotInput{
				{Label: "Set up the track", Capacity: 3}, {Label: "Weigh-in table", Capacity: 2},
			}},
			eventTitle:   pinewoodDerby,
			claimerNames: [][]string{{"Carlos", "Tom"}},
		}},
		posts: []samplePost{{
			sampleMessage: sampleMessage{4 * day, marcus, "The cars are looking fast. Remember: 5 ounces at most on race day."},
			pictures:      []image.Image{drawDerbyCars()},
		}},
		threads: []sampleThread{{messages: []sampleMessage{
			{3 * day, "Carlos", "I have spare weights and a scale if anyone needs them."},
			{3*day - time.Hour, dana, "We'll take you up on that, thanks!"},
		}}},
	}
}

func (s *seeder) buildPack41Events() []sampleEvent {
	meeting := s.newEventInput("Den meeting", api.EventTypeOther, communityHall, s.getNextDate(time.Monday, -1), 18, 30, time.Hour)
	meeting.Repeat = newRepeatRule(s.getNextDate(time.Monday, 6), time.Monday)

	campout := s.newEventInput("Family campout", api.EventTypeOther, "Pine Lake State Park", s.getNextDate(time.Saturday, 6), 12, 0, day)
	campout.IsAllDay, campout.Spots = new(true), new(12)

	return []sampleEvent{
		{input: meeting},
		// The derby overlaps the Hornets' game on the same morning.
		{input: s.newEventInput(pinewoodDerby, api.EventTypeTournament, communityHall, s.getNextDate(time.Saturday, 0), 10, 0, 2*time.Hour)},
		{input: campout},
	}
}
