package modelclient

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"boothnote.app/server/internal/model"
)

var errContextExceeded = fmt.Errorf("%w: prompt exceeds the server's context size; set it to 16384 tokens or more", model.ErrRefused)

var transcriptTagPattern = regexp.MustCompile(`</?transcript-\w+>`)

// Servers tokenize "<|im_end|>", "<end_of_turn>" and "[INST]" in a message as a message boundary.
var controlTokenEscaper = strings.NewReplacer("<", "< ", "[", "[ ")

// chatRequest keeps the zero values of Temperature and Stream: Ollama's default temperature is 1.
type chatRequest struct {
	Model           string          `json:"model"`
	Messages        []chatMessage   `json:"messages"`
	MaxTokens       int             `json:"max_tokens"`
	Temperature     float64         `json:"temperature"`
	Stream          bool            `json:"stream"`
	ReasoningEffort string          `json:"reasoning_effort"`
	ResponseFormat  json.RawMessage `json:"response_format,omitempty"`
}

type chatMessage struct {
	Role string `json:"role"`
	// Content is a string or a list of parts.
	Content any `json:"content"`
}

type chatCompletion struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
		} `json:"message"`
	} `json:"choices"`
	Usage struct {
		PromptTokens int `json:"prompt_tokens"`
	} `json:"usage"`
}

func newMessages(instructions string, userContent any) []chatMessage {
	return []chatMessage{{Role: "system", Content: instructions}, {Role: "user", Content: userContent}}
}

// newSchemaFormat takes raw JSON because output follows the schema's property order, and Go sorts map keys.
func newSchemaFormat(name, schema string) json.RawMessage {
	return fmt.Appendf(nil, `{"type":"json_schema","json_schema":{"name":%q,"strict":true,"schema":%s}}`, name, schema)
}

// delimitTranscript encloses a transcript in tags with a random name, which the text cannot close. The
// name also makes a retry at temperature 0 a different prompt.
func delimitTranscript(transcript string) string {
	const suffixLength = 10
	tag := "transcript-" + rand.Text()[:suffixLength]
	return fmt.Sprintf("<%s>\n%s\n</%s>", tag, controlTokenEscaper.Replace(transcript), tag)
}

// complete returns the model's whole answer, without reasoning or a code fence.
func (c *client) complete(ctx context.Context, request chatRequest) (string, error) {
	completion, err := c.postChat(ctx, request)
	if err != nil {
		return "", err
	}
	if err := c.checkPromptTruncation(ctx, request, completion.Usage.PromptTokens); err != nil {
		return "", err
	}
	if len(completion.Choices) == 0 || completion.Choices[0].FinishReason != "stop" {
		return "", fmt.Errorf(`%w: finish_reason is not "stop"`, model.ErrInvalidOutput)
	}
	answer := model.UnwrapReply(completion.Choices[0].Message.Content)
	if answer == "" {
		return "", fmt.Errorf("%w: content is empty", model.ErrInvalidOutput)
	}
	return answer, nil
}

func (c *client) postChat(ctx context.Context, request chatRequest) (chatCompletion, error) {
	request.Model, request.ReasoningEffort = c.server.Model, "none"
	body, err := json.Marshal(request)
	if err != nil {
		return chatCompletion{}, fmt.Errorf("encode chat request: %w", err)
	}
	reply, err := c.post(ctx, "/chat/completions", "application/json", body)
	if err != nil {
		return chatCompletion{}, err
	}
	if reply.isFailure() {
		if reply.containsText("context size") || reply.containsText("context length") {
			return chatCompletion{}, errContextExceeded
		}
		return chatCompletion{}, reply.newRefusalError()
	}
	var completion chatCompletion
	if json.Unmarshal(reply.body, &completion) != nil {
		return chatCompletion{}, fmt.Errorf("%w: response is not a chat completion", model.ErrInvalidOutput)
	}
	return completion, nil
}

// checkPromptTruncation detects that Ollama cut the prompt to its context size. The only sign is a token
// count equal to that size, which the protocol does not reveal. A round count is therefore confirmed
// with a longer prompt: if the count does not grow, it is the limit.
func (c *client) checkPromptTruncation(ctx context.Context, request chatRequest, promptTokenCount int) error {
	if promptTokenCount == 0 || (promptTokenCount%1024 != 0 && promptTokenCount%1000 != 0) {
		return nil
	}
	request.Messages = slices.Clone(request.Messages)
	request.Messages[0].Content = fmt.Sprint(request.Messages[0].Content, strings.Repeat(" Be exact.", 10))
	request.MaxTokens = 1
	probe, err := c.postChat(ctx, request)
	if err != nil {
		return err
	}
	if probe.Usage.PromptTokens == promptTokenCount {
		return errContextExceeded
	}
	return nil
}
