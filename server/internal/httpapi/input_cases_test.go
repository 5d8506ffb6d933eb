package httpapi_test

const (
	repeatProperty = `"repeat": {"weekdays": [2], "until": "2027-03-16"}`
	slotsProperty  = `"slots": [{"key": "{slotKey}", "label": "Fruit", "capacity": 2}]`
	householdBody  = `{"name": "Reyes", "phone": "202-555-0177", "region": "US", "children": [{"id": "{childId}", "name": "Maya"}]}`
)

// inputBodies holds the valid bodies that the input test varies, one for each code path of an operation.
// An operation without an entry uses the body of its accessCase. A {newId} is unique to its request.
var inputBodies = map[string][]string{
	"register":             {`{"email": "{newId}@example.com", "password": "{password}", "displayName": "Ana"}`},
	"logIn":                {`{"email": "{email}", "password": "{password}"}`},
	"requestPhoneCode":     {`{"phone": "202-555-0177", "region": "US"}`},
	"verifyPhoneCode":      {`{"phone": "202-555-0177", "region": "US", "code": "000000"}`},
	"requestPasswordReset": {`{"email": "{email}"}`},
	"resetPassword":        {`{"email": "{email}", "code": "000000", "password": "{password}"}`},
	"changePassword":       {`{"currentPassword": "{password}", "password": "{password}"}`},

	"createGroup":       {`{"name": "Room 12"}`},
	"acceptInvite":      {`{"household": {"name": "Reyes"}}`},
	"updateMyHousehold": {householdBody},

	"createEvent": {
		eventBody,
		`{"title": "Camp", "type": "other", "start": "2027-03-06T15:00:00Z", "isAllDay": true, "timeZone": "Pacific/Kiritimati"}`,
		`{"title": "Practice", "type": "practice", "start": "2027-03-02T15:00:00Z", "timeZone": "Etc/GMT+12", ` + repeatProperty + `}`,
	},
	"updateEvent": {titlePatchBody, `{"version": 1, "isAllDay": true, "timeZone": "Pacific/Kiritimati"}`},
	"setRsvp":     {`{"answer": "going", "childIds": ["{childId}"]}`},

	"createSignUp": {
		`{"title": "Snacks", "eventDate": "2027-03-06", "timeZone": "Etc/GMT+12", ` + slotsProperty + `}`,
		`{"title": "Snacks", "eventDate": "2027-03-02", "timeZone": "UTC", ` + slotsProperty + `, ` + repeatProperty + `}`,
		`{"title": "Snacks", "eventId": "{eventId}", "eventScope": "allUpcoming", "timeZone": "UTC", ` + slotsProperty + `}`,
	},
	"updateSignUp":              {`{"version": 1, ` + slotsProperty + `}`},
	"previewSignUpSeriesUpdate": {`{"version": 1, ` + slotsProperty + `, ` + repeatProperty + `}`},
	"updateSignUpSeries":        {`{"version": 1, ` + slotsProperty + `}`},

	"createPost":  {`{"text": "Hello", "links": ["https://example.com"], "poll": {"options": ["Blue", "Gold"], "multi": true}}`},
	"updatePost":  {`{"text": "Hello", "uploadIds": ["{uploadId}"]}`},
	"setPollVote": {`{"optionIds": ["{optionId}"]}`},

	"createReport": {`{"targetType": "member", "targetId": "{memberId}", "reason": "spam"}`},
}

// inputPaths replaces the path of an operation whose fixture id would end every request at the same check.
var inputPaths = map[string]string{
	"sendMessage": "/threads/{threadId}/messages/{newId}",
}
