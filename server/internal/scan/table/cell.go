package table

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"
)

// rewriteRule respells a whole cell. A column's header makes spellings such as "1830" certain,
// which the date parser must not accept in running text.
type rewriteRule struct {
	pattern     *regexp.Regexp
	replacement string
}

var dateRewriteRules = []rewriteRule{
	{regexp.MustCompile(`^((?:19|20)\d\d)(\d\d)(\d\d)$`), "$1-$2-$3"},
	{regexp.MustCompile(`^(\d\d?)-(\d\d?)$`), "$1/$2"},
	{regexp.MustCompile(`^(\d\d?) (\d\d?) (\d{4})$`), "$1/$2/$3"},
	{regexp.MustCompile(`^(\d\d?) ?(\pL{3,})\.?,? ?(\d\d)$`), "$1-$2-$3"},
	{regexp.MustCompile(`^(\pL{3,})\.? (\d\d?), ?(\d\d)$`), "$1-$2-$3"},
}

var timeRewriteRules = []rewriteRule{
	{regexp.MustCompile(`^(\d\d?)h?$`), "$1:00"},
	{regexp.MustCompile(`^(\d\d?)\.?([0-5]\d)(?: ?(?:h|hrs))?$`), "$1:$2"},
	{regexp.MustCompile(`^(\d\d?) ?[-–] ?(\d\d?)$`), "$1:00-$2:00"},
	{regexp.MustCompile(`^(\d\d?) ?([aApP])$`), "$1 ${2}m"},
}

var (
	dateSerialPattern  = regexp.MustCompile(`^[3-6]\d{4}(\.\d+)?$`)
	dayFractionPattern = regexp.MustCompile(`^0[.,]\d+$`)
	// midnightSuffixPattern matches the time that spreadsheets and databases append to a date that has none.
	midnightSuffixPattern = regexp.MustCompile(`(?i)[ T](0?0:00(:00(\.0+)?)?|12:00:00 ?AM)$`)
	dayNumberPattern      = regexp.MustCompile(`^\d\d?$`)
	durationPattern       = regexp.MustCompile(`(?i)^(?:(\d\d?):(\d\d)(?::00)?|(?:(\d\d?(?:\.\d+)?) ?h[a-z]*)? ?(?:(\d{1,4}) ?(?:m[a-z]*)?)?)$`)
)

// normalizeCell truncates cell, collapses its white space and unifies Unicode spellings.
func normalizeCell(cell string) string {
	cell = norm.NFC.String(width.Fold.String(cell[:min(len(cell), maxCellLength)]))
	return strings.Join(strings.Fields(cell), " ")
}

func normalizeDateCell(cell string) string {
	if date, ok := formatDateSerial(cell, false); ok {
		return date
	}
	return applyRewriteRules(midnightSuffixPattern.ReplaceAllString(cell, ""), dateRewriteRules)
}

func normalizeTimeCell(cell string) string {
	if dayFractionPattern.MatchString(cell) {
		fraction, _ := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64) // The pattern guarantees a number.
		return time.Time{}.Add(time.Duration(fraction * float64(24*time.Hour))).Round(time.Minute).Format(time.Kitchen)
	}
	if date, ok := formatDateSerial(cell, false); ok {
		return date
	}
	return applyRewriteRules(cell, timeRewriteRules)
}

func applyRewriteRules(cell string, rules []rewriteRule) string {
	for _, rule := range rules {
		if rule.pattern.MatchString(cell) {
			return rule.pattern.ReplaceAllString(cell, rule.replacement)
		}
	}
	return cell
}

// formatDateSerial spells a spreadsheet's day count, such as 46452.75, as "2027-03-06 6:00PM".
func formatDateSerial(cell string, uses1904Epoch bool) (string, bool) {
	if !dateSerialPattern.MatchString(cell) {
		return "", false
	}
	serial, _ := strconv.ParseFloat(cell, 64) // The pattern guarantees a number.
	value, err := excelize.ExcelDateToTime(serial, uses1904Epoch)
	if err != nil {
		return "", false
	}
	if value = value.Round(time.Minute); value.Hour() == 0 && value.Minute() == 0 {
		return value.Format(time.DateOnly), true
	}
	return value.Format(time.DateOnly + " " + time.Kitchen), true
}

// formatSplitDate joins the cells of Year, Month and Day columns. year and month may be empty.
func formatSplitDate(year, month, day string) string {
	if monthNumber, err := strconv.Atoi(month); err == nil {
		month = time.Month(monthNumber).String()
	}
	return joinNonEmpty(" ", month, day, year)
}

// parseDuration reads "1:30", "90", "90 min" and "1.5 hours". It returns 0 for any other text.
func parseDuration(cell string, isInHours bool) time.Duration {
	if number, err := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64); err == nil {
		if isInHours {
			number *= time.Hour.Minutes()
		}
		cell = strconv.FormatFloat(number, 'f', 0, 64)
	}
	match := durationPattern.FindStringSubmatch(cell)
	if match == nil {
		return 0
	}
	duration, _ := time.ParseDuration(fmt.Sprintf("0%sh0%sm", match[1]+match[3], match[2]+match[4])) // The pattern guarantees numbers.
	return duration
}

func isDayNumber(cell string) bool {
	return dayNumberPattern.MatchString(cell)
}

func containsDigit(text string) bool {
	return strings.ContainsAny(text, "0123456789")
}
