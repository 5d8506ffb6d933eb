package seed

import (
	"image"
	"time"

	"cubby/server/api"
)

const fieldTrip = "Science museum field trip"

func (s *seeder) buildRoom12() sampleGroup {
	return sampleGroup{
		input:       api.GroupInput{ID: &room12ID, Name: "Room 12", Description: new("Ms. Alvarez's fourth grade")},
		memberNames: []string{priya, dana, lucia, "Josh", "Aminata", "Grace", "Samir", "Beth"},
		events:      s.buildRoom12Events(),
		signUps: []sampleSignUp{{
			input: api.SignUpInput{Title: "Field trip helpers", Slots: []api.SlotInput{
				{Label: "Chaperone", Capacity: 4}, {Label: "Pack the lunch cooler", Capacity: 1},
			}},
			eventTitle:   fieldTrip,
			claimerNames: [][]string{{"Josh", "Grace"}},
		}},
		posts: []samplePost{
			{sampleMessage: sampleMessage{9 * day, priya, "Room 12 is nut-free. Please check labels on shared snacks."}, isPinned: true},
			{
				sampleMessage: sampleMessage{5 * time.Hour, priya, "The class mural is finished and hanging by the library!"},
				pictures:      []image.Image{drawMural()},
				comments:      []sampleMessage{{3 * time.Hour, "Aminata", "Sekou painted the tall flower. He's thrilled."}},
			},
		},
		threads: []sampleThread{{messages: []sampleMessage{
			{26 * time.Hour, "Josh", "Is the reading log due Thursday or Friday?"},
			{25 * time.Hour, priya, "Friday, along with the permission slip."},
		}}},
	}
}

func (s *seeder) buildRoom12Events() []sampleEvent {
	trip := s.newEventInput(fieldTrip, api.EventTypeOther, "City Science Museum", s.getNextDate(time.Friday, 1), 9, 0, 5*time.Hour)
	trip.Notes = new("Pack a lunch. The bus leaves from the front entrance.")

	pictureDay := s.newEventInput("Picture day", api.EventTypeOther, "Oakwood Elementary", s.getNextDate(time.Wednesday, 0), 8, 0, time.Hour)
	pictureDay.IsAllDay = new(true)

	return []sampleEvent{
		{input: pictureDay},
		{input: trip},
		{input: s.newEventInput("Family reading night", api.EventTypeOther, "Oakwood library", s.getNextDate(time.Wednesday, 3), 18, 0, 90*time.Minute)},
	}
}
