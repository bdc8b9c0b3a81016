package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"saybite/internal/adminclient"
)

// remoteFlags selects a running server and an account on it.
type remoteFlags struct {
	serverURL string
	email     string
}

func (f *remoteFlags) registerFlags(command *cobra.Command) {
	flags := command.PersistentFlags()
	flags.StringVar(&f.serverURL, "server", "", "`URL` of a running server")
	flags.StringVar(&f.email, "email", "", "`address` of your operator account; the password is prompted for, or read from standard input")
	command.MarkFlagsRequiredTogether("server", "email")
}

// connectToServer asks for the password, and returns a client that has signed in.
func (f *remoteFlags) connectToServer(command *cobra.Command) (*adminclient.Client, error) {
	if f.serverURL == "" || f.email == "" {
		return nil, errors.New("--server and --email must each have a value")
	}
	client, err := adminclient.New(f.serverURL)
	if err != nil {
		return nil, fmt.Errorf("--server: %w", err)
	}
	password, err := readPassword(command, fmt.Sprintf("Password of %s: ", f.email))
	if err != nil {
		return nil, err
	}
	return client, client.SignIn(command.Context(), f.email, password)
}
