package processing

import (
	"boothnote.app/server/internal/language"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/runner"
)

const failureInvalidAudio runner.FailureCode = "invalid_audio"

var failureTextsByStep = map[string]struct{ activity, savedData string }{
	statusTranscribing: {"Transcription", "Your audio is saved."},
	statusTranslating:  {"Translation", "Your audio and transcript are saved."},
	statusExtracting:   {"Finding highlights", "Your audio and both transcripts are saved."},
}

func setFailure(recap *postgres.Recap, step string, code runner.FailureCode) {
	texts := failureTextsByStep[step]
	message := runner.DescribeFailure(texts.activity, code) + " " + texts.savedData + " Retry continues from this step."
	switch code {
	case runner.FailureNoSpeech:
		spokenLanguage, _ := language.Resolve(recap.Language)
		message = "We couldn’t hear any speech. Your audio is saved. Play it to check. If you didn’t speak " +
			spokenLanguage.EnglishName + ", change the language."
	case runner.FailureInvalidInput:
		code = failureInvalidAudio
		message = "We couldn’t read this recording. Your audio is saved. Play it to check."
	}
	recap.Status, recap.FailedStep = statusFailed, &step
	recap.ErrorCode, recap.ErrorMessage = new(string(code)), &message
}
