// Package serverprocess builds the production binary and runs it as a child process.
package serverprocess

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
)

// Package is the import path of the production entry.
const Package = "boothnote.app/server/cmd/boothnote"

// Binary is the path of a built server.
type Binary string

// Process is a running `boothnote serve`.
type Process struct {
	URL     string
	Command *exec.Cmd
}

// Build compiles the server into outputDirectory.
func Build(ctx context.Context, outputDirectory string) (Binary, error) {
	outputPath := filepath.Join(outputDirectory, "boothnote")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", outputPath, Package).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w\n%s", Package, err, output)
	}
	return Binary(outputPath), nil
}

// BuildEnvironment returns a complete configuration. Its model and SMTP hosts are reserved names
// that never resolve, so the caller must neither process a record nor send mail.
func BuildEnvironment(databaseURL, mediaDirectory string) []string {
	environment := append(os.Environ(),
		"DATABASE_URL="+databaseURL,
		"MEDIA_DIRECTORY="+mediaDirectory,
		"HTTP_ADDRESS=127.0.0.1:0",
		"JWT_SECRET=test-secret-0123456789-0123456789",
		"SMTP_HOST=smtp.invalid",
		"SMTP_FROM=boothnote@example.com",
	)
	for _, prefix := range []string{"TRANSCRIPTION", "CHAT", "VISION"} {
		environment = append(environment, prefix+"_BASE_URL=http://models.invalid/v1", prefix+"_MODEL=unused")
	}
	return environment
}

// Run runs a command to its end and returns everything that it printed.
func (b Binary) Run(ctx context.Context, environment []string, arguments ...string) (string, error) {
	command := exec.CommandContext(ctx, string(b), arguments...)
	command.Env = environment
	output, err := command.CombinedOutput()
	return string(output), err
}

// Serve starts the server and returns once it listens. The caller stops it.
func (b Binary) Serve(environment []string) (*Process, error) {
	command := exec.Command(string(b), "serve")
	command.Env = environment
	var errorOutput strings.Builder
	command.Stderr = &errorOutput
	output, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	firstLine, err := bufio.NewReader(output).ReadString('\n')
	if err != nil {
		exitError := command.Wait()
		return nil, fmt.Errorf("server exited before listening: %w\n%s", exitError, errorOutput.String())
	}
	return &Process{URL: strings.TrimSpace(strings.TrimPrefix(firstLine, "listening on ")), Command: command}, nil
}

// Stop sends SIGTERM and returns an error unless the process exits with status 0.
func (p *Process) Stop() error {
	if p.Command.ProcessState != nil {
		return nil
	}
	return errors.Join(p.Command.Process.Signal(syscall.SIGTERM), p.Command.Wait())
}
