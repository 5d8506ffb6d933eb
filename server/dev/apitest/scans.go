package apitest

import (
	"testing"

	"cubby/server/api"
)

// SendScan posts input as a scan in group and TimeZone.
func (u *User) SendScan(t testing.TB, group *Group, input api.ScanInput) *Response {
	t.Helper()
	input.GroupID, input.TimeZone = group.ID, TimeZone
	return u.Post(t, "/scans", input)
}

// CreateScan is SendScan for a valid input. The scan is read at the next RunJobs.
func (u *User) CreateScan(t testing.TB, group *Group, input api.ScanInput) api.Scan {
	t.Helper()
	return Decode[api.Scan](t, u.SendScan(t, group, input))
}

// GetScan returns the current state of scan.
func (u *User) GetScan(t testing.TB, scan api.Scan) api.Scan {
	t.Helper()
	return Decode[api.Scan](t, u.Get(t, FormatScanPath(scan)))
}

// FormatScanPath returns the path of scan.
func FormatScanPath(scan api.Scan) string {
	return "/scans/" + scan.ID.String()
}
