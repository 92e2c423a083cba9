// Command boothnote runs the Boothnote server and its maintenance commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"syscall"
)

const usageExitCode = 2

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, arguments []string) error
}

var commands = []command{
	{"serve", "run the API and the background jobs", runServe},
	{"migrate", "bring the database schema up to date", runMigrate},
	{"check-models", "send a known sample to each model server", runCheckModels},
	{"evaluate", "score the text model's prices and MOQs on the sample recaps", runEvaluate},
}

func main() {
	index := slices.IndexFunc(commands, func(candidate command) bool {
		return len(os.Args) > 1 && candidate.name == os.Args[1]
	})
	if index < 0 {
		printUsage()
		os.Exit(usageExitCode)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := commands[index].run(ctx, os.Args[2:]); err != nil {
		fmt.Fprintln(os.Stderr, "boothnote:", err)
		os.Exit(1)
	}
}

func printUsage() {
	fmt.Fprint(os.Stderr, "Usage: boothnote COMMAND\n\n")
	for _, entry := range commands {
		fmt.Fprintf(os.Stderr, "  %-14s%s\n", entry.name, entry.summary)
	}
}

func refuseArguments(arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("unexpected argument %q; settings come from environment variables", arguments[0])
	}
	return nil
}
