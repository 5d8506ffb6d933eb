package notification

import (
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"cubby/server/api"
	"cubby/server/internal/db"
	"cubby/server/internal/i18n"
	"cubby/server/internal/localtime"
)

// maxExcerptLength keeps a push within the 4 KB that APNs and FCM accept.
const maxExcerptLength = 200

// renderer writes text in one recipient's language and time zone.
type renderer struct {
	*i18n.Translator
	zone *time.Location
}

// renderNotification returns a notification in its recipient's language and time zone.
func renderNotification(content db.NotificationContent) (api.Notification, error) {
	body, err := renderBody(content)
	return api.Notification{
		ID:         content.ID,
		GroupID:    content.GroupID,
		Kind:       api.NotificationKind(content.Kind),
		TargetType: api.TargetType(content.TargetType),
		TargetID:   content.TargetID,
		Title:      content.GroupName,
		Body:       body,
		IsRead:     content.ReadAt != nil,
		SentAt:     content.CreatedAt,
	}, err
}

func renderBody(content db.NotificationContent) (string, error) {
	var details Details
	if err := json.Unmarshal(content.Details, &details); err != nil {
		return "", fmt.Errorf("decode details of notification %s: %w", content.ID, err)
	}
	zone, err := localtime.LoadZone(content.TimeZone)
	if err != nil {
		return "", fmt.Errorf("load time zone of user %s: %w", content.UserID, err)
	}

	r := renderer{Translator: i18n.GetTranslator(content.Language), zone: zone}
	if Topic(content.Topic) == TopicEventChanged {
		return r.describeChange(details), nil
	}
	return r.Translate("notification."+content.Topic, i18n.Values{
		"Actor":        r.formatActor(content.ActorName),
		"Text":         truncateText(content.Text),
		"Title":        details.Title,
		"Count":        max(details.DateCount, 1),
		"When":         r.formatStart(details.Current),
		"PreviousDate": r.formatDay(details.Previous),
		"Location":     details.Current.Location,
		"Reason":       details.Reason,
		"SlotLabel":    truncateText(details.SlotLabel),
		"Arrival":      r.formatArrival(details),
	}), nil
}

// renderMessageBody returns the text of a chat message's push.
func renderMessageBody(row db.ListMessagePushesRow) string {
	messageID := "notification.message"
	if row.ThreadTitle != "" {
		messageID = "notification.topicMessage"
	}
	values := i18n.Values{"Actor": row.AuthorName, "Title": row.ThreadTitle, "Text": truncateText(row.Text)}
	return i18n.GetTranslator(row.Language).Translate(messageID, values)
}

func (r renderer) formatActor(name *string) string {
	if name == nil {
		return r.Translate("notification.formerMember", nil)
	}
	return *name
}

func (r renderer) formatDay(occurrence Occurrence) string {
	if occurrence.isAllDay() {
		return r.FormatDate(occurrence.Date)
	}
	return r.FormatDate(occurrence.Start.In(r.zone))
}

func (r renderer) formatStart(occurrence Occurrence) string {
	if occurrence.isAllDay() {
		return r.FormatDate(occurrence.Date)
	}
	return r.formatDateTime(occurrence.Start)
}

func (r renderer) formatDateTime(instant time.Time) string {
	local := instant.In(r.zone)
	return r.Translate("format.dateTime", i18n.Values{"Date": r.FormatDate(local), "Time": r.FormatTime(local)})
}

// formatArrival returns the time at which invitees should arrive, or "" if that is the start.
func (r renderer) formatArrival(details Details) string {
	if details.ArrivalLeadMin == 0 || details.Current.isAllDay() {
		return ""
	}
	return r.FormatTime(details.Current.Start.Add(-time.Duration(details.ArrivalLeadMin) * time.Minute).In(r.zone))
}

func (o Occurrence) isAllDay() bool {
	return !o.Date.IsZero()
}

// truncateText returns text on one line, cut to maxExcerptLength characters.
func truncateText(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxExcerptLength {
		return string(characters)
	}
	return string(characters[:maxExcerptLength-1]) + "…"
}
