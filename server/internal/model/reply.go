package model

import (
	"regexp"
	"strings"
)

var (
	// An unclosed block is reasoning that ran out of tokens, so it extends to the end.
	thinkBlockPattern = regexp.MustCompile(`(?s)^\s*<think>.*?(?:</think>|$)`)
	codeFencePattern  = regexp.MustCompile("(?s)^[^{]*?```(?:(?i:json)|[a-z]*\\r?\\n)?(.*)```")
)

// UnwrapReply returns a chat model's answer without a leading think block or an enclosing
// Markdown code fence.
func UnwrapReply(reply string) string {
	reply = thinkBlockPattern.ReplaceAllString(reply, "")
	if match := codeFencePattern.FindStringSubmatch(reply); match != nil {
		reply = match[1]
	}
	return strings.TrimSpace(reply)
}
