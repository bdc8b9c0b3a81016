package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/term"
)

func getTerminalDescriptor(stream any) (descriptor int, isTerminal bool) {
	file, isFile := stream.(*os.File)
	if !isFile {
		return 0, false
	}
	return int(file.Fd()), term.IsTerminal(int(file.Fd()))
}

// readPassword prompts on a terminal, and otherwise reads a line of standard input. No flag takes a
// password, because the process list and the shell's history would show it.
func readPassword(command *cobra.Command, prompt string) (string, error) {
	if descriptor, isTerminal := getTerminalDescriptor(command.InOrStdin()); isTerminal {
		return promptForPassword(command, descriptor, prompt)
	}
	scanner := bufio.NewScanner(command.InOrStdin())
	if !scanner.Scan() {
		return "", errors.New("standard input must be a terminal, or hold the password on its first line")
	}
	return scanner.Text(), nil
}

// readNewPassword asks twice on a terminal, where a typing error is invisible.
func readNewPassword(command *cobra.Command) (string, error) {
	password, err := readPassword(command, "New password: ")
	if _, isTerminal := getTerminalDescriptor(command.InOrStdin()); err != nil || !isTerminal {
		return password, err
	}
	confirmation, err := readPassword(command, "Repeat the password: ")
	if err == nil && confirmation != password {
		return "", errors.New("the passwords differ")
	}
	return password, err
}

func promptForPassword(command *cobra.Command, descriptor int, prompt string) (string, error) {
	state, err := term.GetState(descriptor)
	if err != nil {
		return "", err
	}
	fmt.Fprint(command.ErrOrStderr(), prompt)
	defer fmt.Fprintln(command.ErrOrStderr())

	var password []byte
	readErrors := make(chan error, 1)
	go func() {
		var err error
		password, err = term.ReadPassword(descriptor)
		readErrors <- err
	}()
	select {
	case err := <-readErrors:
		return string(password), err
	case <-command.Context().Done():
		// Ctrl-C does not interrupt ReadPassword, which has turned off the terminal's echo.
		return "", errors.Join(context.Cause(command.Context()), term.Restore(descriptor, state))
	}
}
