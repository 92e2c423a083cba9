package fake

import (
	"slices"
	"strings"

	"boothnote.app/server/internal/samples"
)

// findSample returns the sample of which text is a copy or an edited copy: text still contains most
// of the segments of getText(sample).
func (m *Models) findSample(text string, getText func(samples.Recap) string) (samples.Recap, bool) {
	const segmentLength = 16
	// Comparing whole texts first keeps the fakes instant for unedited samples.
	index := slices.IndexFunc(m.samples, func(sample samples.Recap) bool { return getText(sample) == text })
	if index >= 0 {
		return m.samples[index], true
	}
	for _, sample := range m.samples {
		segmentCount, matchCount := 0, 0
		for segment := range slices.Chunk([]byte(getText(sample)), segmentLength) {
			segmentCount++
			if strings.Contains(text, string(segment)) {
				matchCount++
			}
		}
		if matchCount*2 > segmentCount {
			return sample, true
		}
	}
	return samples.Recap{}, false
}

// findReplacements pairs, in order, the values that an edit removed with the values that it added.
func findReplacements[T comparable](before, after []T) map[T]T {
	removed, added := subtractValues(before, after), subtractValues(after, before)
	replacements := map[T]T{}
	for index := range min(len(removed), len(added)) {
		replacements[removed[index]] = added[index]
	}
	return replacements
}

// subtractValues returns values without one occurrence of each excluded value.
func subtractValues[T comparable](values, excluded []T) []T {
	remaining := slices.Clone(values)
	for _, value := range excluded {
		if index := slices.Index(remaining, value); index >= 0 {
			remaining = slices.Delete(remaining, index, index+1)
		}
	}
	return remaining
}
