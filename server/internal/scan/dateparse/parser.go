package dateparse

import (
	"time"

	"cubby/server/internal/localtime"
	"cubby/server/internal/scan/schedule"
)

// Parser finds mentions in the parts of one document. It is immutable.
type Parser struct {
	today localtime.Date
	// seasonStart is the first day of the 12 months in which dates with no year fall.
	seasonStart         localtime.Date
	isDayFirst          bool
	isDateOrderGuessed  bool
	uses24HourClock     bool
	correctsMisreadDays bool
	// month is the first day of the current month heading, or zero.
	month        localtime.Date
	hasMonthYear bool
}

// NewParser returns a parser for parts of documentText. The whole text decides the missing years,
// the order of day and month, and whether times use the 24-hour clock.
func NewParser(documentText string, options schedule.Options) *Parser {
	evidence := collectEvidence(documentText)
	today := options.ReferenceDate()
	parser := &Parser{today: today, uses24HourClock: evidence.has24HourTime}
	parser.isDayFirst, parser.isDateOrderGuessed = evidence.inferDateOrder(today, options.TimeZone)
	var weekdayMatchCount int
	parser.seasonStart, weekdayMatchCount = evidence.inferSeasonStart(today, parser.isDayFirst)
	parser.correctsMisreadDays = options.IsOCRText && weekdayMatchCount >= minCrossCheckMatchCount
	return parser
}

// WithMonth returns a parser that reads a day with no month, such as "Sat 5", in the month of heading.
func (p *Parser) WithMonth(heading Mention) *Parser {
	parser := *p
	parser.month, parser.hasMonthYear = heading.Date, heading.HasYear
	return &parser
}

// WithToday returns a parser that counts days such as "tomorrow" from today, the date of a message.
func (p *Parser) WithToday(today localtime.Date) *Parser {
	parser := *p
	parser.today = today
	return &parser
}

// FindMentions returns the mentions in text, in order and without overlap.
// A date that does not exist, such as February 30, is not a mention.
func (p *Parser) FindMentions(text string) []Mention {
	tokens := tokenize(text)
	likelyMeridiem := inferMeridiem(tokens)
	var mentions []Mention
	for _, raw := range scanMentions(tokens, !p.month.IsZero()) {
		mention := Mention{Kind: raw.kind, Role: raw.role, Start: raw.start, End: raw.end, Repeat: raw.repeat, Zone: raw.zone}
		switch raw.kind {
		case KindDate, KindMonth:
			if p.setDates(&mention, raw); !mention.Date.IsValid() {
				continue
			}
		case KindTime:
			p.setTimes(&mention, raw, likelyMeridiem)
		case KindRepeat:
		}
		mentions = append(mentions, mention)
	}
	return mentions
}

func (p *Parser) setDates(mention *Mention, raw rawMention) {
	date := raw.date
	mention.IsRelative, mention.HasYear = date.isRelative, date.year != 0
	mention.IsDateOrderGuessed = p.isDateOrderGuessed && date.isOrderAmbiguous()
	switch {
	case raw.kind == KindMonth && date.year == 0:
		mention.Date = resolveInSeason(time.Month(date.month), 1, localtime.Date{Year: p.seasonStart.Year, Month: p.seasonStart.Month, Day: 1})
	case date.isRelative:
		mention.Date = p.resolveRelativeDate(date)
	case date.month == 0:
		mention.Date = p.resolveDayWithoutMonth(date)
	default:
		mention.Date = p.resolveDate(date)
	}
	if p.correctsMisreadDays && mention.Date.IsValid() {
		mention.Date = correctMisreadDay(mention.Date, date)
	}
	if raw.endDate != nil {
		mention.EndDate = p.resolveEndDate(*raw.endDate, mention.Date)
	}
}

func (p *Parser) resolveDate(date rawDate) localtime.Date {
	month, day := date.getMonthAndDay(p.isDayFirst)
	switch {
	case date.year != 0:
		return localtime.Date{Year: date.year, Month: month, Day: day}
	case p.hasMonthYear && month == p.month.Month:
		return localtime.Date{Year: p.month.Year, Month: month, Day: day}
	default:
		return resolveInSeason(month, day, p.seasonStart)
	}
}

// resolveEndDate returns the last day of a span from start, or zero when it is not after start.
func (p *Parser) resolveEndDate(date rawDate, start localtime.Date) localtime.Date {
	month, day := date.getMonthAndDay(p.isDayFirst)
	if date.month == 0 {
		month = start.Month
	}
	end := resolveInSeason(month, day, start)
	if date.year != 0 {
		end.Year = date.year
	}
	if !end.IsValid() || !end.After(start) {
		return localtime.Date{}
	}
	return end
}

// resolveDayWithoutMonth uses the month heading, or else the first upcoming date with that day
// number, preferring one within three months that has the stated weekday.
func (p *Parser) resolveDayWithoutMonth(date rawDate) localtime.Date {
	if !p.month.IsZero() {
		return localtime.Date{Year: p.month.Year, Month: p.month.Month, Day: date.day}
	}
	const searchDayCount = 92
	var firstMatch localtime.Date
	for offset := range searchDayCount {
		candidate := p.today.AddDays(offset)
		if candidate.Day != date.day {
			continue
		}
		if !date.hasWeekday || candidate.Weekday() == date.weekday {
			return candidate
		}
		if firstMatch.IsZero() {
			firstMatch = candidate
		}
	}
	return firstMatch
}

// resolveRelativeDate reads "Friday" as the first Friday from today, and "next Friday" as the
// Friday of the following week, where weeks start on Monday.
func (p *Parser) resolveRelativeDate(date rawDate) localtime.Date {
	if !date.hasWeekday {
		return p.today.AddDays(date.dayOffset)
	}
	first := p.today
	if date.isNextWeek {
		first = first.AddDays(1 + countDaysUntil(first.AddDays(1), time.Monday))
	}
	return first.AddDays(countDaysUntil(first, date.weekday))
}

func countDaysUntil(date localtime.Date, weekday time.Weekday) int {
	return int(weekday-date.Weekday()+daysPerWeek) % daysPerWeek
}

func (d rawDate) isOrderAmbiguous() bool {
	return d.isNumeric && d.month <= 12 && d.day <= 12 && d.month != d.day
}

// getMonthAndDay applies isDayFirst unless only the other order gives a month of 12 or less.
func (d rawDate) getMonthAndDay(isDayFirst bool) (time.Month, int) {
	if d.isNumeric && (d.month > 12 || isDayFirst && d.day <= 12) {
		return time.Month(d.day), d.month
	}
	return time.Month(d.month), d.day
}
