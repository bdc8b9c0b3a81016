package hours

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var fuzzSeeds = []string{
	"24/7",
	"Mo-Fr 11:00-14:00,17:00-02:00; Sa 00:00-30:00; Su,PH off",
	`Su-Tu 24:00-03:00 open "bar" || 10:00-12:00, We 11:00-11:30 off`,
	"Weekdays 7am to noon & 5-10 p.m.; Dec 24-26 closed",
}

func FuzzParseReturnsAValidSchedule(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, value string) {
		schedule, err := Parse(value)
		require.Equal(t, err == nil, len(schedule) > 0)
		require.True(t, slices.IsSortedFunc(schedule, compareIntervals))
		for _, interval := range schedule {
			require.True(t, interval.Start >= 0 && interval.Start < MinutesPerWeek, "start of %v", interval)
			require.True(t, interval.End > interval.Start && interval.End <= interval.Start+MinutesPerDay, "end of %v", interval)
		}
	})
}

// The database filters by GetOpenRanges, whereas a result displays GetStatus.
func FuzzStatusAgreesWithOpenRanges(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add(seed, uint16(90))
	}
	f.Fuzz(func(t *testing.T, value string, minuteCount uint16) {
		schedule, err := Parse(value)
		if err != nil {
			t.Skip()
		}
		instant := referenceMonday.Add(time.Duration(minuteCount) * time.Minute)
		expected := containsMinute(schedule.GetOpenRanges(), GetMinuteOfWeek(instant))
		require.Equal(t, &expected, schedule.GetStatus(instant, time.UTC).OpenNow)
	})
}
