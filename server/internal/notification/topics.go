package notification

import "cubby/server/api"

// category is a per-group toggle that a user can turn off.
type category string

const (
	// categoryMandatory has no toggle.
	categoryMandatory category = ""
	categoryChat      category = "chat"
	categoryPosts     category = "posts"
	categoryEvents    category = "events"
	categoryReminders category = "reminders"
	categoryMembers   category = "members"
)

type classification struct {
	kind     api.NotificationKind
	category category
}

var classificationByTopic = map[Topic]classification{
	TopicMemberJoined:  {api.NotificationKindJoined, categoryMembers},
	TopicJoinRequested: {api.NotificationKindJoinRequested, categoryMandatory},
	TopicJoinApproved:  {api.NotificationKindJoinApproved, categoryMandatory},

	TopicEventCreated:    {api.NotificationKindEvent, categoryEvents},
	TopicEventsImported:  {api.NotificationKindEvent, categoryEvents},
	TopicEventDatesAdded: {api.NotificationKindEvent, categoryEvents},
	TopicEventChanged:    {api.NotificationKindEventChanged, categoryMandatory},
	TopicEventCancelled:  {api.NotificationKindEventChanged, categoryMandatory},
	TopicEventRestored:   {api.NotificationKindEventChanged, categoryMandatory},
	TopicEventDeleted:    {api.NotificationKindEventChanged, categoryMandatory},
	TopicRsvpRequested:   {api.NotificationKindRsvpRequested, categoryReminders},
	TopicEventReminder:   {api.NotificationKindReminder, categoryReminders},

	TopicSignUpCreated:  {api.NotificationKindSignup, categoryEvents},
	TopicSignUpMoved:    {api.NotificationKindSignup, categoryMandatory},
	TopicSignUpDeleted:  {api.NotificationKindSignup, categoryMandatory},
	TopicSlotDeleted:    {api.NotificationKindSignup, categoryMandatory},
	TopicSlotClaimed:    {api.NotificationKindSignup, categoryEvents},
	TopicSlotReleased:   {api.NotificationKindSignup, categoryEvents},
	TopicClaimRemoved:   {api.NotificationKindSignup, categoryMandatory},
	TopicSignUpReminder: {api.NotificationKindReminder, categoryReminders},

	TopicPostCreated:    {api.NotificationKindPost, categoryPosts},
	TopicCommentCreated: {api.NotificationKindComment, categoryPosts},
}
