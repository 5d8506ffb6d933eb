package seed

import (
	"image"
	"time"

	"cubby/server/api"
)

const (
	homeField    = "Maple Middle School"
	gameDuration = 75 * time.Minute
	countyCup    = "County Cup"
)

func (s *seeder) buildHornets() sampleGroup {
	return sampleGroup{
		input: api.GroupInput{ID: &hornetsID, Name: "U10 Hornets", Description: new("Rec league soccer")},
		memberNames: []string{
			dana, priya, marcus, lucia, "Wei", "Tasha", "Samir", "Beth", "Erik", "Elena", "Kim", "Grace", "Tom", "Renee",
		},
		events:  s.buildHornetsEvents(),
		signUps: s.buildHornetsSignUps(),
		posts:   buildHornetsPosts(),
		threads: buildHornetsThreads(),
	}
}

func (s *seeder) buildHornetsEvents() []sampleEvent {
	practice := s.newEventInput("Practice", api.EventTypePractice, "Riverside Park, Field 2", s.getNextDate(time.Tuesday, -2), 17, 30, 75*time.Minute)
	practice.Repeat = newRepeatRule(s.getNextDate(time.Thursday, 7), time.Tuesday, time.Thursday)
	practice.Notes = new("Bring a size 4 ball, shin guards and a full water bottle.")

	cup := s.newEventInput(countyCup, api.EventTypeTournament, "County Sports Complex", s.getNextDate(time.Saturday, 2), 8, 0, 33*time.Hour)
	cup.Notes, cup.ArrivalLeadMin = new("Three group games on Saturday, finals on Sunday. Parking is $5."), new(30)

	clinic := s.newEventInput("Goalkeeper clinic", api.EventTypeOther, "Riverside Park, Field 1", s.getNextDate(time.Sunday, 2), 14, 0, time.Hour)
	clinic.Spots = new(6)

	return []sampleEvent{
		{input: practice},
		{input: s.newGameInput("vs. Green Gators", homeField, -2, 9, 0)},
		{input: s.newGameInput("at Silver Sharks", "Lakeview Elementary", -1, 11, 0)},
		{
			input:       s.newGameInput("vs. Blue Comets", homeField, 0, 10, 30),
			recentPatch: &api.EventPatch{Version: 1, Start: new(s.resolveTime(s.getNextDate(time.Saturday, 0), 9, 0))},
		},
		{input: s.newGameInput("at Red Foxes", "Hillcrest Field 1", 1, 10, 30)},
		{input: cup},
		{input: s.newGameInput("vs. Purple Storm", homeField, 3, 9, 0), cancellationReason: "The field is being reseeded."},
		{input: s.newGameInput("at Orange Crush", "Westside Commons", 4, 13, 0)},
		{input: s.newGameInput("vs. Night Owls", homeField, 5, 9, 0)},
		{input: clinic},
	}
}

func (s *seeder) newGameInput(title, location string, weekCount, hour, minute int) api.EventInput {
	input := s.newEventInput(title, api.EventTypeGame, location, s.getNextDate(time.Saturday, weekCount), hour, minute, gameDuration)
	input.ArrivalLeadMin = new(20)
	return input
}

func (s *seeder) buildHornetsSignUps() []sampleSignUp {
	return []sampleSignUp{
		{
			input: api.SignUpInput{
				Title: "Game day snacks", EventDate: toAPIDate(s.getNextDate(time.Saturday, 0)),
				Repeat: newRepeatRule(s.getNextDate(time.Saturday, 2), time.Saturday),
				Slots: []api.SlotInput{
					{Label: "Orange slices", Capacity: 1}, {Label: "Water and cups", Capacity: 1}, {Label: "Ride from school", Capacity: 3},
				},
			},
			claimerNames: [][]string{{dana}, {marcus}, {priya}},
		},
		{
			input: api.SignUpInput{Title: "Tournament helpers", Slots: []api.SlotInput{
				{Label: "Bring a canopy", Capacity: 2}, {Label: "Team lunch", Capacity: 3}, {Label: "Keep score", Capacity: 1},
			}},
			eventTitle:   countyCup,
			claimerNames: [][]string{{"Tom"}, {lucia, "Wei"}},
		},
	}
}

func buildHornetsPosts() []samplePost {
	return []samplePost{
		{sampleMessage: sampleMessage{20 * day, dana, "Welcome to the Hornets! The whole season is on the schedule. Please reply to each game so I can plan the lineup."}},
		{sampleMessage: sampleMessage{12 * day, dana, "Gold jerseys for home games. Please arrive 20 minutes early."}, isPinned: true},
		{
			sampleMessage: sampleMessage{8 * day, marcus, "The field looked perfect this weekend. So proud of how the kids passed the ball!"},
			pictures:      []image.Image{drawSoccerField(), drawTrophy()},
			comments: []sampleMessage{
				{8*day - time.Hour, lucia, "Mateo hasn't stopped talking about it."},
				{7 * day, dana, "Best teamwork yet. Thanks for the pictures, Marcus."},
			},
		},
		{
			sampleMessage: sampleMessage{4 * day, dana, "Where should we have the end-of-season party?"},
			pollOptions:   []string{"Pizza at Sal's", "Picnic at Riverside Park", "Bowling"},
			voterNames:    [][]string{{marcus, "Wei", "Tom"}, {priya, lucia, "Beth", "Grace", "Elena"}, {"Tasha"}},
			comments:      []sampleMessage{{3 * day, "Beth", "Happy to reserve the pavilion if the picnic wins."}},
		},
		{
			sampleMessage: sampleMessage{30 * time.Hour, dana, "We're on fields 7 and 8, closest to the north lot. Pack both jerseys."},
			eventTitle:    countyCup,
		},
	}
}

func buildHornetsThreads() []sampleThread {
	return []sampleThread{
		{messages: []sampleMessage{
			{6 * day, "Tasha", "Did anyone pick up a blue water bottle after practice?"},
			{6*day - 20*time.Minute, "Kim", "We have it! Ben will bring it next time."},
			{23 * time.Hour, dana, "Heads up: the league moved Saturday's game to 9:00."},
			{22 * time.Hour, "Erik", "Thanks, Coach. We'll be there."},
		}},
		{title: "Saturday carpool", messages: []sampleMessage{
			{21 * time.Hour, marcus, "I have room for two more on Saturday. Leaving at 8:15."},
			{20 * time.Hour, lucia, "Could you take Mateo? We have a recital across town."},
			{20*time.Hour - 2*time.Minute, marcus, "Of course 👍"},
			{95 * time.Minute, priya, "Is the back lot open, or should we park on Maple?"},
			{80 * time.Minute, dana, "Back lot is open. The gate is by the gym."},
			{25 * time.Minute, priya, "Perfect, see you there."},
		}},
	}
}
