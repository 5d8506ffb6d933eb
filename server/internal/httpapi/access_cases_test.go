package httpapi_test

// audience says who may call an operation.
type audience int

const (
	// anyone needs no token.
	anyone audience = iota
	// anyUser needs a token, and the operation acts on the caller's own data.
	anyUser
	// anyMember needs an active or pending membership of the group.
	anyMember
	// activeMember needs an active membership of the group that the resource belongs to.
	activeMember
)

// accessCase is a valid request for an operation. A {name} in its path, query or body is an id from the fixture.
type accessCase struct {
	audience audience
	query    string
	body     string
}

const (
	timeRangeQuery = "?from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z"
	eventBody      = `{"title": "Game", "type": "game", "start": "2027-03-06T15:00:00Z", "timeZone": "UTC"}`
	titlePatchBody = `{"version": 1, "title": "Renamed"}`
	textBody       = `{"text": "Hello"}`
)

// accessCases has one entry for each operationId in the OpenAPI document.
var accessCases = map[string]accessCase{
	"getHealth":            {audience: anyone},
	"getReadiness":         {audience: anyone},
	"getServerConfig":      {audience: anyone},
	"register":             {audience: anyone},
	"logIn":                {audience: anyone},
	"requestPhoneCode":     {audience: anyone},
	"verifyPhoneCode":      {audience: anyone},
	"requestPasswordReset": {audience: anyone},
	"resetPassword":        {audience: anyone},
	"downloadInvitePhoto":  {audience: anyone},

	"logOut":                 {audience: anyUser},
	"changePassword":         {audience: anyUser, body: `{"currentPassword": "wrong", "password": "another password"}`},
	"getMe":                  {audience: anyUser},
	"updateMe":               {audience: anyUser, body: `{}`},
	"deleteMe":               {audience: anyUser},
	"listGroups":             {audience: anyUser},
	"createGroup":            {audience: anyUser, body: `{"id": "{groupId}", "name": "Copy"}`},
	"getInvite":              {audience: anyUser},
	"acceptInvite":           {audience: anyUser, body: `{}`},
	"getHouseholdSuggestion": {audience: anyUser},
	"getSchedule":            {audience: anyUser, query: timeRangeQuery},
	"listNotifications":      {audience: anyUser},
	"markNotificationsRead":  {audience: anyUser, body: `{"through": "2027-03-01T15:00:00Z"}`},
	"registerDevice":         {audience: anyUser, body: `{"pushToken": "token", "platform": "ios"}`},
	"listBlockedUsers":       {audience: anyUser},
	"unblockUser":            {audience: anyUser},
	"listShareLinks":         {audience: anyUser},
	"createShareLink":        {audience: anyUser},
	"revokeShareLink":        {audience: anyUser},
	"createUpload":           {audience: anyUser},

	"getGroup":              {audience: anyMember},
	"updateGroup":           {audience: activeMember, body: `{"name": "Renamed"}`},
	"deleteGroup":           {audience: activeMember},
	"resetInviteCode":       {audience: activeMember},
	"listMembers":           {audience: activeMember},
	"approveMember":         {audience: activeMember},
	"setMemberRole":         {audience: activeMember, body: `{"role": "admin"}`},
	"removeMember":          {audience: activeMember},
	"listHouseholds":        {audience: activeMember},
	"getMyHousehold":        {audience: activeMember},
	"updateMyHousehold":     {audience: activeMember, body: `{"name": "Reyes"}`},
	"createHouseholdInvite": {audience: activeMember},

	"getNotificationPreferences": {audience: activeMember},
	"setNotificationPreferences": {
		audience: activeMember, body: `{"chat": true, "posts": true, "events": true, "reminders": true, "members": true}`,
	},

	"listEvents":          {audience: activeMember, query: timeRangeQuery},
	"createEvent":         {audience: activeMember, body: eventBody},
	"createEventBatch":    {audience: activeMember, body: `{"items": [` + eventBody + `]}`},
	"getEvent":            {audience: activeMember},
	"updateEvent":         {audience: activeMember, body: titlePatchBody},
	"deleteEvent":         {audience: activeMember},
	"cancelEvent":         {audience: activeMember, body: `{}`},
	"restoreEvent":        {audience: activeMember},
	"setRsvp":             {audience: activeMember, body: `{"answer": "going"}`},
	"getAttendance":       {audience: activeMember},
	"requestRsvps":        {audience: activeMember},
	"getSeries":           {audience: activeMember},
	"updateSeries":        {audience: activeMember, body: titlePatchBody},
	"previewSeriesUpdate": {audience: activeMember, body: titlePatchBody},

	"createSignUp": {
		audience: activeMember,
		body:     `{"title": "Snacks", "eventDate": "2027-03-06", "timeZone": "UTC", "slots": [{"label": "Fruit", "capacity": 1}]}`,
	},
	"listEventSignUps":          {audience: activeMember},
	"getSignUp":                 {audience: activeMember},
	"updateSignUp":              {audience: activeMember, body: titlePatchBody},
	"deleteSignUp":              {audience: activeMember},
	"getSignUpSeries":           {audience: activeMember},
	"previewSignUpSeriesUpdate": {audience: activeMember, body: titlePatchBody},
	"updateSignUpSeries":        {audience: activeMember, body: titlePatchBody},
	"claimSlot":                 {audience: activeMember, body: `{}`},
	"releaseSlot":               {audience: activeMember},
	"removeClaim":               {audience: activeMember},

	"getFeed":           {audience: activeMember},
	"createPost":        {audience: activeMember, body: textBody},
	"getPost":           {audience: activeMember},
	"updatePost":        {audience: activeMember, body: textBody},
	"deletePost":        {audience: activeMember},
	"setPostPin":        {audience: activeMember, body: `{"pinned": true}`},
	"setPollVote":       {audience: activeMember, body: `{"optionIds": []}`},
	"listComments":      {audience: activeMember},
	"createComment":     {audience: activeMember, body: textBody},
	"deleteComment":     {audience: activeMember},
	"downloadUpload":    {audience: activeMember},
	"downloadThumbnail": {audience: activeMember},

	"listThreads":   {audience: activeMember},
	"createThread":  {audience: activeMember, body: `{"title": "Rides"}`},
	"getThread":     {audience: activeMember},
	"deleteThread":  {audience: activeMember},
	"setReadMarker": {audience: activeMember, body: `{"sequence": 1}`},
	"setThreadMute": {audience: activeMember, body: `{"isMuted": true}`},
	"listMessages":  {audience: activeMember},
	"sendMessage":   {audience: activeMember, body: textBody},
	"deleteMessage": {audience: activeMember},

	"createScan": {audience: activeMember, body: `{"groupId": "{groupId}", "text": "Game on March 6", "timeZone": "UTC"}`},
	// Only its creator can get a scan, so the admin of the fixture cannot.
	"getScan": {audience: anyUser},

	"createReport":  {audience: activeMember, body: `{"targetType": "post", "targetId": "{postId}", "reason": "spam"}`},
	"listReports":   {audience: activeMember},
	"resolveReport": {audience: activeMember, body: `{"resolution": "dismissed"}`},
	"blockUser":     {audience: activeMember},
}
