// Package notification records notifications, renders them for each recipient and delivers them as pushes.
package notification

import (
	"time"

	"github.com/google/uuid"

	"cubby/server/api"
	"cubby/server/internal/db"
)

// Topic says what happened. It selects the notification's kind, its preference category and its text.
type Topic string

// The topics, each with the fields of Details that its text uses.
const (
	TopicMemberJoined  Topic = "memberJoined"
	TopicJoinRequested Topic = "joinRequested"
	TopicJoinApproved  Topic = "joinApproved"

	TopicEventCreated    Topic = "eventCreated"    // Title, DateCount, Current
	TopicEventsImported  Topic = "eventsImported"  // DateCount, Current
	TopicEventDatesAdded Topic = "eventDatesAdded" // Title, DateCount, Current
	TopicEventChanged    Topic = "eventChanged"    // Title, DateCount, Previous, Current, AddedCount, RemovedCount
	TopicEventCancelled  Topic = "eventCancelled"  // Title, DateCount, Current, Reason
	TopicEventRestored   Topic = "eventRestored"   // Title, DateCount, Current
	TopicEventDeleted    Topic = "eventDeleted"    // Title, DateCount, Current
	TopicRsvpRequested   Topic = "rsvpRequested"   // Title, Current
	TopicEventReminder   Topic = "eventReminder"   // Title, Current, ArrivalLeadMin

	TopicSignUpCreated  Topic = "signUpCreated"  // Title, DateCount, Current
	TopicSignUpMoved    Topic = "signUpMoved"    // Title, Previous, Current
	TopicSignUpDeleted  Topic = "signUpDeleted"  // Title, DateCount, Current
	TopicSlotDeleted    Topic = "slotDeleted"    // Title, DateCount, Current
	TopicSlotClaimed    Topic = "slotClaimed"    // Title, SlotLabel, Current
	TopicSlotReleased   Topic = "slotReleased"   // Title, SlotLabel, Current
	TopicClaimRemoved   Topic = "claimRemoved"   // Title, SlotLabel, Current
	TopicSignUpReminder Topic = "signUpReminder" // Title, SlotLabel, Current

	TopicPostCreated    Topic = "postCreated"
	TopicCommentCreated Topic = "commentCreated"
)

// Request describes one notification for a set of recipients.
type Request struct {
	Topic   Topic
	GroupID uuid.UUID
	// ActorID is the user whose action caused the notification, or uuid.Nil. The actor is never notified.
	ActorID      uuid.UUID
	RecipientIDs []uuid.UUID
	TargetType   api.TargetType
	TargetID     uuid.UUID
	// CommentID is set for TopicCommentCreated.
	CommentID *uuid.UUID
	Details   Details
}

// Details holds the values that a notification's text names. It never holds a person's name.
type Details struct {
	Title string `json:"title,omitempty"`
	// DateCount is the number of dates that the save created or changed. 0 and 1 both mean a single date.
	DateCount int `json:"dateCount,omitempty"`
	// AddedCount and RemovedCount are the dates that a series edit added and removed.
	AddedCount   int `json:"addedCount,omitempty"`
	RemovedCount int `json:"removedCount,omitempty"`
	// Current and Previous describe the first affected date after and before the save.
	Current        Occurrence `json:"current,omitzero"`
	Previous       Occurrence `json:"previous,omitzero"`
	Reason         string     `json:"reason,omitempty"`
	SlotLabel      string     `json:"slotLabel,omitempty"`
	ArrivalLeadMin int        `json:"arrivalLeadMin,omitempty"`
}

// Occurrence is the time and location of one date of an event or a sign-up.
type Occurrence struct {
	Start time.Time `json:"start,omitzero"`
	End   time.Time `json:"end,omitzero"`
	// Date is the calendar date of an all-day event or a sign-up, at midnight UTC. It is zero for a timed event.
	Date     time.Time `json:"date,omitzero"`
	Location string    `json:"location,omitempty"`
}

// NewEventOccurrence returns the time and location of event.
func NewEventOccurrence(event db.Event) Occurrence {
	occurrence := Occurrence{Start: event.StartAt, End: event.EndAt, Location: event.Location}
	if event.StartDate != nil {
		occurrence.Date = *event.StartDate
	}
	return occurrence
}
