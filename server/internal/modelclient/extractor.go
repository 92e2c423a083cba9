package modelclient

import (
	"context"
	_ "embed"

	"boothnote.app/server/internal/config"
)

var (
	//go:embed prompts/extraction.txt
	extractionPrompt string
	// The schemas set no maxLength: a large one fails on llama.cpp and crashes Ollama's runner.
	//go:embed prompts/extraction.schema.json
	extractionSchema string
)

const maxExtractionTokenCount = 4096

// Extractor is a model.Extractor for a chat completion server.
type Extractor struct{ *client }

// NewExtractor returns an Extractor that calls server.
func NewExtractor(server config.ModelServer) *Extractor {
	return &Extractor{newClient(server)}
}

// Extract implements model.Extractor.
func (e *Extractor) Extract(ctx context.Context, transcriptEnglish string) (string, error) {
	return e.complete(ctx, chatRequest{
		Messages:       newMessages(extractionPrompt, delimitTranscript(transcriptEnglish)),
		MaxTokens:      maxExtractionTokenCount,
		ResponseFormat: newSchemaFormat("recap", extractionSchema),
	})
}
